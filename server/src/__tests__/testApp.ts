import { readFileSync } from 'node:fs';
import { buildApp } from '../buildApp';
import { parseSettings } from '../settings';
import { createUnavailableEngine } from '../speech/unavailableEngine';

export const PICKUP = { kind: 'pickup', fields: { code: 'A-4821' } };

export function readFixture(fileName) {
  return readFileSync(new URL(`../../../test/fixtures/${fileName}`, import.meta.url));
}

/** Builds the app around a `recognize` function in place of the OCR, and closes it after the test. */
export async function buildTestApp(
  testContext,
  { env = {}, recognize = async () => PICKUP, clientTimeoutMs } = {},
) {
  const app = await buildApp(
    parseSettings({ LOG_LEVEL: 'silent', ...env }),
    {
      photoRecognizer: { recognize, close: async () => {} },
      speechEngine: createUnavailableEngine('not installed'),
    },
    clientTimeoutMs,
  );
  testContext.after(() => app.close());
  return app;
}

/** Builds a form from `[name, value]` parts; a buffer becomes a file. */
export function buildForm(parts = [['image', readFixture('parcel-notice.jpg')]]) {
  const form = new FormData();
  for (const [name, value] of parts) {
    if (typeof value === 'string') form.append(name, value);
    else form.append(name, new Blob([value], { type: 'image/jpeg' }), 'photo.jpg');
  }
  return form;
}

export function postForm(app, parts, options = {}) {
  return app.inject({ method: 'POST', url: '/recognize', payload: buildForm(parts), ...options });
}
