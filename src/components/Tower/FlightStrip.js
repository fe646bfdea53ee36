import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTextScale } from '../../hooks/useTextScale';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

// The callsign's line has more spare width than the status line.
const CALLSIGN_SCALE_FACTOR = 1.15;

const Callsign = ({ callsign, status }) => (
  <Text
    variant="mono"
    maxFontSizeMultiplier={useTextScale() * CALLSIGN_SCALE_FACTOR}
    style={[styles.callsign, { color: Palette.radar.aircraft[status] }]}
  >
    {callsign}
  </Text>
);

export const FlightStrip = memo(
  ({
    callsign,
    type,
    runway,
    status,
    warning,
    description,
    isSelected,
    onSelect,
  }) => (
    <Card
      aria-label={[
        callsign,
        warning,
        type,
        `runway ${runway}`,
        description,
        isSelected && 'selected',
      ]
        .filter(Boolean)
        .join(', ')}
      selected={isSelected}
      onPress={() => onSelect(callsign)}
      style={[styles.strip, warning && styles.warning]}
    >
      <View style={styles.row}>
        <Callsign callsign={callsign} status={status} />
        <Text
          variant="monoSmall"
          tone={warning ? 'danger' : 'secondary'}
          // Shares one line with the callsign and the runway, which may grow.
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.shrinking}
        >
          {warning?.toUpperCase() ?? type}
        </Text>
        <Text variant="monoSmall">{runway}</Text>
      </View>
      <View style={styles.row}>
        {warning && <Icon icon={TriangleAlert} size={12} tone="danger" />}
        <Text
          variant="caption"
          tone={isSelected || warning ? 'primary' : 'secondary'}
          numberOfLines={1}
          style={styles.shrinking}
        >
          {description}
        </Text>
      </View>
    </Card>
  ),
);

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 7,
    paddingVertical: 0,
    borderRadius: Metrics.radius.inset,
  },
  warning: { backgroundColor: Palette.danger.fill },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  callsign: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
});
