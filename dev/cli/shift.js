import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { getShiftResult } from '../../src/atc/tower/result';
import { SCENARIOS } from '../../src/atc/tower/scenarios';
import { createShift } from '../../src/atc/tower/shift';
import { formatDuration } from '../../src/utils/format';
import { CONTROLLERS, LEVEL_SCENARIO_IDS } from '../controllers';
import { runShift } from '../controllers/runShift';

const defineInteger = (name, min, max) =>
  v.message(
    v.pipe(
      v.string(),
      v.regex(/^-?\d+$/),
      v.transform(Number),
      v.minValue(min),
      v.maxValue(max),
    ),
    `--${name} must be an integer from ${min} to ${max}`,
  );

const defineChoice = (name, values) =>
  v.picklist(values, `--${name} must be one of: ${values.join(', ')}`);

const USAGE =
  'Usage: npm run shift -- [--seed N] [--minutes N] [--level ID] [--controller ID]';

const getScenarioId = level => LEVEL_SCENARIO_IDS[level] ?? level;

const OPTIONS_SCHEMA = v.pipe(
  v.object({
    seed: defineInteger('seed', -(2 ** 31), 2 ** 32 - 1),
    minutes: v.optional(defineInteger('minutes', 1, 600)),
    level: defineChoice(
      'level',
      Object.keys({ ...LEVEL_SCENARIO_IDS, ...SCENARIOS }),
    ),
    controller: defineChoice('controller', Object.keys(CONTROLLERS)),
  }),
  v.check(
    ({ minutes, level }) =>
      !minutes || !SCENARIOS[getScenarioId(level)].durationMinutes,
    ({ input }) =>
      `--minutes does not apply to --level ${input.level}, which has a fixed duration`,
  ),
);

const parseOptions = () => {
  try {
    const { values } = parseArgs({
      options: {
        seed: { type: 'string', default: '1' },
        minutes: { type: 'string' },
        level: { type: 'string', default: 'arrivals' },
        controller: { type: 'string', default: 'expert' },
      },
    });
    return v.parse(OPTIONS_SCHEMA, values);
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return process.exit(2);
  }
};

const formatLogEntry = ({ atSeconds, speaker, callsign, written }) => {
  const label = {
    controller: 'Tower',
    hint: '(hint)',
    pilot: callsign ?? 'Pilot',
  }[speaker];
  return `${formatDuration(atSeconds)}  ${label.padEnd(6)}  ${written}`;
};

const { seed, minutes, level, controller } = parseOptions();
const shift = runShift(
  createShift({ seed, scenarioId: getScenarioId(level), minutes }),
  CONTROLLERS[controller],
);

console.log(shift.log.map(formatLogEntry).join('\n'));
console.log(JSON.stringify(getShiftResult(shift)));
