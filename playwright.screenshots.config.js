import baseConfig from './playwright.config.js';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

export default {
  ...baseConfig,
  testDir: 'test/screenshots',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'phone-light', use: { viewport: PHONE, colorScheme: 'light' } },
    { name: 'phone-dark', use: { viewport: PHONE, colorScheme: 'dark' } },
    { name: 'small-light', use: { viewport: SMALL_PHONE, colorScheme: 'light' } },
    { name: 'small-dark', use: { viewport: SMALL_PHONE, colorScheme: 'dark' } },
    { name: 'tablet', grep: /@tablet/, use: { viewport: TABLET, colorScheme: 'light' } },
  ],
};
