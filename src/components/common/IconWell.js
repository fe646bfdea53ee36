import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Tones } from '../../theme/Palette';
import { Icon } from './Icon';

export const IconWell = ({
  icon,
  size = 38,
  tone = 'accent',
  round = false,
}) => (
  <View
    style={[
      styles.well,
      tone === 'inverse' && styles.shadow,
      {
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.31),
        backgroundColor: Tones[tone].fill,
      },
    ]}
  >
    <Icon icon={icon} size={Math.round(size / 2)} tone={tone} />
  </View>
);

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
  shadow: { boxShadow: Metrics.accentShadow },
});
