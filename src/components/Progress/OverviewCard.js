import { StyleSheet, View } from 'react-native';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import { getCurrentStreak } from '../../atc/progress/dailyStreak';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export const OverviewCard = ({ progress, now }) => {
  const { achievements, dailyStreak } = progress;
  const unlocked = Object.values(achievements).filter(
    ({ unlockedAt }) => unlockedAt,
  );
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
    { label: 'Achievements', value: unlocked.length, icon: Award },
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
