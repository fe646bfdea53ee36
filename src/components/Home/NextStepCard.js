import { StyleSheet, View } from 'react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { suggestNextStep } from '../../atc/progress/nextStep';
import { MODES } from '../../constants/modes';
import { getDefaultOptions } from '../../constants/sessionOptions';
import { useAccess } from '../../context/AccessContext';
import { useProgress } from '../../context/ProgressContext';
import { useModeNavigation } from '../../hooks/useModeNavigation';
import { Metrics } from '../../theme/Metrics';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconWell } from '../common/IconWell';
import { Text } from '../common/Text';

/** The suggested session. With `replace` it replaces the current screen. */
export const NextStepCard = ({ replace = false }) => {
  const progress = useProgress();
  const { hasAccess } = useAccess();
  const { openMode, openSession } = useModeNavigation();
  const { mode, learnMode, reason } = suggestNextStep(progress, hasAccess);
  const { title, icon, unit } = MODES[mode];
  const options = getDefaultOptions(mode);

  // Learn goes through the intro, which shows the worked example.
  const handleStart = () =>
    learnMode
      ? openMode(mode)
      : openSession({ mode, learnMode, options }, { replace });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="kicker" tone="accent">
            Up next
          </Text>
          <Text variant="title">{title}</Text>
          <Text variant="bodySmall" tone="secondary">
            {reason}
          </Text>
        </View>
        <IconWell icon={icon} size={52} tone="inverse" round />
      </View>
      <Button
        variant="main"
        icon={AudioLines}
        label={learnMode ? 'Start learning' : `Start ${options.length} ${unit}`}
        onPress={handleStart}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderRadius: Metrics.radius.hero },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
