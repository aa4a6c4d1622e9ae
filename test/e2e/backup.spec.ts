import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { buildBackup } from '../buildBackup';
import { buildPickup, buildPlace } from '../buildRecords';
import { getFixturePath, launchApp, openApp, press } from './app';

const PHOTO_URI = 'photos/notice.jpg';
const PHOTO_BYTES = readFileSync(getFixturePath('parcel-notice.jpg'));
const BACKUP = buildBackup({
  records: { pickups: [buildPickup({ photoUri: PHOTO_URI })], places: [buildPlace()] },
  photos: { [PHOTO_URI]: PHOTO_BYTES },
});

async function pickFile(page, bytes) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Import backup');
  await (
    await chooser
  ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

async function importAndRestart(page) {
  await openApp(page, { url: '/backup' });
  await pickFile(page, BACKUP);
  await press(page, 'Add to this phone');
  await expect(page.getByRole('heading', { name: 'Backup imported' })).toBeVisible();
  await launchApp(page, '/backup');
}

async function exportFile(page) {
  const download = page.waitForEvent('download');
  await press(page, 'Export backup');
  return readFileSync(await (await download).path());
}

test('an imported backup survives a restart and exports the same records and photo', async ({ page }) => {
  await importAndRestart(page);

  const entries = unzipSync(await exportFile(page));

  const parseCollections = (files) => JSON.parse(Buffer.from(files['snapdue.json']).toString()).collections;
  expect(parseCollections(entries)).toEqual(parseCollections(unzipSync(BACKUP)));
  expect(PHOTO_BYTES.equals(entries[PHOTO_URI])).toBe(true);
});

test("importing the phone's own export adds nothing", async ({ page }) => {
  await importAndRestart(page);

  await pickFile(page, await exportFile(page));

  await expect(page.getByRole('heading', { name: 'Nothing new to add' })).toBeVisible();
});

test('a truncated backup is refused and changes nothing', async ({ page }) => {
  await openApp(page, { url: '/backup' });

  await pickFile(page, BACKUP.subarray(0, BACKUP.length - 100));

  await expect(page.getByRole('heading', { name: 'This backup is damaged' })).toBeVisible();
  await launchApp(page, '/backup');
  await expect(page.getByRole('heading', { name: 'Nothing to back up yet' })).toBeVisible();
});

test('the import preview has no serious accessibility violation', async ({ page }) => {
  await openApp(page, { url: '/backup' });
  await pickFile(page, BACKUP);
  await expect(page.getByRole('heading', { name: 'Ready to import' })).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
});
