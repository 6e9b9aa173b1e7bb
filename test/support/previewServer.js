import express from 'express';
import { execSync } from 'node:child_process';
import { resolve } from 'node:path';

import { LOOPBACK_HOST, startLoopbackServer } from './loopbackServer.js';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

/** Exports the preview in production mode with `exportFlags`, and resolves to its loopback server. */
export async function startPreviewServer(exportFlags = '') {
  const outputDirectory = `dist/${PREVIEW_PORT}`;
  execSync(`npm run export -w dev -- --output-dir ${outputDirectory} ${exportFlags}`, {
    stdio: 'inherit',
  });

  const root = resolve('dev', outputDirectory);
  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  return startLoopbackServer(app, PREVIEW_PORT);
}
