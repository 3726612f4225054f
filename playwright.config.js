const {defineConfig} = require('@playwright/test');
const which = require('which');

const port = process.env.PORT ?? '3100';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*-test.js',
  forbidOnly: true,
  // Each page's own worker pool uses several cores.
  workers: '50%',
  timeout: 180000,
  expect: {timeout: 30000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    isMobile: true,
    hasTouch: true,
    actionTimeout: 60000,
    launchOptions: {executablePath: which.sync('chromium')},
  },
  webServer: {
    command: 'npm run dev',
    env: {PORT: port},
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 300000,
  },
});
