// Coordinates are nautical miles from the center of the field, with x east and
// y north. Altitudes are feet above the field.

export const FACILITY_NAME = 'Niner Tower';

export const FREQUENCIES = {
  ground: '121.7',
  departure: '125.35',
};

export const MAP_BOUNDS = { minX: -2.6, maxX: 7.3, minY: -2.9, maxY: 2.9 };

export const isInsideMap = ({ x, y }, marginNm = 0) =>
  x >= MAP_BOUNDS.minX + marginNm &&
  x <= MAP_BOUNDS.maxX - marginNm &&
  y >= MAP_BOUNDS.minY + marginNm &&
  y <= MAP_BOUNDS.maxY - marginNm;

export const RUNWAY_HEADING = 270;
export const THRESHOLD_X = 0.5;
export const RUNWAY_END_X = -0.5;
export const HOLD_LINE_OFFSET_NM = 0.05;

export const PATTERN_ALTITUDE_FT = 1000;
export const CROSSWIND_X = -1.5;
export const BASE_X = 2.1;
export const SHORT_APPROACH_BASE_X = 1.2;
const APPROACH_LENGTH_NM = 6.5;

const DOWNWIND_OFFSET_NM = 1.2;
const CENTERLINE_OFFSET_NM = 0.125;

const defineRunway = (id, patternSide, sideSign) => {
  const y = sideSign * CENTERLINE_OFFSET_NM;
  const downwindY = y + sideSign * DOWNWIND_OFFSET_NM;
  const threshold = { x: THRESHOLD_X, y };
  const end = { x: RUNWAY_END_X, y };
  const crosswindTurn = { x: CROSSWIND_X, y };
  const downwindTurn = { x: CROSSWIND_X, y: downwindY };
  const baseTurn = { x: BASE_X, y: downwindY };
  const finalTurn = { x: BASE_X, y };
  return {
    id,
    patternSide,
    sideSign,
    y,
    downwindY,
    threshold,
    end,
    approachCourse: {
      from: { x: THRESHOLD_X + APPROACH_LENGTH_NM, y },
      to: threshold,
    },
    legs: {
      upwind: { from: end, to: crosswindTurn },
      crosswind: { from: crosswindTurn, to: downwindTurn },
      downwind: { from: downwindTurn, to: baseTurn },
      base: { from: baseTurn, to: finalTurn },
      final: { from: finalTurn, to: threshold },
    },
  };
};

/** `sideSign` is the sign of y on the side of the runway's traffic pattern. */
export const RUNWAYS = {
  '27L': defineRunway('27L', 'left', -1),
  '27R': defineRunway('27R', 'right', 1),
};

export const RUNWAY_IDS = Object.keys(RUNWAYS);

/** The runway between the other runway and the ramp. */
export const INNER_RUNWAY = '27L';

export const getParallelRunway = runway => RUNWAY_IDS.find(id => id !== runway);

const PARALLEL_TAXIWAY_Y = -0.245;

const defineConnector = (id, x) => ({
  id,
  x,
  from: { x, y: RUNWAYS['27R'].y },
  to: { x, y: PARALLEL_TAXIWAY_Y },
});

/** The taxiways that join both runways to the parallel taxiway, east first. */
export const TAXIWAYS = {
  A: defineConnector('A', 0.48),
  B: defineConnector('B', 0.17),
  C: defineConnector('C', -0.08),
  D: defineConnector('D', -0.4),
};

export const DEPARTURE_TAXIWAY = 'A';

export const PARALLEL_TAXIWAY = {
  id: 'E',
  y: PARALLEL_TAXIWAY_Y,
  from: TAXIWAYS.A.to,
  to: TAXIWAYS.D.to,
};

/** The entrance of the ramp, at the west end of the parallel taxiway. */
export const RAMP = PARALLEL_TAXIWAY.to;

/** Returns the hold line on the north (`sideSign` 1) or south (-1) side. */
export const getHoldLine = (runway, taxiway, sideSign) => ({
  runway,
  taxiway,
  x: TAXIWAYS[taxiway].x,
  y: RUNWAYS[runway].y + sideSign * HOLD_LINE_OFFSET_NM,
});

export const HOLD_LINES = Object.keys(TAXIWAYS).flatMap(taxiway => [
  getHoldLine('27R', taxiway, -1),
  getHoldLine('27L', taxiway, 1),
  getHoldLine('27L', taxiway, -1),
]);
