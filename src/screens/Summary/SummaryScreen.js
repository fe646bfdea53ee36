import { StyleSheet, View } from 'react-native';
import House from 'lucide-react-native/icons/house';
import ListVideo from 'lucide-react-native/icons/list-video';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Tip } from '../../components/common/Tip';
import { NextStepCard } from '../../components/Home/NextStepCard';
import { StorageBanner } from '../../components/Progress/StorageBanner';
import { AwardList } from '../../components/Summary/AwardList';
import { MissCard } from '../../components/Summary/MissCard';
import {
  DrillHeadline,
  ShiftHeadline,
} from '../../components/Summary/OutcomeHeadline';
import { ScoreCard } from '../../components/Summary/ScoreCard';
import { ShiftResultCard } from '../../components/Tower/ShiftResultCard';
import { MODES } from '../../constants/modes';
import { ROUTES, getHomeTabParams } from '../../constants/routes';
import { useModeNavigation } from '../../hooks/useModeNavigation';

const SummaryScreen = ({ navigation, route }) => {
  const {
    summary,
    mode,
    learnMode,
    options,
    misses = [],
    shiftResult,
    debrief,
  } = route.params;
  const { openSession } = useModeNavigation();

  const restartSession = items =>
    openSession({ mode, learnMode, options, items }, { replace: true });

  const footer = (
    <>
      {misses.length > 0 && (
        <Button
          variant="main"
          icon={Target}
          label="Practise these"
          onPress={() => restartSession(misses.map(miss => miss.item))}
        />
      )}
      {debrief && (
        <Button
          variant="main"
          icon={ListVideo}
          label="Debrief"
          onPress={() =>
            navigation.navigate(ROUTES.Debrief, { learnMode, options, debrief })
          }
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="ghost"
          icon={RotateCcw}
          label="Retry"
          onPress={() => restartSession()}
          style={styles.action}
        />
        <Button
          variant="outline"
          icon={House}
          label="Home"
          onPress={() => navigation.popTo(ROUTES.Main, getHomeTabParams())}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <Page
      header={
        <Header title={MODES[mode].title}>
          <Badge label={learnMode ? 'Learn' : 'Practice'} />
        </Header>
      }
      footer={footer}
    >
      {shiftResult ? (
        <ShiftHeadline
          shiftResult={shiftResult}
          eventCount={debrief.events.length}
        />
      ) : (
        <DrillHeadline summary={summary} />
      )}
      <StorageBanner />
      {shiftResult && <ShiftResultCard shiftResult={shiftResult} />}
      {summary.session.itemCount > 0 && <ScoreCard summary={summary} />}
      <AwardList summary={summary} />
      {!shiftResult && misses.length === 0 && <NextStepCard replace />}
      {learnMode && (
        <Tip>
          Learn keeps your daily streak alive. Bests and achievements come from
          Practice.
        </Tip>
      )}
      {misses.length > 0 && (
        <Section title="To work on" detail={`${misses.length} missed`}>
          {misses.map((miss, index) => (
            <MissCard key={index} miss={miss} />
          ))}
        </Section>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});

export default SummaryScreen;
