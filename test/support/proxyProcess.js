import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from './loopbackServer.js';

const SERVER_DIRECTORY = new URL('../../server/', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', SERVER_DIRECTORY), 'utf8'));

// Those of `npm start`. Node is spawned without npm, so that signals reach it.
const NODE_ARGUMENTS = scripts.start.split(' ').slice(1);

async function waitForExit(child) {
  const [[exitCode], stderr] = await Promise.all([once(child, 'close'), text(child.stderr)]);
  return { exitCode, stderr };
}

/**
 * Runs the production proxy as a child process on a free loopback port, with the variables in
 * `environment`. Rejects if it exits before listening. `exit` resolves to `{ exitCode, stderr }`.
 */
export async function startProxyProcess(environment) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env: { HOST: LOOPBACK_HOST, PORT: '0', ...environment },
  });
  const logReader = createInterface({ input: child.stdout });
  const exit = waitForExit(child);

  async function waitForLogEntry() {
    const [line] = await once(logReader, 'line');
    return JSON.parse(line);
  }

  const { port, exitCode, stderr } = await Promise.race([waitForLogEntry(), exit]);
  if (!port) throw new Error(`Proxy exited with code ${exitCode}: ${stderr}`);

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    exit,
    waitForLogEntry,
    sendSigterm: () => child.kill('SIGTERM'),
  };
}
