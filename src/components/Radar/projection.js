import { getBearing, movePoint, ORIGIN } from '../../atc/geometry';

/**
 * Fits `bounds` ({ minX, maxX, minY, maxY }, in NM) into `width` by `height`
 * pixels, centered, with at least `padding` pixels on each side. With
 * `stretch` the axes are scaled independently; `pixelsPerNm` is the x scale.
 */
export const createProjection = ({
  bounds: { minX, maxX, minY, maxY },
  width,
  height,
  padding = 0,
  stretch = false,
}) => {
  const fitScaleX = Math.max(0, width - 2 * padding) / (maxX - minX);
  const fitScaleY = Math.max(0, height - 2 * padding) / (maxY - minY);
  const scaleX = stretch ? fitScaleX : Math.min(fitScaleX, fitScaleY);
  const scaleY = stretch ? fitScaleY : scaleX;
  return {
    width,
    height,
    pixelsPerNm: scaleX,
    projectPoint: ({ x, y }) => ({
      x: width / 2 + (x - (minX + maxX) / 2) * scaleX,
      y: height / 2 - (y - (minY + maxY) / 2) * scaleY,
    }),
    projectHeading: heading => {
      const { x, y } = movePoint(ORIGIN, heading, 1);
      return getBearing(ORIGIN, { x: x * scaleX, y: y * scaleY });
    },
  };
};

/** Returns the `points` attribute of a Polyline through `points` (in NM). */
export const formatPolyline = (projection, points) =>
  points
    .map(projection.projectPoint)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
