import { AppState } from 'react-native';
import { createBrowserStorage } from './storage';
import { createBrowserTts } from './tts';
import { createBrowserVoice } from './voice';

const doNothing = () => {};

const createPermissions = settings => {
  const check = async () => settings.getValues().permission;
  return {
    PERMISSIONS: {
      ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' },
    },
    check,
    request: async () => {
      if ((await check()) === 'denied') {
        settings.updateValues({ permission: 'granted' });
      }
      return check();
    },
  };
};

// A change in the panel is reported like a return from the phone's settings.
const createAppState = settings => ({
  addEventListener: (type, listener) => {
    const subscription = AppState.addEventListener(type, listener);
    const unsubscribe = settings.subscribe(() =>
      listener(AppState.currentState),
    );
    return {
      remove: () => {
        subscription.remove();
        unsubscribe();
      },
    };
  },
});

const createTimer = settings => ({
  setInterval: (callback, intervalMs) => {
    const startInterval = () =>
      setInterval(callback, intervalMs / settings.getValues().simulatorSpeed);
    const interval = {
      id: startInterval(),
      unsubscribe: settings.subscribe(() => {
        clearInterval(interval.id);
        interval.id = startInterval();
      }),
    };
    return interval;
  },
  clearInterval: interval => {
    clearInterval(interval.id);
    interval.unsubscribe();
  },
});

/** The browser's counterpart of deviceLibraries. It behaves as Android does. */
export const createBrowserLibraries = ({
  settings,
  typedSpeech,
  onOpenSettings,
}) => ({
  voice: createBrowserVoice(settings, typedSpeech),
  tts: createBrowserTts(),
  haptics: { trigger: doNothing },
  permissions: createPermissions(settings),
  timer: createTimer(settings),
  keepAwake: { activateKeepAwake: doNothing, deactivateKeepAwake: doNothing },
  storage: createBrowserStorage(settings),
  appState: createAppState(settings),
  linking: { openSettings: onOpenSettings },
  platform: { OS: 'android' },
});
