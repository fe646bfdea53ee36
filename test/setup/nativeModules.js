import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The Jest preset reports version 1000.0.0, for which the drawer falls back to
// the deprecated InteractionManager. A phone reports the installed version.
Object.assign(Platform.constants.reactNativeVersion, ReactNativeVersion);
