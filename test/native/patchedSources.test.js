import fs from 'node:fs';
import { dependencies } from '../../package.json';
import { findCaptures, readSource, resolvePath } from './sourceFiles';

const VOICE = 'node_modules/@react-native-voice/voice';
const TTS = 'node_modules/react-native-tts';
const TIMER = 'node_modules/react-native-background-timer';

const SOURCES = {
  voice: {
    javaScript: readSource(`${VOICE}/dist/index.js`),
    java: readSource(
      `${VOICE}/android/src/main/java/com/wenkesj/voice/VoiceModule.java`,
    ),
    objectiveC: readSource(`${VOICE}/ios/Voice/Voice.m`),
  },
  tts: {
    java: readSource(
      `${TTS}/android/src/main/java/net/no_mad/tts/TextToSpeechModule.java`,
    ),
    objectiveC: readSource(`${TTS}/ios/TextToSpeech/TextToSpeech.m`),
  },
  timer: {
    java: readSource(
      `${TIMER}/android/src/main/java/com/ocetnik/timer/BackgroundTimerModule.java`,
    ),
  },
};

const findJavaExports = source =>
  findCaptures(source, /@ReactMethod\s+public void (\w+)/g);

describe('the voice native module', () => {
  const { javaScript, java, objectiveC } = SOURCES.voice;
  const moduleNames = findCaptures(javaScript, /NativeModules\.(\w+)/g);
  const calledMethods = findCaptures(javaScript, /\bVoice\.(\w+)\(/g);

  test('has the same name in Java as in JavaScript', () => {
    const [, javaName] = java.match(/getName\(\) {\s+return "(\w+)"/);
    expect(moduleNames).toEqual([javaName]);
  });

  test('has the same name in Objective-C as in JavaScript', () => {
    const [, className] = objectiveC.match(/@implementation (\w+)/);
    expect(moduleNames).toEqual([className]);
  });

  test('exports from Java every method that JavaScript calls', () => {
    expect(new Set(findJavaExports(java))).toEqual(
      new Set([...calledMethods, 'addListener', 'removeListeners']),
    );
  });

  test('exports from Objective-C all but the Android-only methods', () => {
    const exported = findCaptures(objectiveC, /RCT_EXPORT_METHOD\((\w+)/g);
    expect(calledMethods.filter(name => !exported.includes(name))).toEqual([
      'downloadOnDeviceModel',
      'getSpeechRecognitionServices',
    ]);
  });

  test('handles in Java every intent extra that JavaScript sends', () => {
    expect(findCaptures(java, /case "(EXTRA_\w+)"/g)).toEqual(
      expect.arrayContaining(javaScript.match(/EXTRA_\w+/g)),
    );
  });

  test('creates only the on-device recognizer on Android', () => {
    expect(findCaptures(java, /SpeechRecognizer\.(create\w+)/g)).toEqual([
      'createOnDeviceSpeechRecognizer',
    ]);
  });

  test('requires on-device recognition on iOS', () => {
    expect(
      findCaptures(objectiveC, /requiresOnDeviceRecognition = (.+);/g),
    ).toEqual(['YES']);
  });
});

test.each(Object.keys(SOURCES))(
  'the %s Java module exports the methods that NativeEventEmitter calls',
  library => {
    expect(findJavaExports(SOURCES[library].java)).toEqual(
      expect.arrayContaining(['addListener', 'removeListeners']),
    );
  },
);

test('the tts iOS module has no BOOL pointer, which React Native cannot pass', () => {
  expect(SOURCES.tts.objectiveC).not.toMatch(/BOOL\s*\*/);
});

test('no dependency calls jcenter(), which Gradle 9 lacks', () => {
  const pathsWithJcenter = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/build.gradle`)
    .filter(gradlePath => fs.existsSync(resolvePath(gradlePath)))
    .filter(gradlePath => readSource(gradlePath).includes('jcenter()'));
  expect(pathsWithJcenter).toEqual([]);
});
