export const PATTERN_PHRASES = {
  follow_traffic: {
    title: 'Number two, follow',
    controller: 'number {sequence}, follow [the] {type} (on|) {position}',
    pilot: 'number {sequence}, traffic in sight',
    reference: 'JO 7110.65 3-8-1',
  },
  parallel_traffic: {
    title: 'Traffic landing the parallel',
    controller:
      'traffic, {type} (on|) {position}, landing (runway {runway}|the parallel runway)',
    pilot: 'traffic in sight',
    reference: 'JO 7110.65 3-8-1',
  },
  enter_base: {
    title: 'Enter base',
    controller: 'enter {side} base, runway {runway}',
    pilot: '[enter] {side} base <runway {runway}>',
    reference: 'JO 7110.65 3-10-1',
  },
  enter_downwind: {
    title: 'Enter downwind',
    controller: 'enter {side} downwind, runway {runway}',
    pilot: '[enter] {side} downwind <runway {runway}>',
    reference: 'AIM 4-3-2',
  },
  make_straight_in: {
    title: 'Make straight-in',
    controller: 'make straight-in, runway {runway}',
    pilot: '[make] straight-in <runway {runway}>',
    reference: 'JO 7110.65 3-10-1',
  },
  make_right_traffic: {
    title: 'Make right traffic',
    controller: 'make right traffic [, runway {runway}]',
    pilot: '[make] right traffic',
    reference: 'JO 7110.65 3-10-1',
  },
  extend_downwind: {
    title: 'Extend downwind',
    controller: 'extend downwind [, tower will call your base]',
    pilot: '(extending|extend) downwind',
    reference: 'JO 7110.65 3-8-1',
  },
  turn_base: {
    title: 'Turn base',
    controller: '(turn base|[runway {runway}] base approved)',
    pilot: '(turning|turn) base',
    reference: 'JO 7110.65 3-9-4',
  },
  make_short_approach: {
    title: 'Make short approach',
    controller: 'make short approach',
    pilot: '[make] short approach',
    reference: 'JO 7110.65 3-8-1',
  },
  make_circle: {
    title: 'Make a three-sixty',
    controller: 'make {side} {turn}',
    pilot: '[make] {side} {turn}',
    reference: 'JO 7110.65 3-8-1',
  },
  closed_traffic_approved: {
    title: 'Closed traffic approved',
    controller: '[{side}] closed traffic approved',
    pilot: '[{side}] closed traffic [approved]',
    reference: 'JO 7110.65 3-10-11',
  },
  report_position: {
    title: 'Report a position',
    controller: 'report {position}',
    pilot: '(wilco|[will] report {position})',
    reference: 'Pilot/Controller Glossary',
  },
};
