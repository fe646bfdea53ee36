import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Metrics } from '../../theme/Metrics';
import { EmptyState } from '../common/EmptyState';
import { EventCard } from './EventCard';

export const EventTimeline = memo(({ events, selectedEvent, onSelect }) => (
  <FlashList
    tabIndex={0}
    data={events}
    contentContainerStyle={styles.content}
    renderItem={({ item }) => (
      <EventCard
        event={item}
        isSelected={item === selectedEvent}
        onSelect={onSelect}
      />
    )}
    ListEmptyComponent={
      <EmptyState
        icon={ShieldCheck}
        title="Nothing to correct"
        message="No conflicts, missed readbacks, late clearances or wording slips. Drag the slider to watch the shift again."
      />
    }
  />
));

const styles = StyleSheet.create({
  content: { paddingHorizontal: Metrics.gutter, paddingTop: 10 },
});
