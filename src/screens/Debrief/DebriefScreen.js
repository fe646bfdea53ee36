import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { MaxFontScaleContext, Text } from '../../components/common/Text';
import { EventTimeline } from '../../components/Debrief/EventTimeline';
import { ReplayControls } from '../../components/Debrief/ReplayControls';
import { getAircraftViews } from '../../components/Tower/aircraftView';
import { GroundDiagram } from '../../components/Tower/GroundDiagram';
import { RadioLog } from '../../components/Tower/RadioLog';
import { TowerRadar } from '../../components/Tower/TowerRadar';
import { useModeNavigation } from '../../hooks/useModeNavigation';
import { useReplay } from '../../hooks/useReplay';
import { Metrics } from '../../theme/Metrics';

const DebriefScreen = ({ navigation, route }) => {
  const { learnMode, options, debrief } = route.params;
  const { recording, events } = debrief;
  const { openSession } = useModeNavigation();
  const replay = useReplay(recording, events[0]?.atSeconds ?? 0);
  const { shift, atSeconds, seekTo } = replay;
  const [isLogShown, setIsLogShown] = useState(false);
  const aircraftViews = getAircraftViews(shift);

  const handleSelect = useCallback(event => seekTo(event.atSeconds), [seekTo]);

  const handleRetry = () =>
    openSession(
      { mode: 'tower', learnMode, options, resume: { recording, atSeconds } },
      { replace: true },
    );

  const header = (
    <Header title="Debrief" onBack={navigation.goBack}>
      <Button
        variant="link"
        icon={isLogShown ? ListChecks : MessagesSquare}
        label={isLogShown ? 'Timeline' : 'Radio log'}
        onPress={() => setIsLogShown(!isLogShown)}
      />
    </Header>
  );
  const footer = (
    <View style={styles.footer}>
      <Text variant="caption" tone="secondary" centered>
        Rewind to before the mistake. A retry counts for no best.
      </Text>
      <Button
        variant="main"
        icon={RotateCcw}
        label="Try again from here"
        disabled={shift.isComplete}
        onPress={handleRetry}
      />
    </View>
  );

  return (
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      <Page scrollable={false} header={header} footer={footer}>
        <TowerRadar aircraftViews={aircraftViews} />
        <GroundDiagram aircraftViews={aircraftViews} />
        <ReplayControls
          replay={replay}
          endSeconds={recording.endSeconds}
          events={events}
        />
        <View style={styles.list}>
          {isLogShown ? (
            <RadioLog log={shift.log} />
          ) : (
            <EventTimeline
              events={events}
              selectedEvent={events.find(
                event => event.atSeconds === atSeconds,
              )}
              onSelect={handleSelect}
            />
          )}
        </View>
      </Page>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 10, flexShrink: 10, flexBasis: 230 },
  footer: { gap: 6 },
});

export default DebriefScreen;
