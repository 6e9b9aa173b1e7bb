import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ContentError } from './ContentError.js';
import { hashFiles } from './fileHashes.js';
import { listFiles } from './listFiles.js';
import { CACHE_DIRECTORY, JAVA_DIRECTORY } from './paths.js';

const JAVA_FILE_PATTERN = /\.java$/;
// In these short-lived JVMs, the optimizing JIT compiler costs more CPU time than it saves.
const JIT_OPTION = '-XX:TieredStopAtLevel=1';
const JAVAC_OPTIONS = [
  `-J${JIT_OPTION}`,
  '--release',
  '17',
  '-encoding',
  'UTF-8',
  '-g',
  '-proc:none',
];
const JVM_OPTIONS = [
  JIT_OPTION,
  '-Xmx512m',
  '-XX:+UseSerialGC',
  '-Dfile.encoding=UTF-8',
  '-Dstdout.encoding=UTF-8',
];
const DEFAULT_TIMEOUT_MS = 600_000;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

const execFileAsync = promisify(execFile);

/** Returns the message for the `error` that ended the JDK `tool`, whose limit was `timeoutMs`. */
export function describeToolError(tool, error, timeoutMs) {
  if (error.code === 'ENOENT') {
    return `"${tool}" is not on PATH. The content build needs a JDK, version 17 or later.`;
  }
  if (error.killed) return `${tool} exceeded its timeout of ${timeoutMs} ms`;
  return `${tool} exited with ${error.signal ?? error.code}:\n${error.stderr}`;
}

async function runJdkTool(tool, args, { input = '', timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const execution = execFileAsync(tool, args, { timeout: timeoutMs, maxBuffer: MAX_OUTPUT_BYTES });
  // EPIPE means that the tool exited before reading `input`, which its exit code reports.
  execution.child.stdin.on('error', () => {}).end(input);
  try {
    return (await execution).stdout;
  } catch (error) {
    throw new ContentError(describeToolError(tool, error, timeoutMs), { cause: error });
  }
}

async function compileIntoCache() {
  const classesDirectory = path.join(CACHE_DIRECTORY, 'classes');
  const classPath = path.join(classesDirectory, await hashFiles(JAVA_DIRECTORY, JAVA_FILE_PATTERN));
  if (existsSync(classPath)) return classPath;

  await mkdir(classesDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(`${classPath}-`);
  try {
    const sourcePaths = (await listFiles(JAVA_DIRECTORY, JAVA_FILE_PATTERN)).map((relativePath) =>
      path.join(JAVA_DIRECTORY, relativePath),
    );
    await runJdkTool('javac', [...JAVAC_OPTIONS, '-d', temporaryDirectory, ...sourcePaths]);
    await rename(temporaryDirectory, classPath);
  } catch (error) {
    // The rename fails when a concurrent build has already published the same classes.
    if (!existsSync(classPath)) throw error;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
  return classPath;
}

let classPathPromise;

/** Compiles content/java/ into the cache, once per source hash, and returns the class path. */
export function compileJavaSources() {
  classPathPromise ??= compileIntoCache();
  return classPathPromise;
}

/** Returns the arguments with which `java` runs `mainClass` of content/java/ with `jvmOptions`. */
export async function getJavaArguments(mainClass, jvmOptions) {
  return [...JVM_OPTIONS, ...jvmOptions, '-cp', await compileJavaSources(), mainClass];
}

/**
 * Runs `mainClass` of content/java/ with `args` and `jvmOptions`, writes `input` to its stdin and
 * returns its stdout. Throws a ContentError if the JDK is missing, the exit code is not 0, or
 * `timeoutMs` elapses.
 */
export async function runJavaMain(
  mainClass,
  { args = [], jvmOptions = [], input, timeoutMs } = {},
) {
  const javaArgs = [...(await getJavaArguments(mainClass, jvmOptions)), ...args];
  return runJdkTool('java', javaArgs, { input, timeoutMs });
}

/** Returns the output of `java --version`. */
export function getJavaVersion() {
  return runJdkTool('java', ['--version']);
}
