import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Single-select chips. `choices` is a list of { value, label, icon?, disabled? }. */
export const ChoiceGroup = ({ label, choices, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {choices.map(choice => {
      const isSelected = choice.value === value;
      const tone = isSelected ? 'accent' : 'secondary';
      return (
        <Touchable
          key={choice.label}
          role="radio"
          aria-checked={isSelected}
          disabled={choice.disabled}
          onPress={() => onChange(choice.value)}
          style={[
            styles.chip,
            choice.icon && styles.halfRow,
            isSelected && styles.selected,
          ]}
        >
          {choice.icon && <Icon icon={choice.icon} size={15} tone={tone} />}
          <Text variant="labelSmall" tone={tone} style={styles.label}>
            {choice.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: Metrics.radius.control,
    borderWidth: 1.5,
    borderColor: Palette.line.border,
    backgroundColor: Palette.surface.card,
  },
  halfRow: { minWidth: '40%' },
  selected: {
    borderColor: Palette.accent.base,
    backgroundColor: Palette.accent.soft,
  },
  label: { flexShrink: 1 },
});
