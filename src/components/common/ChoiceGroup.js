import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CELL_PADDING = 4;

const Chip = ({ choice: { label, icon, disabled }, isSelected, onPress }) => {
  const tone = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <Text variant="labelSmall" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

/**
 * Single-select chips. `choices` is a list of { value, label, icon?, disabled? }.
 * With `columnCount` the chips are equally wide, unless a label needs more.
 */
export const ChoiceGroup = ({
  label,
  choices,
  columnCount,
  value,
  onChange,
}) => {
  const minWidth = columnCount && `${Math.floor(100 / columnCount)}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => (
        <View key={choice.label} style={[styles.cell, { minWidth }]}>
          <Chip
            choice={choice}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, maxWidth: '100%', padding: CELL_PADDING },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: Metrics.radius.control,
    borderWidth: 1.5,
    borderColor: Palette.line.border,
    backgroundColor: Palette.surface.card,
  },
  selected: {
    borderColor: Palette.accent.base,
    backgroundColor: Palette.accent.soft,
  },
  label: { flexShrink: 1 },
});
