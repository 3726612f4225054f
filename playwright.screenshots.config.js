const {defineConfig} = require('@playwright/test');

const baseConfig = require('./playwright.config');

const SMALL_PHONE = {width: 360, height: 640};

const DEVICES = {
  small: {viewport: SMALL_PHONE},
  'large-text': {viewport: SMALL_PHONE, fontScale: 1.3},
  phone: {viewport: {width: 390, height: 844}},
  tablet: {viewport: {width: 820, height: 1180}},
  landscape: {viewport: {width: 1180, height: 820}},
};

module.exports = defineConfig({
  ...baseConfig,
  testDir: 'e2e/states',
  projects: Object.entries(DEVICES).map(([name, device]) => ({
    name,
    use: {...device, screenshotDirectory: `build/screenshots/${name}`},
  })),
});
