import path from 'node:path';

import { readThroughCache } from '../readThroughCache.js';
import { createDirectory } from './fixtures.js';

it('returns the cached value on a second read', async () => {
  const filePath = path.join(await createDirectory({}), 'cache', 'key.json');
  await readThroughCache(filePath, () => ({ programCount: 1 }));

  expect(await readThroughCache(filePath, () => ({ programCount: 2 }))).toEqual({
    programCount: 1,
  });
});
