import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Palette } from '../../theme/Palette';
import { createProjection } from './projection';

/**
 * Measures itself and calls `children` with a projection (projection.js), whose
 * identity changes only with the size or the values of `bounds`. `label`
 * describes the picture to a screen reader.
 */
export const Scope = ({
  label,
  bounds: { minX, maxX, minY, maxY },
  padding,
  stretch,
  style,
  children,
}) => {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const projection = useMemo(() => {
    const bounds = { minX, maxX, minY, maxY };
    return createProjection({ bounds, width, height, padding, stretch });
  }, [minX, maxX, minY, maxY, width, height, padding, stretch]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={[styles.scope, style]}
    >
      {projection.pixelsPerNm > 0 && children(projection)}
    </View>
  );
};

const styles = StyleSheet.create({
  scope: { overflow: 'hidden', backgroundColor: Palette.radar.background },
});
