import { buildRelease, readAutolinking } from './releaseBuild';
import { findNativeLibraries, findViolations } from './releaseRules';

const BYTES_PER_MB = 1_000_000;

const formatSummary = ({ bytecodeBytes, modulePaths }) =>
  [
    `${(bytecodeBytes / BYTES_PER_MB).toFixed(2)} MB of bytecode`,
    `${modulePaths.length} modules`,
    `${findNativeLibraries(modulePaths).length} native libraries`,
  ].join(', ');

const autolinking = readAutolinking();

for (const platform of ['android', 'ios']) {
  const release = buildRelease(platform);
  console.log(`${platform}: ${formatSummary(release)}`);
  for (const message of findViolations({ ...release, platform, autolinking })) {
    console.error(`${platform}: error: ${message}`);
    process.exitCode = 1;
  }
}
