import { startPreviewServer } from './support/previewServer.js';

await startPreviewServer();
