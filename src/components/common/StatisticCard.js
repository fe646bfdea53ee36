import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useTextScale';
import { Metrics } from '../../theme/Metrics';
import { Card } from './Card';
import { Icon } from './Icon';
import { MaxFontScaleContext, Text } from './Text';

const Statistic = ({ label, value, tone, icon, iconTone }) => (
  <View
    accessible
    role="img"
    aria-label={`${label}: ${value}`}
    style={useHasLargeText() ? styles.row : styles.column}
  >
    <View style={styles.value}>
      {icon && <Icon icon={icon} tone={iconTone} />}
      <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
        <Text variant="display" tone={tone}>
          {value}
        </Text>
      </MaxFontScaleContext>
    </View>
    <Text variant="caption" tone="secondary" style={styles.label}>
      {label}
    </Text>
  </View>
);

/** `statistics` is a list of { label, value, tone?, icon?, iconTone? }. */
export const StatisticCard = ({ statistics, note, selected }) => (
  <Card selected={selected} style={styles.card}>
    {statistics.map(statistic => (
      <Statistic key={statistic.label} {...statistic} />
    ))}
    {note && (
      <Text variant="caption" centered style={styles.note}>
        {note}
      </Text>
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  column: { flexGrow: 1, alignItems: 'center' },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    width: '100%',
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  note: { width: '100%' },
});
