import { StyleSheet, View } from 'react-native';
import { getStatAccuracy } from '../../atc/progress/statistics';
import { LETTERS } from '../../atc/radio/alphabet';
import { useHasLargeText } from '../../hooks/useTextScale';
import { Metrics } from '../../theme/Metrics';
import { Palette, Tones } from '../../theme/Palette';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import {
  ACCURACY_LEVELS,
  formatAccuracy,
  getAccuracyLevel,
} from './accuracyLevels';

const CELL_MARGIN = 2.5;
const UNTRIED_LEVEL = { tone: 'secondary', tint: Palette.surface.page };

const LetterCell = ({ letter, stat, style }) => {
  const accuracy = stat && getStatAccuracy(stat);
  const { tone, tint } = stat ? getAccuracyLevel(accuracy) : UNTRIED_LEVEL;
  const result = stat
    ? `${stat.correct} of ${stat.attempts} right`
    : 'not tried yet';
  return (
    <View style={style}>
      <View
        accessible
        role="img"
        aria-label={`${LETTERS[letter].word}: ${result}`}
        style={[styles.cell, { backgroundColor: tint }]}
      >
        <Text variant="monoLarge" tone={stat ? 'primary' : tone}>
          {letter}
        </Text>
        <Text variant="monoSmall" tone={tone}>
          {stat ? formatAccuracy(accuracy) : '–'}
        </Text>
      </View>
    </View>
  );
};

export const LetterGrid = ({ letterStats }) => {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {Object.keys(LETTERS).map(letter => (
          <LetterCell
            key={letter}
            letter={letter}
            stat={letterStats[letter]}
            style={hasLargeText ? styles.fourPerRow : styles.sevenPerRow}
          />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {ACCURACY_LEVELS.map(({ label, tone }) => (
          <View key={tone} style={styles.legendEntry}>
            <View
              style={[styles.swatch, { backgroundColor: Tones[tone].color }]}
            />
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_MARGIN },
  sevenPerRow: { width: '14.28%' },
  fourPerRow: { width: '25%' },
  cell: {
    alignItems: 'center',
    margin: CELL_MARGIN,
    paddingTop: 4,
    paddingBottom: 6,
    borderRadius: Metrics.radius.button,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
