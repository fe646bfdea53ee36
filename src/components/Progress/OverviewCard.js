import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import { getCurrentStreak } from '../../atc/progress/dailyStreak';
import { StatisticCard } from '../common/StatisticCard';

const createStatistic = (label, value, icon) => ({
  label,
  value,
  icon,
  iconTone: value > 0 ? 'warning' : 'secondary',
});

export const OverviewCard = ({ progress, now }) => {
  const { achievements, dailyStreak } = progress;
  const unlocked = Object.values(achievements).filter(
    ({ unlockedAt }) => unlockedAt,
  );
  return (
    <StatisticCard
      statistics={[
        createStatistic(
          'Day streak',
          getCurrentStreak(dailyStreak, now),
          Flame,
        ),
        createStatistic('Longest streak', dailyStreak.longest, CalendarCheck),
        createStatistic('Achievements', unlocked.length, Award),
      ]}
    />
  );
};
