import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/**
 * An Svg that fills its Scope. Android redraws a whole Svg when any child
 * changes, so a layer holds only fixed content.
 */
export const SvgLayer = ({ projection: { width, height }, children }) => (
  <Svg width={width} height={height} style={styles.layer}>
    {children}
  </Svg>
);

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0 },
});
