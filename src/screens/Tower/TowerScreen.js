import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { SCENARIOS } from '../../atc/tower/scenarios';
import { Page } from '../../components/common/Page';
import { MaxFontScaleContext } from '../../components/common/Text';
import { StorageBanner } from '../../components/Progress/StorageBanner';
import { getAircraftViews } from '../../components/Tower/aircraftView';
import { GroundDiagram } from '../../components/Tower/GroundDiagram';
import { LessonGoal } from '../../components/Tower/LessonGoal';
import { NextCall } from '../../components/Tower/NextCall';
import { RadioLog } from '../../components/Tower/RadioLog';
import { ShiftFooter } from '../../components/Tower/ShiftFooter';
import { ShiftHeader } from '../../components/Tower/ShiftHeader';
import { StatusLight } from '../../components/Tower/StatusLight';
import { StripList } from '../../components/Tower/StripList';
import { TowerRadar } from '../../components/Tower/TowerRadar';
import { ROUTES } from '../../constants/routes';
import { useMicrophone } from '../../context/MicrophoneContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExitConfirmation } from '../../hooks/useExitConfirmation';
import { useShift } from '../../hooks/useShift';
import { Metrics } from '../../theme/Metrics';

const describeWarnings = aircraftViews =>
  aircraftViews
    .filter(view => view.warning)
    .map(view => `${view.warning}, ${view.callsign}.`)
    .join(' ');

const TowerScreen = ({ navigation, route }) => {
  const { learnMode, options, resume } = route.params;
  const { scenarioId } = options;
  const { goal } = SCENARIOS[scenarioId];
  const isFocused = useIsFocused();
  const microphoneStatus = useMicrophone().status;
  const isMicrophoneBlocked = !['ready', 'checking'].includes(microphoneStatus);
  const isConfirmingExit = useExitConfirmation({
    title: 'Leave this shift?',
    message: 'It will not be scored. To keep your score, use End instead.',
  });
  const { shift, pushToTalk, isRunning, isPaused, ...controls } = useShift({
    learnMode,
    options,
    resume,
    isSuspended:
      !isFocused || isConfirmingExit || (isMicrophoneBlocked && !learnMode),
    onComplete: outcome =>
      navigation.replace(ROUTES.Summary, {
        ...outcome,
        mode: 'tower',
        learnMode,
        options,
      }),
  });
  const aircraftViews = getAircraftViews(shift, controls.selectedCallsign);
  useAnnouncement(controls.isTalking ? null : describeWarnings(aircraftViews));

  const handleOpenGuide = useCallback(
    () => navigation.navigate(ROUTES.TowerGuide, { scenarioId }),
    [navigation, scenarioId],
  );

  const header = (
    <ShiftHeader
      remainingSeconds={Math.ceil(shift.durationSeconds - shift.elapsedSeconds)}
      wind={shift.wind}
      score={shift.score}
      isPaused={isPaused}
      onOpenGuide={handleOpenGuide}
      onTogglePause={controls.togglePause}
      onEnd={controls.endShift}
    />
  );
  const footer = (
    <ShiftFooter
      pushToTalk={pushToTalk}
      isPaused={isPaused}
      isMicrophoneBlocked={isMicrophoneBlocked}
      onResume={controls.togglePause}
    />
  );

  return (
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      <Page scrollable={false} header={header} footer={footer}>
        <TowerRadar aircraftViews={aircraftViews} isSweeping={isRunning} />
        <StatusLight
          isRunning={isRunning}
          isTransmitting={pushToTalk.status === 'listening'}
        />
        <GroundDiagram aircraftViews={aircraftViews} />
        <View style={styles.console}>
          {goal && <LessonGoal goal={goal} />}
          <StripList
            aircraftViews={aircraftViews}
            onSelect={controls.toggleSelection}
          />
          <StorageBanner style={styles.banner} />
          <RadioLog log={shift.log} partialText={pushToTalk.partialText} />
          {learnMode && (
            <NextCall
              shift={shift}
              isTalking={controls.isTalking}
              onSend={
                isMicrophoneBlocked && isRunning ? controls.sendText : null
              }
            />
          )}
        </View>
      </Page>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  // Independent of its content, so the radar keeps its size as strips come and go.
  console: { flexGrow: 5, flexBasis: 282 },
  banner: { marginTop: 4, marginHorizontal: Metrics.gutter },
});

export default TowerScreen;
