import fs from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { Palette } from '../../src/theme/Palette';
import { Fonts } from '../../src/theme/TypeScale';
import { findCaptures, readSource, resolvePath } from './sourceFiles';

const ASSET_CATALOG = 'ios/Niner/Images.xcassets';
const PNG_WIDTH_OFFSET = 16;

const appDelegate = readSource('ios/Niner/AppDelegate.swift');
const infoPlist = readSource('ios/Niner/Info.plist');
const xcodeProject = readSource('ios/Niner.xcodeproj/project.pbxproj');

const readAsset = name =>
  JSON.parse(readSource(`${ASSET_CATALOG}/${name}/Contents.json`));

const readIconWidth = fileName =>
  fs
    .readFileSync(
      resolvePath(`${ASSET_CATALOG}/AppIcon.appiconset/${fileName}`),
    )
    .readUInt32BE(PNG_WIDTH_OFFSET);

describe('the iOS project', () => {
  test('starts the component that JavaScript registers', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  });

  test('loads dev/phone.js in debug builds', () => {
    const [, mainModule] = appDelegate.match(/forBundleRoot: "(.+)"/);
    expect(resolvePath(`${mainModule}.js`)).toBe(
      require.resolve('../../dev/phone'),
    );
  });

  test('has the version of package.json in both configurations', () => {
    expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('writes a source map, which keeps debug data out of the bytecode', () => {
    expect(xcodeProject).toContain('SOURCEMAP_FILE = ');
  });

  test('references exactly the files in src/assets/fonts', () => {
    const fileNames = findCaptures(xcodeProject, /path = "(.+\.(?:ttf|txt))"/g);
    expect(new Set(fileNames)).toEqual(
      new Set(
        fs
          .readdirSync(resolvePath('src/assets/fonts'))
          .filter(name => name !== '.DS_Store'),
      ),
    );
  });

  test('registers the fonts of the theme', () => {
    expect(new Set(findCaptures(infoPlist, /<string>(.+)\.ttf</g))).toEqual(
      new Set(Object.values(Fonts)),
    );
  });

  test('launches on the page color', () => {
    const [{ color }] = readAsset('PageBackground.colorset').colors;
    const { red, green, blue } = color.components;
    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
      Palette.surface.page,
    );
  });

  test('has an icon of the declared size in every slot', () => {
    const { images } = readAsset('AppIcon.appiconset');
    expect(images.map(image => readIconWidth(image.filename))).toEqual(
      images.map(image => parseFloat(image.size) * parseFloat(image.scale)),
    );
  });

  describe.each(['Microphone', 'SpeechRecognition'])(
    'the %s permission',
    name => {
      test('has a handler in the Podfile', () => {
        const [setupCall] =
          readSource('ios/Podfile').match(/^setup_permissions.+/m);
        expect(setupCall).toContain(`'${name}'`);
      });

      test('has a usage description', () => {
        expect(infoPlist).toContain(`<key>NS${name}UsageDescription</key>`);
      });
    },
  );

  test('declares no collected data', () => {
    expect(readSource('ios/Niner/PrivacyInfo.xcprivacy')).toMatch(
      /NSPrivacyCollectedDataTypes<\/key>\s+<array\/>/,
    );
  });
});
