import { test, type Page } from '@playwright/test';
import path from 'node:path';
import { seedStorage } from '../../dev/seedStorage';
import { RETURNING_USER_SETTINGS } from '../buildRecords';
import { createFakeStorage } from '../fakes/createFakeStorage';

/** Wednesday 10 March 2027, 10:00 in London. */
export const E2E_NOW = new Date('2027-03-10T10:00:00Z');

function getFixturePath(name) {
  return path.join(__dirname, '..', 'fixtures', name);
}

async function storeRecords(page: Page, seed) {
  const storage = createFakeStorage();
  await seedStorage(storage, seed);
  // The script runs on each load. A reload must find what the app stored since, not the seed.
  await page.addInitScript(
    (items) => {
      if (localStorage.length === 0) items.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...storage.items],
  );
}

/** Loads `url` as a cold start, on what is already stored. `devSettings` selects fakes: see dev/devSettings.ts. */
export async function launchApp(page: Page, url = '/', devSettings = {}) {
  const query = new URLSearchParams({ backendPort: test.info().config.metadata.backendPort, ...devSettings });
  await page.goto(`${url}${url.includes('?') ? '&' : '?'}${query}`);
  await page.getByRole('heading').first().waitFor();
}

/** Stores `records` by collection name, sets the clock to `now` if given (it keeps running), and launches. */
export async function openApp(
  page: Page,
  { url = '/', records = {}, settings = {}, now = undefined, devSettings = {} } = {},
) {
  if (now) await page.clock.install({ time: now });
  await storeRecords(page, { ...records, settings: { ...RETURNING_USER_SETTINGS, ...settings } });
  await launchApp(page, url, devSettings);
}

export async function press(page: Page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Picks a file of test/fixtures through the capture sheet. */
export async function pickPhoto(page: Page, fixtureName) {
  await press(page, 'Capture', 'tab');
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Photo Library/);
  await (await chooser).setFiles(getFixturePath(fixtureName));
}
