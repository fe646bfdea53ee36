import { StyleSheet, View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import { useMicrophone } from '../../context/MicrophoneContext';
import { useIsVeryShortScreen } from '../../hooks/useIsShortScreen';
import { NOTHING_HEARD_NOTICE } from '../../hooks/usePushToTalk';
import { Metrics } from '../../theme/Metrics';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { ListenButton } from '../Radio/ListenButton';
import { SwitchToLearnButton } from '../Radio/SwitchToLearnButton';
import { TalkButton } from '../Radio/TalkButton';

const MAX_PARTIAL_WORD_COUNT = 12;

/** Returns the second line of the talk button, or null. */
export const getTalkNotice = ({ isTranscriptEmpty, nextAnswer, result }) => {
  if (isTranscriptEmpty) {
    return NOTHING_HEARD_NOTICE;
  }
  if (nextAnswer === 'retry') {
    return 'Misheard? Say it again';
  }
  const isMissed = nextAnswer === 'uncounted' && !result?.grade.correct;
  return isMissed ? 'Repeat it for practice' : null;
};

const PartialTranscript = ({ text }) => {
  const words = text.split(' ');
  const ellipsis = words.length > MAX_PARTIAL_WORD_COUNT ? '… ' : '';
  return (
    <Text tone="secondary" centered numberOfLines={2} style={styles.cell}>
      {ellipsis + words.slice(-MAX_PARTIAL_WORD_COUNT).join(' ')}
    </Text>
  );
};

const DrillActions = ({ drill, isMicrophoneReady, onSwitchToLearn }) => {
  const { showsAnswer } = drill;
  if (!showsAnswer && !isMicrophoneReady) {
    return (
      <SwitchToLearnButton onPress={onSwitchToLearn} style={styles.cell} />
    );
  }
  return (
    <>
      {showsAnswer ? (
        <ListenButton
          spoken={drill.modelAnswer.spoken}
          onSpeak={drill.stopMotion}
          style={styles.cell}
        />
      ) : (
        <Button
          variant="ghost"
          icon={Eye}
          label="Show answer"
          accessibilityHint="Counts as a miss"
          onPress={drill.revealAnswer}
          style={styles.cell}
        />
      )}
      <Button
        variant="outline"
        label={drill.isLastItem ? 'Finish' : 'Next'}
        trailingIcon={ChevronRight}
        disabled={!showsAnswer}
        onPress={drill.advanceDrill}
        style={styles.cell}
      />
    </>
  );
};

/** The footer of a drill. `drill` is the value of useDrill. */
export const DrillControls = ({ drill, onSwitchToLearn }) => {
  const { pushToTalk, isTalking } = drill;
  const isMicrophoneReady = useMicrophone().status === 'ready';
  // The microphone's banner needs the height of the disabled button.
  const omitsTalkButton = useIsVeryShortScreen() && !isMicrophoneReady;
  return (
    <>
      {/* Hidden, not unmounted: mounting it again would delay the verdict. */}
      <View style={[styles.row, isTalking && styles.hidden]}>
        <DrillActions
          drill={drill}
          isMicrophoneReady={isMicrophoneReady}
          onSwitchToLearn={onSwitchToLearn}
        />
      </View>
      {isTalking && (
        <View style={styles.row}>
          <PartialTranscript text={pushToTalk.partialText} />
        </View>
      )}
      {!omitsTalkButton && (
        <TalkButton pushToTalk={pushToTalk} notice={getTalkNotice(drill)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: Metrics.touchTarget,
  },
  hidden: { display: 'none' },
  cell: { flex: 1, paddingHorizontal: 4 },
});
