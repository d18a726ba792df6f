/** Fails unless the export in the given directory has an iOS and an Android bundle, free of dev/. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DEV_SOURCE = /^\/?(dev|e2e)\/|@tuckleaf\/dev|\/react-native-web\/|\/__tests__\//;

for (const platform of ['ios', 'android']) {
  const directory = join(process.argv[2], '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);

  assert.ok(sources.includes('/mobile/App.js'), `The ${platform} source map lacks /mobile/App.js.`);
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE.test(source)),
    [],
    `The ${platform} bundle holds development code.`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
