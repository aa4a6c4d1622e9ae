// Checks the production bundles that `expo export --source-maps` wrote to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_HERMES_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|test|server|bench)\/|__tests__/;
// expo-router itself imports Material Symbols on Android, for native tabs that this app does not use.
const EXPECTED_FONT = /PlusJakartaSans_[5-8]00[A-Za-z]+\.ttf|Ionicons|MaterialSymbols/;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson(`dist/${bundle}.map`);
  const byteCount = statSync(`dist/${bundle}`).size;
  const unexpectedFonts = sources.filter((source) => source.endsWith('.ttf') && !EXPECTED_FONT.test(source));
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);

  assert.ok(sources.includes('/src/Root.tsx'), `The ${platform} source map must list /src/Root.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `The ${platform} bundle holds development code`,
  );
  assert.deepEqual(unexpectedFonts, [], `The ${platform} bundle holds unused fonts`);
  if (bundle.endsWith('.hbc')) {
    assert.ok(byteCount < MAX_HERMES_BUNDLE_BYTES, `The ${platform} bundle has ${byteCount} bytes`);
  }
}
