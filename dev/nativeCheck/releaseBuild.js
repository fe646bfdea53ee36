import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/native';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (command, args) =>
  execFileSync(command, args, { encoding: 'utf8' });

const runReactNative = args =>
  runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);

/** Lists a bundle's modules, relative to the project and with forward slashes. */
const readModulePaths = sourceMapPath =>
  JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );

/** Bundles and compiles index.js with the flags that Gradle and Xcode use. */
export const buildRelease = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );

  return {
    modulePaths: readModulePaths(sourceMapPath),
    bytecodeBytes: fs.statSync(bytecodePath).size,
  };
};

/** Returns the autolinking configuration, keyed by package name. */
export const readAutolinking = () =>
  JSON.parse(runReactNative(['config'])).dependencies;
