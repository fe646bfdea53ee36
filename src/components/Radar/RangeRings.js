import { Circle, G } from 'react-native-svg';
import { movePoint, ORIGIN } from '../../atc/geometry';
import { Palette } from '../../theme/Palette';
import { MapLabel } from './MapLabel';

/**
 * Rings around the origin, for an SvgLayer. Those in `labeledRadiiNm` are
 * labeled at `labelBearing`, the last one with the unit.
 */
export const RangeRings = ({
  projection,
  radiiNm,
  labeledRadiiNm = radiiNm,
  labelBearing = 180,
}) => {
  const center = projection.projectPoint(ORIGIN);
  return (
    <G>
      {radiiNm.map(radiusNm => (
        <Circle
          key={radiusNm}
          cx={center.x}
          cy={center.y}
          r={radiusNm * projection.pixelsPerNm}
          stroke={Palette.radar.grid}
          fill="none"
        />
      ))}
      {labeledRadiiNm.map((radiusNm, index) => {
        const { x, y } = projection.projectPoint(
          movePoint(ORIGIN, labelBearing, radiusNm),
        );
        const unit = index === labeledRadiiNm.length - 1 ? ' NM' : '';
        return (
          <MapLabel key={radiusNm} x={x + 4} y={y - 8} anchor="start">
            {`${radiusNm}${unit}`}
          </MapLabel>
        );
      })}
    </G>
  );
};
