import { v4 as createUuid } from 'uuid';
import { createRecordStore } from './recordStore';
import { createSessionActions } from './sessionActions';

const PROGRESS_RECORD_NAMES = [
  'letterStats',
  'elementStats',
  'runs',
  'personalBests',
  'dailyStreak',
  'achievements',
  'recentSessions',
  'passedLessons',
];

// These notify no listener, so the tabs under a drill or shift do not re-render.
const MID_SESSION_EVENT_TYPES = ['session_started', 'attempt_recorded'];

/** Returns a getter whose result keeps its identity until a record changes. */
const createProgressSelector = getData => {
  let progress = {};
  return () => {
    if (PROGRESS_RECORD_NAMES.some(name => progress[name] !== getData(name))) {
      const recordEntries = PROGRESS_RECORD_NAMES.map(name => [
        name,
        getData(name),
      ]);
      const runEntries = Object.entries(getData('runs')).map(([mode, run]) => [
        mode,
        run.current,
      ]);
      progress = {
        ...Object.fromEntries(recordEntries),
        currentRuns: Object.fromEntries(runEntries),
      };
    }
    return progress;
  };
};

/** All stored data. A change is readable at once and is saved asynchronously. */
export const createRecordsService = ({ storage, clock }) => {
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach(listener => listener());
  let isReady = false;

  const store = createRecordStore({
    storage,
    onLoad: () => abandonOrphanedSessions(),
    onChange: notifyListeners,
  });

  const dispatchEvent = (type, fields) => {
    const at = clock.getNow().toISOString();
    store.appendEvent({ id: createUuid(), type, at, ...fields });
    if (!MID_SESSION_EVENT_TYPES.includes(type)) {
      notifyListeners();
    }
  };

  const { abandonOrphanedSessions, deleteProgress, ...sessionActions } =
    createSessionActions({ getData: store.getData, dispatchEvent, clock });

  const syncWithRetry = async () => {
    const result = await store.syncRecords();
    return result.success ? result : store.syncRecords();
  };

  return {
    ...sessionActions,
    loadRecords: async () => {
      const result = await syncWithRetry();
      isReady = true;
      notifyListeners();
      return result;
    },
    isReady: () => isReady,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    syncRecords: store.syncRecords,
    getStorageError: store.getStorageError,
    dismissRepairNotice: store.dismissRepairNotice,
    getPreferences: () => store.getData('settings'),
    updatePreferences: changes =>
      dispatchEvent('settings_changed', { changes }),
    getEntitlement: () => store.getData('entitlement'),
    saveEntitlement: entitlement =>
      dispatchEvent('entitlement_changed', { entitlement }),
    getProgress: createProgressSelector(store.getData),
    resetProgress: () => {
      deleteProgress();
      return syncWithRetry();
    },
  };
};
