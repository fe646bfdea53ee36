import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { AircraftSymbol } from '../Radar/AircraftSymbol';

const CELL_SIZE = 26;

const STATUS_MEANINGS = {
  traffic: 'Yellow: you have not spoken to it yet',
  controlled: 'Green: you have spoken to it',
  ground: 'Grey: on the ground',
  conflict: 'Red, in a diamond: too close to another',
};

export const RadarLegend = () => (
  <Card style={styles.card}>
    <Text role="heading" variant="heading">
      Reading the radar
    </Text>
    {Object.entries(STATUS_MEANINGS).map(([status, meaning]) => (
      <View key={status} style={styles.row}>
        <View aria-hidden style={styles.cell}>
          <AircraftSymbol
            x={CELL_SIZE / 2}
            y={CELL_SIZE / 2}
            heading={0}
            status={status}
            size={16}
          />
        </View>
        <Text variant="bodySmall" style={styles.meaning}>
          {meaning}
        </Text>
      </View>
    ))}
    <Text variant="bodySmall" tone="secondary">
      A tag gives the callsign, then the height in hundreds of feet and the
      type: 010 C172 is a Cessna at 1,000 ft. Each dash of an approach course is
      one mile.
    </Text>
    <Text variant="bodySmall" tone="secondary">
      Keep arrivals to one runway a mile apart. The mile is Niner’s rule; the
      FAA’s is 3,000 ft.
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  cell: { width: CELL_SIZE, height: CELL_SIZE },
  meaning: { flex: 1 },
});
