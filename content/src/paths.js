import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const CONTENT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const JAVA_DIRECTORY = path.join(CONTENT_DIRECTORY, 'java');
export const CACHE_DIRECTORY = path.join(CONTENT_DIRECTORY, '.cache');
export const SERVER_DIRECTORY = path.join(CONTENT_DIRECTORY, '../server/src');
export const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, '../app/src/assets/content');
