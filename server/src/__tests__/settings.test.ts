import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { parseSettings } from '../settings';

it('defaults to loopback, with no other origin and no trusted proxy', () => {
  const { HOST, PORT, ALLOWED_ORIGINS, TRUSTED_PROXIES } = parseSettings({});

  assert.deepEqual([HOST, PORT, ALLOWED_ORIGINS, TRUSTED_PROXIES], ['127.0.0.1', 8787, [], []]);
});

it('treats an empty variable as unset', () => {
  assert.deepEqual(parseSettings({ HOST: '', PORT: '', VOSK_URL: '' }), parseSettings({}));
});

it('splits a list at commas and ignores the spaces', () => {
  const settings = parseSettings({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  assert.deepEqual(settings.TRUSTED_PROXIES, ['10.0.0.0/8', '::1']);
});

for (const [name, value] of [
  ['HOST', 'http://localhost'],
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['ALLOWED_ORIGINS', '*'],
  ['ALLOWED_ORIGINS', 'https://example.com/'],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['OCR_PROCESS_COUNT', '1.5'],
  ['VOSK_URL', 'http://localhost:2700'],
  ['LOG_LEVEL', 'trace'],
]) {
  it(`refuses ${name}=${value} and names both`, () => {
    assert.throws(
      () => parseSettings({ [name]: value }),
      ({ message }) => message.includes(`${name}=${value}: `),
    );
  });
}

it('lists every setting in .env.example', () => {
  const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');

  const names = Object.keys(parseSettings({ VOSK_URL: 'ws://localhost:2700' }));

  assert.deepEqual(
    names.filter((name) => !example.includes(`${name}=`)),
    [],
  );
});
