import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MaxFontScaleContext } from '../components/common/Text';
import { Metrics } from '../theme/Metrics';

/** Returns the font scale that a Text has at this position in the tree. */
export const useTextScale = () =>
  Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));

/** True if text is too large to share a row with other content. */
export const useHasLargeText = () =>
  useTextScale() > Metrics.fixedLayoutFontScale;
