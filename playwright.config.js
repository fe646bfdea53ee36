const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const DEV_SERVER = {
  command: 'npm run dev',
  env: { PORT: '4173' },
  url: 'http://127.0.0.1:4173',
};

const BUILD_SERVER = {
  command:
    'npx vite build --logLevel error && npx vite preview --port 4174 --strictPort',
  url: 'http://127.0.0.1:4174',
  timeout: 180000,
};

const findChromium = () => {
  try {
    const command =
      'command -v chromium || command -v chromium-browser || command -v google-chrome';
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
};

module.exports = defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 15000 },
  use: {
    viewport: { width: 360, height: 640 },
    // The sweep and the pulse are costly to draw without a GPU.
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Without a GPU, Chromium emulates one, which is slower than using none.
      args: ['--disable-gpu'],
    },
  },
  // The production build loads in under half the time. The journey through all
  // modes uses the dev server, where React also reports its warnings.
  projects: [
    {
      name: 'dev',
      testMatch: 'allModes.spec.js',
      use: { baseURL: DEV_SERVER.url },
    },
    {
      name: 'build',
      testIgnore: 'allModes.spec.js',
      use: { baseURL: BUILD_SERVER.url },
    },
  ],
  webServer: [DEV_SERVER, BUILD_SERVER].map(server => ({
    ...server,
    cwd: __dirname,
  })),
});
