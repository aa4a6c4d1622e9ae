import { expect, test } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { buildBackup } from '../buildBackup';
import { buildPickup, buildPlace } from '../buildRecords';
import { launchApp, openApp, press } from './app';
import { pickBackupFile } from './pickBackupFile';

const PHOTO_URI = 'photos/notice.jpg';
const PHOTO_BYTES = readFileSync(require.resolve('../fixtures/parcel-notice.jpg'));
const BACKUP = buildBackup({
  records: { pickups: [buildPickup({ photoUri: PHOTO_URI })], places: [buildPlace()] },
  photos: { [PHOTO_URI]: PHOTO_BYTES },
});

async function importAndRestart(page) {
  await openApp(page, { url: '/backup' });
  await pickBackupFile(page, BACKUP);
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

  await pickBackupFile(page, await exportFile(page));

  await expect(page.getByRole('heading', { name: 'Nothing new to add' })).toBeVisible();
});

test('a truncated backup is refused and changes nothing', async ({ page }) => {
  await openApp(page, { url: '/backup' });

  await pickBackupFile(page, BACKUP.subarray(0, BACKUP.length - 100));

  await expect(page.getByRole('heading', { name: 'This backup is damaged' })).toBeVisible();
  await launchApp(page, '/backup');
  await expect(page.getByRole('heading', { name: 'Nothing to back up yet' })).toBeVisible();
});
