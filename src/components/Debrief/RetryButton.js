import { StyleSheet, View } from 'react-native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { formatDuration } from '../../utils/format';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

export const RetryButton = ({
  startSeconds,
  isBeforeEvent,
  disabled,
  onPress,
}) => {
  const start = formatDuration(startSeconds);
  const reason = isBeforeEvent ? ', in time to fix it' : '';
  return (
    <View style={styles.container}>
      <Text variant="caption" tone="secondary" centered>
        {disabled
          ? 'The shift ended here. Rewind to try again.'
          : `Starts at ${start}${reason}. Sets no best.`}
      </Text>
      <Button
        variant="main"
        icon={RotateCcw}
        label="Try again from here"
        disabled={disabled}
        onPress={onPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 6 },
});
