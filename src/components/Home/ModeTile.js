import { StyleSheet, View } from 'react-native';
import Lock from 'lucide-react-native/icons/lock';
import { MODE_ORDER } from '../../atc/progress/sessions';
import { MODES } from '../../constants/modes';
import { formatPercent } from '../../utils/format';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconWell } from '../common/IconWell';
import { Text } from '../common/Text';

const describeResults = (progress, mode) => {
  const best = progress.personalBests[mode];
  const run = progress.currentRuns[mode] ?? 0;
  if (best) {
    return `Best ${formatPercent(best.bestAccuracy)} · streak ${run}`;
  }
  const hasResults = run > 0 || progress.recentSessions[mode]?.length > 0;
  return hasResults ? `No best yet · streak ${run}` : null;
};

export const ModeTile = ({ mode, progress, isLocked, isWide, onPress }) => {
  const { title, icon } = MODES[mode];
  const results = describeResults(progress, mode);
  const status = results ?? (isLocked ? 'Locked' : 'Not tried yet');
  return (
    <Card
      aria-label={`${title}, ${isLocked && results ? 'Locked, ' : ''}${status}`}
      onPress={onPress}
      style={[styles.tile, isWide && styles.wide]}
    >
      <IconWell icon={icon} tone={isLocked ? 'secondary' : 'accent'} />
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" tone="secondary">
          {status}
        </Text>
      </View>
      <View style={isWide ? styles.endMarker : styles.cornerMarker}>
        {isLocked ? (
          <Icon icon={Lock} size={16} tone="secondary" />
        ) : (
          <Text variant="monoSmall" tone="secondary">
            {MODE_ORDER.indexOf(mode) + 1}
          </Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 10 },
  wide: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: 2 },
  endMarker: { marginLeft: 'auto' },
  cornerMarker: { position: 'absolute', top: 25, right: 14 },
});
