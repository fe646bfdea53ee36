import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { getVocabularyHints } from '../atc/radio/reader/hints';
import { prepareReader } from '../atc/radio/reader/prepareReader';
import { getRecording, getShiftAt } from '../atc/tower/replay';
import { getShiftResult } from '../atc/tower/result';
import { SCENARIOS } from '../atc/tower/scenarios';
import { applyTransmission } from '../atc/tower/shift';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { usePushToTalk } from './usePushToTalk';
import { useShiftAudio } from './useShiftAudio';
import { useShiftClock } from './useShiftClock';
import { useShiftSimulation } from './useShiftSimulation';
import { useStableValue } from './useStableValue';
import { useStoredSession } from './useStoredSession';

const useTowerHints = aircraft => {
  const roster = useStableValue(
    aircraft.map(({ callsign, type }) => ({ callsign, type })),
  );
  return useMemo(() => getVocabularyHints('tower', roster), [roster]);
};

/** A pause that the trainee toggles, and that leaving the foreground starts. */
const usePause = isInitiallyPaused => {
  const { appState } = useServices();
  const [isPaused, setIsPaused] = useState(isInitiallyPaused);
  useEffect(
    () => appState.subscribe(isActive => !isActive && setIsPaused(true)),
    [appState],
  );
  const togglePause = useCallback(() => setIsPaused(value => !value), []);
  return { isPaused, togglePause };
};

const useSelection = aircraft => {
  const [selection, setSelection] = useState(null);
  const toggleSelection = useCallback(
    callsign => setSelection(value => (value === callsign ? null : callsign)),
    [],
  );
  const isPresent = aircraft.some(({ callsign }) => callsign === selection);
  return { selectedCallsign: isPresent ? selection : null, toggleSelection };
};

/**
 * A shift in progress: the simulation, the radio and the stored session. With
 * `resume` ({ recording, atSeconds }) it opens paused at that moment, and counts
 * for no best. It does not run while `isSuspended`. `onComplete` receives
 * { summary, shiftResult, debrief }.
 */
export const useShift = ({
  learnMode,
  options: { scenarioId, length },
  resume,
  isSuspended,
  onComplete,
}) => {
  const { content } = useServices();
  const { strictness } = usePreferences().preferences;
  const session = useStoredSession({
    mode: 'tower',
    learnMode,
    countsForBest: !learnMode && !resume && SCENARIOS[scenarioId].countsForBest,
  });
  const { isPaused, togglePause } = usePause(Boolean(resume));
  const [isEndRequested, setIsEndRequested] = useState(false);
  const isRunning = !isPaused && !isSuspended && !isEndRequested;

  const { shift, advanceShift, sendTransmission, renderShift } =
    useShiftSimulation(() =>
      resume
        ? getShiftAt(resume.recording, resume.atSeconds)
        : content.createShift({ scenarioId, minutes: length, strictness }),
    );
  const { selectedCallsign, toggleSelection } = useSelection(shift.aircraft);

  const pushToTalk = usePushToTalk({
    hints: useTowerHints(shift.aircraft),
    enabled: isRunning,
    // A dry run, whose result is discarded. Reading alone would leave the code
    // of the reply to be initialized during the first verdict.
    onReadAhead: transcript =>
      applyTransmission(shift, { transcript, selectedCallsign }),
    onTranscript: transcript =>
      sendTransmission({ transcript, selectedCallsign }),
    onVerdictPainted: ({ attempt }) => {
      renderShift();
      if (attempt) {
        session.recordAttempt(attempt);
      }
    },
  });

  useShiftClock({
    isRunning: isRunning && !shift.isComplete,
    onStep: () => {
      advanceShift();
      // A render would delay the verdict that is due. Otherwise it is a
      // transition, so that frames and speech events can interrupt it.
      if (pushToTalk.status !== 'finishing') {
        startTransition(renderShift);
      }
    },
  });

  const isTalking = pushToTalk.status !== 'idle';
  useShiftAudio({ shift, isEnabled: isRunning && !isTalking });

  useEffect(() => {
    prepareReader('tower');
  }, []);

  const completeShift = useEffectEvent(() => {
    const shiftResult = getShiftResult(shift);
    onComplete({
      summary: session.completeSession({ shiftResult, scenarioId }),
      shiftResult,
      debrief: {
        recording: getRecording(shift),
        events: shift.events,
      },
    });
  });
  const isFinished = isEndRequested || shift.isComplete;
  useEffect(() => {
    if (isFinished) {
      completeShift();
    }
  }, [isFinished]);

  const endShift = useCallback(() => {
    // The result must include the steps that have not been rendered.
    renderShift();
    setIsEndRequested(true);
  }, [renderShift]);

  // The trainee did not say this text, so it is no attempt.
  const sendText = useCallback(
    text => {
      sendTransmission({ transcript: { text, alternatives: [] } });
      renderShift();
    },
    [sendTransmission, renderShift],
  );

  return {
    shift,
    pushToTalk,
    isPaused,
    isRunning,
    isTalking,
    selectedCallsign,
    toggleSelection,
    togglePause,
    sendText,
    endShift,
  };
};
