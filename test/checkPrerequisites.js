import which from 'which';

import { findChromium } from './support/findChromium.js';

if (!which.sync('javac', { nothrow: true })) {
  console.error('The tests need JDK 17 or newer, but "javac" is not on PATH.');
  process.exitCode = 1;
}

if (!findChromium()) {
  const configuredPath = process.env.CHROMIUM_PATH;
  console.error(
    configuredPath
      ? `The tests need Chromium, but CHROMIUM_PATH "${configuredPath}" is not an executable.`
      : 'The tests need Chromium. Put "chromium" on PATH, or set CHROMIUM_PATH.',
  );
  process.exitCode = 1;
}
