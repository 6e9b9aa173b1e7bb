import { spawnSync } from 'node:child_process';

import { CONTENT_DIRECTORY } from '../paths.js';
import { createDirectory } from './fixtures.js';

function runScript(args, env = process.env) {
  return spawnSync(process.execPath, args, { cwd: CONTENT_DIRECTORY, env, encoding: 'utf8' });
}

it.each(['build.js', 'check.js'])('%s reports a missing JDK in one line', async (script) => {
  const { status, stderr } = runScript([script], { PATH: await createDirectory({}) });

  expect(status).toBe(1);
  expect(stderr).toMatch(/^"javac?" is not on PATH\. The content build needs a JDK.*\n$/);
});

it('build.js rejects an unknown problem id', () => {
  const { status, stderr } = runScript(['build.js', 'four-sum']);

  expect(status).toBe(1);
  expect(stderr).toContain('Unknown problem id "four-sum"');
});
