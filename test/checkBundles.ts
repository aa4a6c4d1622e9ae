// Checks the production bundles that `expo export --source-maps` wrote to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_HERMES_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|test|server|bench)\/|__tests__/;
// Four weights of the text font, and Ionicons.
const EXPECTED_FONT_COUNT = 5;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson(`dist/${bundle}.map`);
  const byteCount = statSync(`dist/${bundle}`).size;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, ${fontCount} fonts`);

  assert.ok(sources.includes('/src/Root.tsx'), `The ${platform} source map must list /src/Root.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `The ${platform} bundle holds development code`,
  );
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `The ${platform} export has ${fontCount} fonts`);
  if (bundle.endsWith('.hbc')) {
    assert.ok(byteCount < MAX_HERMES_BUNDLE_BYTES, `The ${platform} bundle has ${byteCount} bytes`);
  }
}
