import { createValueStore } from '../../src/utils/valueStore';

const STORAGE_NAME = 'niner_test_panel';

const DEFAULT_SETTINGS = {
  // 'microphone' falls back to typed text without an on-device recognizer.
  speechSource: 'microphone',
  languagePack: 'unavailable',
  permission: 'denied',
  modelStatus: 'ready',
  storageStatus: 'working',
  drillStatus: 'working',
  simulatorSpeed: '1',
};

/** The test panel's values. Like a phone's settings, they survive a relaunch. */
export const createPanelSettings = () => {
  const { getValue, setValue, subscribe } = createValueStore({
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(STORAGE_NAME)),
  });

  return {
    getValues: getValue,
    updateValues: changes => {
      const values = { ...getValue(), ...changes };
      localStorage.setItem(STORAGE_NAME, JSON.stringify(values));
      setValue(values);
    },
    subscribe,
  };
};
