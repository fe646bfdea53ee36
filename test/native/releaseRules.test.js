import { findViolations } from '../../dev/nativeCheck/releaseRules';

const VOICE = '@react-native-voice/voice';

const VALID_RELEASE = {
  platform: 'android',
  bytecodeBytes: 4_600_000,
  modulePaths: [
    'index.js',
    'node_modules/react/index.js',
    'node_modules/react-native/index.js',
    `node_modules/${VOICE}/dist/index.js`,
  ],
  autolinking: { [VOICE]: { platforms: { android: {}, ios: null } } },
};

describe('findViolations', () => {
  test('accepts a valid release at the size limit', () => {
    expect(findViolations(VALID_RELEASE)).toEqual([]);
  });

  test.each([
    [
      'Bytecode is 4600001 bytes; the limit is 4600000',
      { bytecodeBytes: 4_600_001 },
    ],
    [
      'dev/localStore.js is in the release bundle',
      { modulePaths: ['dev/localStore.js'] },
    ],
    [
      'test/fakes/fakeStorage.js is in the release bundle',
      { modulePaths: ['test/fakes/fakeStorage.js'] },
    ],
    [`${VOICE} is not autolinked`, { autolinking: {} }],
    [`${VOICE} is not autolinked`, { platform: 'ios' }],
  ])('reports "%s" given %j', (expectedMessage, changes) => {
    expect(findViolations({ ...VALID_RELEASE, ...changes })).toEqual([
      expectedMessage,
    ]);
  });
});
