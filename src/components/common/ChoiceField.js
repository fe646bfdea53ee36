import { ChoiceGroup } from './ChoiceGroup';
import { Section } from './Section';
import { Text } from './Text';

const MAX_SINGLE_ROW_COUNT = 4;

// An icon makes a chip too wide for more than two columns.
const getColumnCount = choices => {
  if (choices.some(choice => choice.icon)) {
    return 2;
  }
  return choices.length > MAX_SINGLE_ROW_COUNT ? 3 : choices.length;
};

export const ChoiceField = ({ title, hint, choices, value, onChange }) => (
  <Section title={title} compact>
    <ChoiceGroup
      label={title}
      choices={choices}
      columnCount={getColumnCount(choices)}
      value={value}
      onChange={onChange}
    />
    {hint && (
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
    )}
  </Section>
);
