import { useCallback, useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { SCENARIOS } from '../../atc/tower/scenarios';
import { Page } from '../../components/common/Page';
import { MaxFontScaleContext } from '../../components/common/Text';
import { getAircraftViews } from '../../components/Tower/aircraftView';
import { GroundDiagram } from '../../components/Tower/GroundDiagram';
import { NextCall } from '../../components/Tower/NextCall';
import { ShiftConsole } from '../../components/Tower/ShiftConsole';
import { ShiftFooter } from '../../components/Tower/ShiftFooter';
import { ShiftHeader } from '../../components/Tower/ShiftHeader';
import { StatusLight } from '../../components/Tower/StatusLight';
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
  const aircraftViews = useMemo(
    () => getAircraftViews(shift, controls.selectedCallsign),
    [shift, controls.selectedCallsign],
  );
  useAnnouncement(controls.isTalking ? null : describeWarnings(aircraftViews));

  const handleOpenGuide = useCallback(
    () => navigation.navigate(ROUTES.TowerGuide, { scenarioId }),
    [navigation, scenarioId],
  );

  const canSwitchToLearn = !learnMode && SCENARIOS[scenarioId].allowsLearn;
  const handleSwitchToLearn = () =>
    navigation.replace(ROUTES.Tower, { ...route.params, learnMode: true });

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
  const nextCall = learnMode && (
    <NextCall
      shift={shift}
      isTalking={controls.isTalking}
      onSend={isMicrophoneBlocked && isRunning ? controls.sendText : null}
    />
  );
  const footer = (
    <ShiftFooter
      pushToTalk={pushToTalk}
      isPaused={isPaused}
      isMicrophoneBlocked={isMicrophoneBlocked}
      onResume={controls.togglePause}
      onSwitchToLearn={canSwitchToLearn ? handleSwitchToLearn : null}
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
        <ShiftConsole
          shift={shift}
          aircraftViews={aircraftViews}
          pushToTalk={pushToTalk}
          nextCall={nextCall}
          onSelect={controls.toggleSelection}
        />
      </Page>
    </MaxFontScaleContext>
  );
};

export default TowerScreen;
