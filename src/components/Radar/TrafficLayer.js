import { useEffect, useRef } from 'react';
import { clampValue } from '../../atc/geometry';
import { AircraftSymbol } from './AircraftSymbol';
import { DataTag, measureTag } from './DataTag';
import { layOutTags } from './tagLayout';

// A target beyond the visible area is drawn at its edge.
const projectTarget = ({ projectPoint, width, height }, target, inset) => {
  const { x, y } = projectPoint(target);
  return {
    x: clampValue(x, inset, width - inset),
    y: clampValue(y, inset, height - inset),
  };
};

/**
 * Symbols and data tags, as direct children of a Scope. A target is
 * { id, x, y, heading, status, tagLines?, isSelected? }, with x and y in NM.
 * Tags stay off `reservedBoxes` (see tagLayout.js).
 */
export const TrafficLayer = ({
  projection,
  targets,
  symbolSize = 16,
  fontSize = 10,
  reservedBoxes = [],
}) => {
  const projectedTargets = targets.map(target => ({
    ...target,
    ...projectTarget(projection, target, symbolSize / 2),
    ...(target.tagLines && measureTag(target.tagLines, fontSize)),
    symbolSize,
  }));
  const previousTags = useRef(undefined);
  const area = { ...projection, reservedBoxes };
  const tags = layOutTags(projectedTargets, area, previousTags.current);
  useEffect(() => {
    previousTags.current = tags;
  });
  return (
    <>
      {projectedTargets
        .filter(({ id }) => tags.has(id))
        .map(({ id, x, y, status, tagLines }) => (
          <DataTag
            key={id}
            x={x}
            y={y}
            {...tags.get(id).slot}
            text={tagLines.join('\n')}
            status={status}
            fontSize={fontSize}
          />
        ))}
      {projectedTargets.map(({ id, x, y, heading, status, isSelected }) => (
        <AircraftSymbol
          key={id}
          x={x}
          y={y}
          heading={projection.projectHeading(heading)}
          status={status}
          size={symbolSize}
          isSelected={isSelected}
        />
      ))}
    </>
  );
};
