import * as v from 'valibot';
import { MODE_ORDER } from '../../atc/progress/sessions';

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const localDate = v.pipe(v.string(), v.isoDate());
const mode = v.picklist(MODE_ORDER);

export const settingsSchema = v.object({
  haptics: v.boolean(),
  pilotVoice: v.boolean(),
  strictness: v.picklist(['lenient', 'strict']),
  onboarded: v.boolean(),
});

export const entitlementSchema = v.object({
  active: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestamp),
  lastCheckedAt: v.optional(timestamp),
});

const shiftSchema = v.object({
  scenarioId: v.nullable(v.string()),
  score: v.number(),
  handled: count,
  conflicts: count,
  goArounds: count,
  durationSeconds: v.number(),
  lessonPassed: v.nullable(v.boolean()),
  evaluationTotal: v.nullable(v.number()),
});

export const sessionSchema = v.object({
  id: v.string(),
  mode,
  learnMode: v.boolean(),
  countsForBest: v.boolean(),
  startedAt: timestamp,
  endedAt: v.nullable(timestamp),
  itemCount: count,
  correct: count,
  bestRun: count,
  status: v.picklist(['active', 'completed', 'abandoned']),
  shift: v.nullable(shiftSchema),
});

export const attemptSchema = v.object({
  id: v.string(),
  sessionId: v.string(),
  prompt: v.string(),
  expected: v.string(),
  heard: v.string(),
  elementScores: v.record(v.string(), v.boolean()),
  correct: v.boolean(),
  at: timestamp,
});

export const statSchema = v.object({
  attempts: v.pipe(count, v.minValue(1)),
  correct: count,
});

export const letterStatSchema = v.object({
  letter: v.string(),
  ...statSchema.entries,
  lastAt: timestamp,
});

export const personalBestSchema = v.object({
  mode,
  bestAccuracy: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  bestRun: count,
  setAt: timestamp,
});

export const runSchema = v.object({ current: count, previous: count });

export const streakSchema = v.object({
  current: count,
  longest: count,
  lastPracticeDate: v.nullable(localDate),
});

export const lessonIdSchema = v.string();

const defineAchievement = (id, counterSchema) =>
  v.object({
    id: v.literal(id),
    unlockedAt: v.nullable(timestamp),
    unlockedInSessionId: v.nullable(v.string()),
    progress: count,
    target: count,
    counter: v.nullable(counterSchema),
  });

export const achievementSchema = v.variant('id', [
  defineAchievement('alphabet_26', v.record(v.string(), letterStatSchema)),
  defineAchievement('run_of_25', v.record(v.string(), runSchema)),
  defineAchievement('seven_day_streak', streakSchema),
  defineAchievement('safe_shift', v.number()),
]);

const defineEvent = (type, fields) =>
  v.object({ id: v.string(), type: v.literal(type), at: timestamp, ...fields });

export const eventSchema = v.variant('type', [
  defineEvent('settings_changed', { changes: v.partial(settingsSchema) }),
  defineEvent('entitlement_changed', { entitlement: entitlementSchema }),
  defineEvent('session_started', { session: sessionSchema }),
  defineEvent('attempt_recorded', {
    session: sessionSchema,
    attempt: attemptSchema,
    replacedAttempt: v.nullable(attemptSchema),
  }),
  defineEvent('session_completed', { session: sessionSchema, localDate }),
  defineEvent('session_abandoned', { session: sessionSchema }),
  defineEvent('progress_reset', {}),
]);

export const envelopeSchema = v.object({
  version: v.pipe(count, v.minValue(1)),
  lastEventId: v.nullish(v.string(), null),
  pageCount: v.optional(count, 0),
  data: v.unknown(),
});
