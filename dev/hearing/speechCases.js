import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gradeCase } from './gradeCase';

const CASE_DIRECTORY = path.join(__dirname, '../../test/fixtures/speech');

/**
 * Returns the names, without extension, of the case files that start with
 * `prefix`.
 */
export const listCaseFiles = prefix =>
  readdirSync(CASE_DIRECTORY)
    .filter(fileName => fileName.startsWith(prefix))
    .map(fileName => path.basename(fileName, '.jsonl'));

export const loadCases = name =>
  readFileSync(path.join(CASE_DIRECTORY, `${name}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

/** Grades a case and classifies the verdict against the case's labels. */
export const classifyCase = speechCase => {
  const { mode, right, moves, fault } = speechCase;
  const verdict = gradeCase(speechCase);
  const { moved, addressed } = verdict;
  const isTower = mode === 'tower';
  const isPassed = isTower ? Boolean(moved) : verdict.correct;
  const isWrongMove =
    Boolean(right && moved) &&
    (moved.callsign !== moves.callsign || moved.state !== moves.state);
  const isUnexpected = field =>
    field in speechCase && speechCase[field] !== verdict[field];
  const isRightCall = isTower && right;
  const isAbsentCall = fault === 'not on frequency';
  return {
    right,
    wrong: !right,
    rightFailed: right && (!isPassed || isWrongMove),
    wrongPassed: !right && isPassed,
    misdirected:
      isWrongMove || isUnexpected('reply') || isUnexpected('addressed'),
    rightCalls: isRightCall,
    aircraftFound: isRightCall && addressed === moves.callsign,
    otherAircraftFound:
      isRightCall && Boolean(addressed) && addressed !== moves.callsign,
    absentCalls: isAbsentCall,
    absentAnswered: isAbsentCall && Boolean(addressed),
  };
};

/** Returns how many of `cases` have each flag of classifyCase. */
export const scoreCases = cases => {
  const counts = {};
  for (const [name, flag] of cases.map(classifyCase).flatMap(Object.entries)) {
    counts[name] = (counts[name] ?? 0) + Number(flag);
  }
  return counts;
};
