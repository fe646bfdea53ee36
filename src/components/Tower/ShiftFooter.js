import { StyleSheet } from 'react-native';
import Play from 'lucide-react-native/icons/play';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Metrics } from '../../theme/Metrics';
import { Button } from '../common/Button';
import { MicrophoneBanner } from '../Radio/MicrophoneBanner';
import { SwitchToLearnButton } from '../Radio/SwitchToLearnButton';
import { TalkButton } from '../Radio/TalkButton';

/** The talk button, or in its place whatever stops the trainee from talking. */
export const ShiftFooter = ({
  pushToTalk,
  isPaused,
  isMicrophoneBlocked,
  onResume,
  onSwitchToLearn,
}) => {
  const heightStyle = useIsShortScreen() ? styles.short : styles.regular;
  if (isPaused) {
    return (
      <Button
        variant="outline"
        icon={Play}
        label="Resume"
        onPress={onResume}
        style={[styles.resume, heightStyle]}
      />
    );
  }
  return isMicrophoneBlocked ? (
    <>
      <MicrophoneBanner />
      {onSwitchToLearn && <SwitchToLearnButton onPress={onSwitchToLearn} />}
    </>
  ) : (
    <TalkButton pushToTalk={pushToTalk} style={heightStyle} />
  );
};

const styles = StyleSheet.create({
  regular: { minHeight: Metrics.talkButtonHeight.regular },
  short: { minHeight: Metrics.talkButtonHeight.short },
  resume: { borderRadius: Metrics.radius.hero },
});
