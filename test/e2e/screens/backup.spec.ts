import { test } from '@playwright/test';
import { buildBackup } from '../../buildBackup';
import { buildCountdown, buildCountdownType, buildPickup, buildPlace } from '../../buildRecords';
import { buildReminder } from '../../buildReminder';
import { launchApp, openApp, press } from '../app';
import { pickBackupFile } from '../pickBackupFile';
import { captureScreen } from './captureScreen';

const PHOTO_URI = 'photos/door.jpg';
const BACKUP = buildBackup({
  records: {
    reminders: [buildReminder({ done: true })],
    countdowns: Array.from({ length: 7 }, () => buildCountdown({ state: 'paused', pausedRemainingSec: 20 })),
    countdownTypes: [buildCountdownType()],
    pickups: [buildPickup()],
    places: [buildPlace({ photoUri: PHOTO_URI })],
  },
  photos: { [PHOTO_URI]: new Uint8Array(100) },
});

test('Backup, from an empty phone to a finished import', async ({ page }) => {
  await openApp(page, { url: '/backup' });
  await captureScreen(page, 'backup-empty');
  await pickBackupFile(page, BACKUP.subarray(0, 300));
  await captureScreen(page, 'backup-damaged');
  await pickBackupFile(page, BACKUP, 'Choose a file');
  await captureScreen(page, 'backup-preview');
  await press(page, 'Add to this phone');
  await captureScreen(page, 'backup-imported');
  await launchApp(page, '/backup');
  await captureScreen(page, 'backup-overview');
});

test('Backup in Chinese', async ({ page }) => {
  await openApp(page, { url: '/backup', settings: { language: 'zh-Hans' } });
  await pickBackupFile(page, BACKUP, '导入备份');
  await captureScreen(page, 'backup-preview-zh');
});
