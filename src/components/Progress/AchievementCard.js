import { StyleSheet, View } from 'react-native';
import { format } from 'date-fns/format';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

const ICONS = {
  alphabet_26: ALargeSmall,
  run_of_25: Zap,
  seven_day_streak: Flame,
  safe_shift: ShieldCheck,
};

export const AchievementCard = ({ achievement }) => {
  const { id, title, description, progress, target, unit, unlockedAt } =
    achievement;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={ICONS[id]}
        tone={unlockedAt ? 'warning' : 'secondary'}
        title={title}
        hint={description}
      />
      <View style={styles.status}>
        {unlockedAt ? (
          <Badge
            icon={Check}
            tone="warning"
            label={`Unlocked ${format(unlockedAt, 'd MMM yyyy')}`}
          />
        ) : (
          <>
            <ProgressBar
              label={title}
              fraction={progress / target}
              style={styles.bar}
            />
            <Text variant="monoSmall" tone="secondary" style={styles.count}>
              {progress}/{target} {unit}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: 10, paddingTop: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  bar: { flex: 1 },
  count: { minWidth: 88, textAlign: 'right' },
});
