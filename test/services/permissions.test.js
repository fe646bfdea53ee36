import { createPermissionsService } from '../../src/services/permissions';
import { createFakePermissions } from '../fakes/fakePermissions';

const createService = (platformName, status) => {
  const permissions = createFakePermissions(platformName, status);
  const platform = { OS: platformName };
  return {
    permissions,
    service: createPermissionsService({ permissions, platform }),
  };
};

test.each([
  ['android', ['android.permission.RECORD_AUDIO']],
  ['ios', ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']],
])('a request on %s asks for %j', async (platformName, expected) => {
  const { permissions, service } = createService(platformName, 'denied');
  await service.requestMicrophone();
  expect(permissions.request.mock.calls.flat()).toEqual(expected);
});

test('iOS skips the speech prompt after the microphone is refused', async () => {
  const { permissions, service } = createService('ios', 'blocked');
  await service.requestMicrophone();
  expect(permissions.request).toHaveBeenCalledTimes(1);
});

test('iOS reports blocked when only speech recognition is blocked', async () => {
  const { permissions, service } = createService('ios', 'blocked');
  permissions.check.mockResolvedValueOnce('granted');
  expect((await service.checkMicrophone()).data).toBe('blocked');
});
