import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useModeNavigation } from '../../hooks/useModeNavigation';
import { EmptyState } from '../common/EmptyState';

const LockedNotice = ({ title }) => {
  const { openPaywall } = useModeNavigation();
  return (
    <EmptyState
      icon={Lock}
      title={title}
      message="Full access opens numbers, callsigns and every tower phrase, with examples to hear."
      action={{ label: 'See plans', onPress: openPaywall }}
    />
  );
};

/** Says why entries are missing, if any are. A search has no `section`. */
export const ListNotice = ({ hasAccess, section, hasEntries }) => {
  if (section) {
    return section.isLocked ? (
      <LockedNotice title="This section is locked" />
    ) : null;
  }
  if (!hasAccess) {
    const title = hasEntries
      ? 'Only the alphabet was searched'
      : 'No match in the alphabet';
    return <LockedNotice title={title} />;
  }
  return hasEntries ? null : (
    <EmptyState
      icon={SearchX}
      tone="secondary"
      title="No match"
      message="Try fewer words, or one that you heard on the radio, such as “hold” or “downwind”."
    />
  );
};
