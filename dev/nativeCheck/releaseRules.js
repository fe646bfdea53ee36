import fs from 'node:fs';

const MAX_BYTECODE_BYTES = 4_600_000;

const DEVELOPMENT_MODULE = /^(dev|test)\//;

// Matches the directory of the innermost package and captures the package name.
const PACKAGE_DIRECTORY = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const hasPodspec = directory =>
  fs.readdirSync(directory).some(fileName => fileName.endsWith('.podspec'));

/** Names the bundled packages that have native code, direct or transitive. */
export const findNativeLibraries = modulePaths => {
  const packageNamesByDirectory = new Map(
    modulePaths
      .map(modulePath => PACKAGE_DIRECTORY.exec(modulePath))
      .filter(Boolean)
      .map(([directory, name]) => [directory, name]),
  );
  return [...packageNamesByDirectory]
    .filter(
      ([directory, name]) => name !== 'react-native' && hasPodspec(directory),
    )
    .map(([, name]) => name);
};

/** Returns one message for each rule that a release build violates. */
export const findViolations = ({
  platform,
  bytecodeBytes,
  modulePaths,
  autolinking,
}) => [
  ...(bytecodeBytes > MAX_BYTECODE_BYTES
    ? [`Bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`]
    : []),
  ...modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE.test(modulePath))
    .map(modulePath => `${modulePath} is in the release bundle`),
  ...findNativeLibraries(modulePaths)
    .filter(name => !autolinking[name]?.platforms[platform])
    .map(name => `${name} is not autolinked`),
];
