import { StyleSheet, View } from 'react-native';
import House from 'lucide-react-native/icons/house';
import ListVideo from 'lucide-react-native/icons/list-video';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Headline } from '../../components/common/Headline';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Tip } from '../../components/common/Tip';
import { StorageBanner } from '../../components/Progress/StorageBanner';
import { AwardList } from '../../components/Summary/AwardList';
import { MissCard } from '../../components/Summary/MissCard';
import { ScoreCard } from '../../components/Summary/ScoreCard';
import { ShiftResultCard } from '../../components/Tower/ShiftResultCard';
import { MODES } from '../../constants/modes';
import { ROUTES, getHomeTabParams } from '../../constants/routes';
import { useModeNavigation } from '../../hooks/useModeNavigation';

const GOOD_ACCURACY = 0.8;

const describeOutcome = ({ session, accuracy }, shiftResult) => {
  if (shiftResult?.lesson) {
    return shiftResult.lesson.passed ? 'well done' : 'give it another go';
  }
  if (shiftResult) {
    return shiftResult.conflicts > 0 ? 'time to debrief' : 'no conflicts';
  }
  if (session.itemCount === 0) {
    return 'nothing graded';
  }
  if (accuracy === 1) {
    return 'loud and clear';
  }
  return accuracy >= GOOD_ACCURACY ? 'nearly perfect' : 'keep at it';
};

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
      <Headline
        text={shiftResult ? 'Shift complete,' : 'Session complete,'}
        accent={describeOutcome(summary, shiftResult)}
      />
      <StorageBanner />
      {shiftResult && <ShiftResultCard shiftResult={shiftResult} />}
      {summary.session.itemCount > 0 && <ScoreCard summary={summary} />}
      <AwardList summary={summary} />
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
