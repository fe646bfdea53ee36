import { useEffect, useMemo, useState } from 'react';
import { DRILLS } from '../atc/drills';
import { getVocabularyHints } from '../atc/radio/reader/hints';
import { prepareReader } from '../atc/radio/reader/prepareReader';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { MOTION_STEP_SECONDS, useDrillItem } from './useDrillItem';
import { useDrillSession } from './useDrillSession';
import { usePushToTalk } from './usePushToTalk';

const REVEALED_GRADE = {
  correct: false,
  elements: [],
  feedback: 'You asked for the answer.',
};

// `nextAnswer` says how the next graded transcript is stored: 'first' adds an
// attempt, 'retry' replaces that attempt, and 'uncounted' stores nothing.
const UNANSWERED = {
  nextAnswer: 'first',
  result: null,
  isTranscriptEmpty: false,
  isMotionStopped: false,
  repeatCount: 0,
};

/**
 * The loop of every drill: show an item, grade what is said, store it, advance.
 * `onComplete` receives { summary, misses } after the last item.
 */
export const useDrill = ({
  mode,
  learnMode,
  options,
  items,
  isPaused,
  onComplete,
}) => {
  const drill = DRILLS[mode];
  const { timer } = useServices();
  const { strictness } = usePreferences().preferences;
  const countsForBest = !learnMode && !items;
  const session = useDrillSession({ mode, learnMode, countsForBest });
  const {
    index,
    itemCount,
    initialItem,
    displayedItem,
    canMove,
    stepMotion,
    showNextItem,
  } = useDrillItem({ mode, options, items });
  const [answerState, setAnswerState] = useState(UNANSWERED);
  const { nextAnswer, repeatCount } = answerState;
  const modelAnswer = useMemo(
    () => drill.getModelAnswer(displayedItem),
    [drill, displayedItem],
  );

  const updateAnswerState = changes =>
    setAnswerState({ ...answerState, isTranscriptEmpty: false, ...changes });

  const createAnswer = (grade, heard) => ({
    item: initialItem,
    feedback: grade.feedback,
    attempt: {
      prompt: drill.getPrompt(displayedItem),
      expected: modelAnswer.spoken,
      heard,
      elementScores: drill.getElementScores(displayedItem, grade),
      correct: grade.correct,
    },
  });

  const applyResult = result => {
    const { grade, heard } = result;
    if (nextAnswer === 'first') {
      session.addAnswer(createAnswer(grade, heard));
    } else if (nextAnswer === 'retry') {
      session.replaceLastAnswer(createAnswer(grade, heard));
    }
    const offersRetry = nextAnswer === 'first' && grade.canRetry;
    updateAnswerState({
      nextAnswer: offersRetry ? 'retry' : 'uncounted',
      result,
    });
  };

  const getResult = transcript => ({
    grade: drill.gradeAnswer(displayedItem, transcript, strictness),
    heard: transcript.text,
    isCounted: nextAnswer !== 'uncounted',
  });

  const handleVerdictPainted = result => {
    const { status } = result.grade;
    if (status === 'graded') {
      applyResult(result);
    } else if (status === 'repeat_requested') {
      updateAnswerState({ repeatCount: repeatCount + 1 });
    } else {
      updateAnswerState({ isTranscriptEmpty: true });
    }
  };

  const pushToTalk = usePushToTalk({
    hints: useMemo(() => getVocabularyHints(mode), [mode]),
    singleWord: mode === 'alphabet',
    enabled: !isPaused,
    resetKey: index,
    onReadAhead: getResult,
    onTranscript: getResult,
    onVerdictPainted: handleVerdictPainted,
  });

  useEffect(() => {
    prepareReader(mode);
  }, [mode]);

  const isAnswered = nextAnswer !== 'first';
  const isTalking = pushToTalk.status !== 'idle';
  // Motion stops at the press, so the graded position is the displayed one.
  const isMoving =
    canMove && !isAnswered && !answerState.isMotionStopped && !isTalking;
  useEffect(() => {
    if (isMoving) {
      return timer.startInterval(stepMotion, MOTION_STEP_SECONDS * 1000);
    }
  }, [isMoving, timer, stepMotion]);

  const revealAnswer = () => {
    session.addAnswer(createAnswer(REVEALED_GRADE, ''));
    updateAnswerState({ nextAnswer: 'uncounted' });
  };

  const isLastItem = index === itemCount - 1;
  const advanceDrill = () => {
    if (!isLastItem) {
      showNextItem();
      setAnswerState(UNANSWERED);
      return;
    }
    const outcome = session.completeSession();
    if (outcome.summary) {
      onComplete(outcome);
    }
  };

  return {
    ...answerState,
    item: displayedItem,
    initialItem,
    index,
    itemCount,
    isLastItem,
    isAnswered,
    isTalking,
    showsAnswer: learnMode || isAnswered,
    modelAnswer,
    runLength: session.runLength,
    pushToTalk,
    stopMotion: () => updateAnswerState({ isMotionStopped: true }),
    revealAnswer,
    advanceDrill,
  };
};
