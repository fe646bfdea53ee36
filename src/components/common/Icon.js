import { memo } from 'react';
import { View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Tones } from '../../theme/Palette';

/** A decorative lucide icon; the enclosing control carries the label. */
export const Icon = memo(({ icon: Glyph, size = 18, tone = 'primary' }) => (
  <View aria-hidden>
    <Glyph
      size={size}
      color={Tones[tone].color}
      strokeWidth={Metrics.iconStroke}
    />
  </View>
));
