// The groups of aircraft states that commands accept.

export const FINAL_STATES = ['final', 'cleared_land'];

export const APPROACH_STATES = [
  ...FINAL_STATES,
  'inbound_ils',
  'inbound_vfr',
  'pattern_downwind',
  'base',
];

export const UPWIND_STATES = ['go_around', 'pattern_upwind'];

export const ARRIVAL_STATES = [...APPROACH_STATES, ...UPWIND_STATES];

export const PRE_TAKEOFF_STATES = [
  'taxi_out',
  'holding_short',
  'line_up',
  'cleared_takeoff',
];

export const TAXIING_STATES = [
  'landed',
  'taxi',
  'crossing',
  ...PRE_TAKEOFF_STATES,
];

export const CLOSED_TRAFFIC_STATES = [
  ...ARRIVAL_STATES,
  'touch_and_go',
  ...PRE_TAKEOFF_STATES,
];
