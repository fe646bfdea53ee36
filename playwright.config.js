const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PORT = '4173';
const baseURL = `http://127.0.0.1:${PORT}`;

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
    baseURL,
    viewport: { width: 360, height: 640 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Without a GPU, Chromium emulates one, which is slower than using none.
      args: ['--disable-gpu'],
    },
  },
  webServer: {
    command: 'npm run dev',
    env: { PORT },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
