import { captureResult } from './result';

const getRequiredPermissions = ({ ANDROID, IOS }, platformName) =>
  platformName === 'ios'
    ? [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION]
    : [ANDROID.RECORD_AUDIO];

/**
 * The check and the request resolve 'granted', or the library's status for the
 * first missing permission: 'denied' (can be requested), 'blocked' or
 * 'unavailable'.
 */
export const createPermissionsService = ({
  permissions,
  linking,
  platform,
}) => {
  const getCombinedStatus = getStatus =>
    captureResult(async () => {
      const names = getRequiredPermissions(
        permissions.PERMISSIONS,
        platform.OS,
      );
      for (const name of names) {
        const status = await getStatus(name);
        if (status !== 'granted') {
          return status;
        }
      }
      return 'granted';
    }, 'permissions_unavailable');

  return {
    checkMicrophone: () => getCombinedStatus(permissions.check),
    requestMicrophone: () => getCombinedStatus(permissions.request),
    openSettings: () =>
      captureResult(() => linking.openSettings(), 'settings_unavailable'),
  };
};
