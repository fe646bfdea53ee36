/**
 * react-native-permissions. check() resolves `status`; request() of a 'denied'
 * permission changes it to `requestOutcome`.
 */
export const createFakePermissions = (platformName, status = 'granted') => {
  const permissions = {
    status,
    requestOutcome: 'granted',
    PERMISSIONS: {
      ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' },
      IOS: {
        MICROPHONE: 'ios.permission.MICROPHONE',
        SPEECH_RECOGNITION: 'ios.permission.SPEECH_RECOGNITION',
      },
    },
    // On Android, only a request can report 'blocked'.
    check: jest.fn(async () =>
      platformName === 'android' && permissions.status === 'blocked'
        ? 'denied'
        : permissions.status,
    ),
    request: jest.fn(async () => {
      if (permissions.status === 'denied') {
        permissions.status = permissions.requestOutcome;
      }
      return permissions.status;
    }),
  };
  return permissions;
};
