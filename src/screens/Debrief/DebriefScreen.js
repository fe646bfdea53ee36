import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { MaxFontScaleContext } from '../../components/common/Text';
import { EventTimeline } from '../../components/Debrief/EventTimeline';
import { ReplayControls } from '../../components/Debrief/ReplayControls';
import { RetryButton } from '../../components/Debrief/RetryButton';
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
  const [pressedEvent, setPressedEvent] = useState(events[0]);
  const selectedEvent =
    pressedEvent?.atSeconds === atSeconds ? pressedEvent : null;
  const retrySeconds = selectedEvent?.retrySeconds ?? atSeconds;
  const aircraftViews = getAircraftViews(shift, selectedEvent?.callsign);

  const handleSelect = useCallback(
    event => {
      setPressedEvent(event);
      seekTo(event.atSeconds);
    },
    [seekTo],
  );

  const handleRetry = () => {
    const resume = { recording, atSeconds: retrySeconds };
    openSession(
      { mode: 'tower', learnMode, options, resume },
      { replace: true },
    );
  };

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
    <RetryButton
      startSeconds={retrySeconds}
      isBeforeEvent={Boolean(selectedEvent)}
      disabled={shift.isComplete && !selectedEvent}
      onPress={handleRetry}
    />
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
            <RadioLog
              log={shift.log}
              openingHint="Calls appear here as the replay reaches them."
            />
          ) : (
            <EventTimeline
              events={events}
              selectedEvent={selectedEvent}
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
});

export default DebriefScreen;
