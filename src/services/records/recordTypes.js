import { NO_ENTITLEMENT } from '../../atc/progress/access';
import { updateAchievements } from '../../atc/progress/achievements';
import { updatePersonalBests } from '../../atc/progress/bests';
import { updateModeRuns } from '../../atc/progress/runs';
import { addPassedLesson, addRecentSession } from '../../atc/progress/sessions';
import {
  updateElementStats,
  updateLetterStats,
} from '../../atc/progress/statistics';
import { advanceStreak, EMPTY_STREAK } from '../../atc/progress/dailyStreak';
import {
  createFieldSanitizer,
  createListSanitizer,
  createMapSanitizer,
  createValueSanitizer,
} from './sanitizers';
import * as schemas from './schemas';

const DEFAULT_SETTINGS = {
  haptics: true,
  pilotVoice: true,
  strictness: 'lenient',
  onboarded: false,
};

const createEntrySanitizer = schema =>
  createMapSanitizer(createValueSanitizer(schema));

const upsertItem = (list, item) =>
  list.some(({ id }) => id === item.id)
    ? list.map(existing => (existing.id === item.id ? item : existing))
    : [...list, item];

const upsertSession = (sessions, { session }) => upsertItem(sessions, session);

/**
 * One row per storage key. `reducers` maps an event type to a pure function
 * (data, event) => data that reads no other record, so each record can apply the
 * journal on its own.
 */
export const RECORD_TYPES = {
  settings: {
    key: '@settings',
    defaultData: DEFAULT_SETTINGS,
    survivesReset: true,
    sanitize: createFieldSanitizer(schemas.settingsSchema, DEFAULT_SETTINGS),
    reducers: {
      settings_changed: (settings, { changes }) => ({
        ...settings,
        ...changes,
      }),
    },
  },
  entitlement: {
    key: '@entitlement',
    defaultData: NO_ENTITLEMENT,
    survivesReset: true,
    sanitize: createValueSanitizer(schemas.entitlementSchema),
    reducers: {
      entitlement_changed: (_, { entitlement, at }) => ({
        ...entitlement,
        lastCheckedAt: at,
      }),
    },
  },
  sessions: {
    key: '@sessions',
    defaultData: [],
    isPaged: true,
    sanitize: createListSanitizer(schemas.sessionSchema),
    reducers: {
      session_started: upsertSession,
      attempt_recorded: upsertSession,
      session_completed: upsertSession,
      session_abandoned: upsertSession,
    },
  },
  attempts: {
    key: '@attempts',
    defaultData: [],
    isPaged: true,
    sanitize: createListSanitizer(schemas.attemptSchema),
    reducers: {
      attempt_recorded: (attempts, { attempt }) =>
        upsertItem(attempts, attempt),
    },
  },
  letterStats: {
    key: '@letter_stats',
    defaultData: {},
    sanitize: createEntrySanitizer(schemas.letterStatSchema),
    reducers: { attempt_recorded: updateLetterStats },
  },
  elementStats: {
    key: '@element_stats',
    defaultData: {},
    sanitize: createMapSanitizer(createEntrySanitizer(schemas.statSchema)),
    reducers: { attempt_recorded: updateElementStats },
  },
  runs: {
    key: '@runs',
    defaultData: {},
    sanitize: createEntrySanitizer(schemas.runSchema),
    reducers: { attempt_recorded: updateModeRuns },
  },
  personalBests: {
    key: '@personal_bests',
    defaultData: {},
    sanitize: createEntrySanitizer(schemas.personalBestSchema),
    reducers: { session_completed: updatePersonalBests },
  },
  dailyStreak: {
    key: '@daily_streak',
    defaultData: EMPTY_STREAK,
    sanitize: createValueSanitizer(schemas.streakSchema),
    reducers: { session_completed: advanceStreak },
  },
  achievements: {
    key: '@achievements',
    defaultData: {},
    sanitize: createEntrySanitizer(schemas.achievementSchema),
    reducers: {
      attempt_recorded: updateAchievements,
      session_completed: updateAchievements,
    },
  },
  recentSessions: {
    key: '@recent_sessions',
    defaultData: {},
    sanitize: createMapSanitizer(createListSanitizer(schemas.sessionSchema)),
    reducers: { session_completed: addRecentSession },
  },
  passedLessons: {
    key: '@passed_lessons',
    defaultData: [],
    sanitize: createListSanitizer(schemas.lessonIdSchema),
    reducers: { session_completed: addPassedLesson },
  },
};
