import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** `statistics` is a list of { label, value, tone?, icon?, iconTone? }. */
export const StatisticCard = ({ statistics, note, selected }) => (
  <Card selected={selected} style={styles.card}>
    {statistics.map(({ label, value, tone, icon, iconTone }) => (
      <View
        key={label}
        accessible
        role="img"
        aria-label={`${label}: ${value}`}
        style={styles.statistic}
      >
        <View style={styles.value}>
          {icon && <Icon icon={icon} tone={iconTone} />}
          <Text variant="display" tone={tone}>
            {value}
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      </View>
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
  statistic: { flexGrow: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  note: { width: '100%' },
});
