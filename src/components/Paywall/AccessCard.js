import { format } from 'date-fns/format';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import { useAccess } from '../../context/AccessContext';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

const describeAccess = (hasAccess, { expiresAt }) => {
  const expiryDate = expiresAt && format(new Date(expiresAt), 'd MMM yyyy');
  if (hasAccess) {
    return {
      icon: BadgeCheck,
      title: 'Full access',
      hint: expiryDate
        ? `Subscription paid to ${expiryDate}`
        : 'Yours for life',
    };
  }
  return {
    icon: Lock,
    tone: 'warning',
    title: 'Free access',
    hint: expiryDate
      ? 'Your subscription has ended'
      : 'Learn the alphabet, preview the rest',
  };
};

/** Shows the current entitlement; with `onPress` it is a button. */
export const AccessCard = ({ onPress }) => {
  const { hasAccess, entitlement } = useAccess();
  return (
    <ListCard>
      <ListRow {...describeAccess(hasAccess, entitlement)} onPress={onPress} />
    </ListCard>
  );
};
