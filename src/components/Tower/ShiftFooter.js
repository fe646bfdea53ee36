import { StyleSheet } from 'react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Play from 'lucide-react-native/icons/play';
import { Metrics } from '../../theme/Metrics';
import { Button } from '../common/Button';
import { MicrophoneBanner } from '../Radio/MicrophoneBanner';
import { TalkButton } from '../Radio/TalkButton';

/** The talk button, or in its place whatever stops the trainee from talking. */
export const ShiftFooter = ({
  pushToTalk,
  isPaused,
  isMicrophoneBlocked,
  onResume,
  onSwitchToLearn,
}) => {
  if (isPaused) {
    return (
      <Button
        variant="outline"
        icon={Play}
        label="Resume"
        onPress={onResume}
        style={styles.resume}
      />
    );
  }
  return isMicrophoneBlocked ? (
    <>
      <MicrophoneBanner />
      {onSwitchToLearn && (
        <Button
          variant="outline"
          icon={GraduationCap}
          label="Use Learn instead"
          onPress={onSwitchToLearn}
        />
      )}
    </>
  ) : (
    <TalkButton pushToTalk={pushToTalk} />
  );
};

const styles = StyleSheet.create({
  resume: { minHeight: 72, borderRadius: Metrics.radius.hero },
});
