import { StyleSheet, View } from 'react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Zap from 'lucide-react-native/icons/zap';
import { getCurrentStreak } from '../../atc/progress/dailyStreak';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export const OverviewCard = ({ progress, now }) => {
  const { dailyStreak, personalBests } = progress;
  const bestRuns = Object.values(personalBests).map(best => best.bestRun);
  const metrics = [
    {
      label: 'Day streak',
      value: getCurrentStreak(dailyStreak, now),
      icon: Flame,
    },
    {
      label: 'Longest streak',
      value: dailyStreak.longest,
      icon: CalendarCheck,
    },
    { label: 'Best run', value: Math.max(0, ...bestRuns), icon: Zap },
  ];
  return (
    <Card style={styles.card}>
      {metrics.map(({ label, value, icon }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${value}`}
          style={styles.metric}
        >
          <View style={styles.value}>
            <Icon icon={icon} tone={value > 0 ? 'warning' : 'secondary'} />
            <Text variant="display">{value}</Text>
          </View>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  metric: { flexGrow: 1, alignItems: 'center', minWidth: 88 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
