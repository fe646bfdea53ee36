import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { MaxFontScaleContext, Text } from './Text';

/** A two-line display heading whose second line is in the accent color. */
export const Headline = ({ text, accent, description }) => (
  <View style={styles.headline}>
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      <Text role="heading" variant="display">
        {`${text}\n`}
        <Text variant="display" tone="accent">
          {accent}
        </Text>
      </Text>
    </MaxFontScaleContext>
    {description && <Text tone="secondary">{description}</Text>}
  </View>
);

const styles = StyleSheet.create({
  headline: { gap: 10 },
});
