import { createFakeBilling } from './fakeBilling';
import { createFakeEmitter } from './fakeEmitter';
import { createFakePermissions } from './fakePermissions';
import { createFakeStorage } from './fakeStorage';
import { createFakeTts } from './fakeTts';
import { createFakeVoice } from './fakeVoice';

/** The argument of createServices. `overrides` replaces or adds dependencies. */
export const createFakeDependencies = ({
  platformName = 'ios',
  permission,
  modelStatus,
  ...overrides
} = {}) => ({
  voice: createFakeVoice(platformName, modelStatus),
  tts: createFakeTts(),
  haptics: { trigger: jest.fn() },
  permissions: createFakePermissions(platformName, permission),
  timer: {
    setInterval: (callback, intervalMs) => setInterval(callback, intervalMs),
    clearInterval: intervalId => clearInterval(intervalId),
  },
  keepAwake: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
  storage: createFakeStorage({ platform: platformName }),
  appState: createFakeEmitter(),
  linking: { openSettings: jest.fn(async () => {}) },
  platform: { OS: platformName },
  billing: createFakeBilling({ clock: overrides.clock }),
  ...overrides,
});
