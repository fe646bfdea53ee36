import { Text } from 'react-native-svg';
import { Palette } from '../../theme/Palette';
import { Fonts } from '../../theme/TypeScale';

// Half the height of a capital, as a fraction of the font size.
const BASELINE_OFFSET = 0.36;

/** Text in an SvgLayer, vertically centered on the pixel position `x`, `y`. */
export const MapLabel = ({
  x,
  y,
  anchor = 'middle',
  color = Palette.radar.label,
  fontSize = 10,
  children,
}) => (
  <Text
    x={x}
    y={y + fontSize * BASELINE_OFFSET}
    textAnchor={anchor}
    fill={color}
    fontFamily={Fonts.mono}
    fontSize={fontSize}
  >
    {children}
  </Text>
);
