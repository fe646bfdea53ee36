import fs from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { Palette } from '../../src/theme/Palette';
import { Fonts } from '../../src/theme/TypeScale';
import { findCaptures, readSource, resolvePath } from './sourceFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/niner/trainer`;

const buildScript = readSource('android/app/build.gradle');
const manifest = readSource(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

describe('the Android project', () => {
  test('starts the component that JavaScript registers', () => {
    expect(readSource(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  test('loads dev/phone.js in debug builds', () => {
    const source = readSource(`${KOTLIN_DIRECTORY}/MainApplication.kt`);
    const [, mainModule] = source.match(/jsMainModulePath = "(.+)"/);
    expect(resolvePath(`${mainModule}.js`)).toBe(
      require.resolve('../../dev/phone'),
    );
  });

  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test.each(Object.values(Fonts))('packages the font %s', family => {
    const [, assetDirectory] = buildScript.match(
      /assets\.srcDirs \+= \["(.+)"]/,
    );
    const fontDirectory = resolvePath(`android/app/${assetDirectory}/fonts`);
    expect(fs.readdirSync(fontDirectory)).toContain(`${family}.ttf`);
  });

  test('launches on the page color', () => {
    expect(readSource(`${MAIN_DIRECTORY}/res/values/colors.xml`)).toContain(
      `"page_background">${Palette.surface.page}<`,
    );
  });

  test('queries the recognition and speech synthesis services', () => {
    const [queries] = manifest.match(/<queries>.*<\/queries>/s);
    expect(findCaptures(queries, /android:name="(.+)"/g)).toEqual([
      'android.speech.RecognitionService',
      'android.intent.action.TTS_SERVICE',
    ]);
  });

  test('disables cloud backup', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('removes the INTERNET permission from release builds', () => {
    expect(readSource('android/app/src/release/AndroidManifest.xml')).toMatch(
      /permission\.INTERNET"\s+tools:node="remove"/,
    );
  });

  test('never signs a release with the debug key', () => {
    expect(findCaptures(buildScript, /signingConfigs\.(\w+)/g)).toEqual([
      'release',
    ]);
  });
});
