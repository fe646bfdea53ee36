import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { getSuggestedCall } from '../../atc/tower/advice/suggestedCall';
import { useStableValue } from '../../hooks/useStableValue';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ListenButton } from '../Radio/ListenButton';

const NextCallCard = memo(({ call, onSend }) => (
  <View style={[styles.card, call && styles.active]}>
    <View accessible style={styles.text}>
      <Text variant="badge" tone={call ? 'accent' : 'secondary'}>
        {call ? `Say next · ${call.reason}` : 'Nothing to say yet'}
      </Text>
      {call ? (
        <Text testID="next-call" variant="labelSmall">
          {onSend ? call.written : call.spoken}
        </Text>
      ) : (
        <Text variant="bodySmall" tone="secondary">
          Watch the radar. Your next call appears here.
        </Text>
      )}
    </View>
    {call && <ListenButton compact spoken={call.spoken} />}
    {call && onSend && (
      <IconButton
        icon={SendHorizontal}
        label="Send this call"
        tone="accent"
        onPress={() => onSend(call.spoken)}
      />
    )}
  </View>
));

/**
 * The words of the most urgent call, held unchanged while the trainee reads
 * them out. `onSend` adds a button that transmits them, and shows the shorter
 * written form to make room for it.
 */
export const NextCall = ({ shift, isTalking, onSend }) => {
  const latestCall = useStableValue(isTalking ? null : getSuggestedCall(shift));
  const [call, setCall] = useState(latestCall);
  if (!isTalking && call !== latestCall) {
    setCall(latestCall);
  }
  return <NextCallCard call={call} onSend={onSend} />;
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    marginTop: 4,
    marginHorizontal: Metrics.gutter,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: Metrics.radius.control,
    borderWidth: 1,
    borderColor: Palette.line.border,
  },
  active: {
    paddingRight: 0,
    borderColor: Palette.accent.strong,
    backgroundColor: Palette.accent.faint,
  },
  text: { flex: 1 },
});
