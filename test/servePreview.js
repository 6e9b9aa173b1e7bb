import { availableParallelism } from 'node:os';

import { startPreviewServer } from './support/previewServer.js';

// Minifying doubles the time of an export, and by default Metro leaves one core idle.
await startPreviewServer(`--no-minify --max-workers ${availableParallelism()}`);
