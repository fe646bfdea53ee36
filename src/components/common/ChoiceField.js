import { ChoiceGroup } from './ChoiceGroup';
import { Section } from './Section';
import { Text } from './Text';

export const ChoiceField = ({ title, hint, choices, value, onChange }) => (
  <Section title={title} compact>
    <ChoiceGroup
      label={title}
      choices={choices}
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
