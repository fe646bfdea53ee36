import Award from 'lucide-react-native/icons/award';
import Trophy from 'lucide-react-native/icons/trophy';
import { ACHIEVEMENTS } from '../../atc/progress/achievements';
import { formatPercent } from '../../utils/format';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** Lists a session's new personal bests and unlocked achievements. */
export const AwardList = ({ summary }) => {
  const { session, accuracy, newBests, unlockedAchievements } = summary;
  if (newBests.length + unlockedAchievements.length === 0) {
    return null;
  }
  const bestDescriptions = {
    accuracy: `${formatPercent(accuracy)} accuracy`,
    run: `${session.bestRun} in a row`,
  };
  return (
    <ListCard>
      {newBests.length > 0 && (
        <ListRow
          icon={Trophy}
          tone="warning"
          title="New personal best"
          hint={newBests.map(best => bestDescriptions[best]).join(' and ')}
        />
      )}
      {unlockedAchievements.map(id => (
        <ListRow
          key={id}
          icon={Award}
          tone="warning"
          title={`Unlocked: ${ACHIEVEMENTS[id].title}`}
          hint={ACHIEVEMENTS[id].description}
        />
      ))}
    </ListCard>
  );
};
