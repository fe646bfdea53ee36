import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** `compact` selects the uppercase accent title used in forms and Settings. */
export const Section = ({ title, detail, compact = false, children }) => (
  <View style={styles.section}>
    <View style={styles.titleRow}>
      <Text
        role="heading"
        variant={compact ? 'kicker' : 'heading'}
        tone={compact ? 'accent' : 'primary'}
      >
        {title}
      </Text>
      {detail && (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
