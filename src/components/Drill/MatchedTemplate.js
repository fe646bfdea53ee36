import { getCallFragments, joinFragments } from '../../atc/radio/formatCall';
import { SLOTS } from '../../atc/radio/slots';
import { Text } from '../common/Text';

const replaceSlotValue = fragment =>
  fragment.slot
    ? { ...fragment, written: `‹${SLOTS[fragment.slot]?.label ?? 'Callsign'}›` }
    : fragment;

/** The wording of `call`, with a placeholder for each slot value. */
export const MatchedTemplate = ({ call }) => (
  <Text variant="caption">
    <Text variant="kicker" tone="secondary">
      {'Template  '}
    </Text>
    {joinFragments(getCallFragments(call).map(replaceSlotValue)).written}
  </Text>
);
