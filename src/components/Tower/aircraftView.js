import { isOnGround } from '../../atc/tower/aircraft';
import { describeAircraft, getDisplayStatus } from '../../atc/tower/display';

/** Returns what the radar and the strips show of each aircraft in `shift`. */
export const getAircraftViews = (shift, selectedCallsign) =>
  shift.aircraft.map(aircraft => {
    const { callsign, type, runway, x, y, heading, altitudeFt } = aircraft;
    const status = getDisplayStatus(shift, aircraft);
    // The 'conflict' status also marks a proximity that costs no points.
    const warning = aircraft.conflict ? 'Conflict' : 'Too close';
    return {
      callsign,
      type,
      runway,
      x,
      y,
      heading,
      altitudeFt,
      status,
      warning: status === 'conflict' ? warning : null,
      description: describeAircraft(aircraft),
      isOnGround: isOnGround(aircraft),
      isSelected: callsign === selectedCallsign,
    };
  });

/** Returns the first line of a data tag. */
export const formatTagTitle = ({ callsign, warning }) =>
  warning ? `${callsign} ${warning.toUpperCase()}` : callsign;
