import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { ContentError } from '../ContentError.js';
import { describeToolError, getJavaArguments } from '../javaRunner.js';

const MAIN_CLASS = 'refill.verifier.VerifierMain';
const JVM_OPTIONS = [
  '-Xms256m',
  // Large enough that StepCounter's call depth limit is reached before the real one.
  '-Xss16m',
  // The JVM logs its warnings to stdout, where they would corrupt a response.
  '-Xlog:disable',
];
const REQUEST_TIMEOUT_MS = 300_000;

async function startWorker() {
  const child = spawn('java', await getJavaArguments(MAIN_CLASS, JVM_OPTIONS));
  const responseLines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  // EPIPE means that the JVM has exited, which `exitStatus` reports.
  child.stdin.on('error', () => {});
  const exitStatus = new Promise((resolve) => {
    child.on('error', resolve);
    child.on('close', (code, signal) => resolve({ code, signal, stderr, killed: child.killed }));
  });

  async function sendRequest(request) {
    const timer = setTimeout(() => child.kill('SIGKILL'), REQUEST_TIMEOUT_MS);
    child.stdin.write(`${JSON.stringify(request)}\n`);
    const { value, done } = await responseLines.next();
    clearTimeout(timer);
    if (done)
      throw new ContentError(describeToolError('java', await exitStatus, REQUEST_TIMEOUT_MS));
    return JSON.parse(value);
  }

  function close() {
    child.stdin.end();
    return exitStatus;
  }

  return { sendRequest, close };
}

/**
 * Returns a pool of JVMs that run VerifierMain. It starts one JVM per concurrent request and reuses
 * them, because javac is many times faster once warm. Call `close` after the last response.
 */
export function createWorkerPool() {
  const idleWorkers = [];

  async function sendRequest(request) {
    const worker = idleWorkers.pop() ?? (await startWorker());
    const response = await worker.sendRequest(request);
    idleWorkers.push(worker);
    return response;
  }

  async function close() {
    await Promise.all(idleWorkers.splice(0).map((worker) => worker.close()));
  }

  return { sendRequest, close };
}
