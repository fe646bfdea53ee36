export const PATTERN_PHRASES = {
  enter_downwind: {
    title: 'Enter downwind',
    usage:
      'Brings an arrival in on downwind, the leg flown beside the runway, opposite to the landing direction. Left or right is the way the pilot turns.',
    controller: 'enter [a] {side} downwind, [for] runway {runway}',
    pilot: '[(enter|entering)] {side} downwind [for] <runway {runway}>',
    reference: 'AIM 4-3-2',
  },
  enter_base: {
    title: 'Enter base',
    usage:
      'Brings an arrival in on base, the leg flown at right angles to the runway just before the last turn. Left or right is the way the pilot turns.',
    controller: 'enter [a] {side} base, [for] runway {runway}',
    pilot: '[(enter|entering)] {side} base [for] <runway {runway}>',
    reference: 'JO 7110.65 3-10-1',
  },
  make_straight_in: {
    title: 'Make straight-in',
    usage:
      'Lets an arrival that is already lined up with the runway fly straight to it, without going round the pattern.',
    controller: '(make straight-in|straight-in approved), runway {runway}',
    pilot: '[(make|making)] straight-in <runway {runway}>',
    reference: 'JO 7110.65 3-10-1',
  },
  make_right_traffic: {
    title: 'Make right traffic',
    usage:
      'The pattern is the rectangle flown around a runway. Its turns are to the left unless the tower says this.',
    controller:
      '(make right traffic|right traffic approved) [, runway {runway}]',
    pilot: '[(make|making)] right traffic <runway {runway}>',
    requiredSlots: ['runway'],
    reference: 'JO 7110.65 3-10-1',
  },
  make_left_traffic: {
    title: 'Make left traffic',
    usage:
      'Left turns are the standard, but it is customary to say so where the runway alongside has right turns.',
    controller: '(make left traffic|left traffic approved) [, runway {runway}]',
    pilot: '[(make|making)] left traffic <runway {runway}>',
    requiredSlots: ['runway'],
    reference: 'JO 7110.65 3-10-1',
  },
  landing_sequence: {
    title: 'Landing sequence',
    usage:
      'Gives a pilot their turn in the landing order. It is not permission to land.',
    controller: 'number {sequence}',
    pilot: 'number {sequence}',
    reference: 'JO 7110.65 3-8-1',
  },
  follow_traffic: {
    title: 'Number two, follow',
    usage:
      'Gives a pilot their turn in the landing order, and the aircraft to stay behind: what it is, then where it is.',
    controller:
      'number {sequence}, (follow|following) [(the|a)] ({type}|traffic) (on|) [a] {position}',
    requiredSlots: ['type'],
    pilot: '[number {sequence},] (traffic|{type}) in sight',
    reference: 'JO 7110.65 3-8-1',
  },
  parallel_traffic: {
    title: 'Traffic landing the parallel',
    usage:
      'Points out an aircraft that is landing on the runway alongside, so that it surprises nobody.',
    controller:
      'traffic, [a] {type} (on|) [a] {position}, landing (runway {runway}|the parallel runway)',
    pilot: 'traffic in sight',
    reference: 'JO 7110.65 3-8-1',
  },
  extend_downwind: {
    title: 'Extend downwind',
    usage:
      'Makes room by keeping an aircraft flying away from the runway past its usual turn. Add “tower will call your base” when you will choose the moment to turn.',
    controller: 'extend downwind [, tower will call your base]',
    pilot: '(extending|extend) downwind',
    reference: 'JO 7110.65 3-8-1',
  },
  turn_base: {
    title: 'Turn base',
    usage:
      'Ends an extended downwind: the pilot turns toward the final approach now. “Base approved” also allows the turn.',
    controller:
      '(turn base [leg] [now]|turn {side} base [leg] [now]|[runway {runway}] base approved)',
    pilot: '(turning|turn) (base|{side} base)',
    reference: 'JO 7110.65 3-1-9',
  },
  make_short_approach: {
    title: 'Make short approach',
    usage:
      'Asks a pilot on downwind to turn early and land sooner, usually to get ahead of an aircraft that is farther out.',
    controller: 'make [a] short approach',
    pilot: '[(make|making)] short approach',
    reference: 'JO 7110.65 3-8-1',
  },
  make_circle: {
    title: 'Make a three-sixty',
    usage:
      'Delays an aircraft with a full circle, a three-sixty (360°). A two seventy (270°) is three quarters of a circle, turning the long way round onto the next leg.',
    controller: 'make [a] {side} {turn}',
    pilot: '[(make|making)] {side} {turn}',
    reference: 'JO 7110.65 3-8-1',
  },
  closed_traffic_approved: {
    title: 'Closed traffic approved',
    usage:
      'Lets a pilot stay in the pattern for one takeoff and landing after another. Left or right is the way the pilot turns. A point to report may follow.',
    controller: '[{side}] closed traffic approved',
    pilot: '([{side}] closed traffic [approved]|{side} traffic)',
    reference: 'JO 7110.65 3-10-11',
  },
  unable_closed_traffic: {
    title: 'Unable closed traffic',
    usage: 'Refuses a pilot’s request to stay in the pattern.',
    controller: 'unable [{side}] closed traffic',
    pilot: '(roger|unable closed traffic)',
    reference: 'JO 7110.65 3-10-11',
  },
  report_position: {
    title: 'Report a position',
    usage:
      'Asks the pilot to call on reaching a point. “Wilco” means “I will comply”.',
    controller: 'report {position}',
    pilot: '(wilco|[will] report {position})',
    reference: 'Pilot/Controller Glossary',
  },
};
