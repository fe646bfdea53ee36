// Installs crypto.getRandomValues, which uuid calls and Hermes lacks.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Voice from '@react-native-voice/voice';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import HapticFeedback from 'react-native-haptic-feedback';
import Permissions from 'react-native-permissions';
import Tts from 'react-native-tts';

/** The phone's dependencies for createServices. */
export const deviceLibraries = {
  voice: Voice,
  tts: Tts,
  haptics: HapticFeedback,
  permissions: Permissions,
  timer: BackgroundTimer,
  keepAwake: { activateKeepAwake, deactivateKeepAwake },
  storage: AsyncStorage,
  appState: AppState,
  linking: Linking,
  platform: Platform,
};
