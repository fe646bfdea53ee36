import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Zap from 'lucide-react-native/icons/zap';
import { Palette } from '../../theme/Palette';
import { Badge } from '../common/Badge';
import { Header } from '../common/Header';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

export const DrillHeader = memo(
  ({ title, itemNumber, itemCount, runLength, onClose }) => (
    <>
      <Header title={title} onClose={onClose}>
        <Badge
          icon={Zap}
          tone="warning"
          label={runLength}
          description={`${runLength} correct in a row`}
        />
        <Text aria-hidden variant="mono" tone="secondary">
          {`${itemNumber}/${itemCount}`}
        </Text>
      </Header>
      <ProgressBar
        label={`Item ${itemNumber} of ${itemCount}`}
        fraction={itemNumber / itemCount}
        style={styles.progress}
      />
    </>
  ),
);

const styles = StyleSheet.create({
  progress: {
    height: 3,
    borderRadius: 0,
    backgroundColor: Palette.surface.page,
  },
});
