const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  projects: baseConfig.projects.filter(({ name }) => name === 'build'),
  outputDir: `../../${baseConfig.outputDir}`,
  use: {
    ...baseConfig.use,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    reducedMotion: 'no-preference',
  },
};
