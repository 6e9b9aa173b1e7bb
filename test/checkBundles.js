import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

// Checks the source maps of `npm run build`: no release bundle contains dev or test code.
const OUTPUT_DIRECTORY = 'app/dist';

function readOutputFile(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

const { fileMetadata } = readOutputFile('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readOutputFile(`${fileMetadata[platform].bundle}.map`);
  const devSources = sources.filter((source) =>
    /^\/(dev|test)\/|\/app\/src\/.*__tests__/.test(source),
  );

  assert.ok(sources.includes('/app/index.js'), `The ${platform} source map lacks /app/index.js`);
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/.`);
}
