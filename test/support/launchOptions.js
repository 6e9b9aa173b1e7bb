import { findChromium } from './findChromium.js';

// Each new window would spend 1.5 s of CPU time loading the address bar's popups.
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

// --disable-features replaces Playwright's own list, so this repeats the entries that apply here:
// those for navigation, and those that stop Chromium's requests to other hosts.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    // Selects Chromium's software compositor, because a CI machine has no GPU.
    '--disable-gpu',
    `--disable-features=${[...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`,
  ],
};
