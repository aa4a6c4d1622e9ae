import { test } from '@playwright/test';
import { buildPickup } from '../../buildRecords';
import { E2E_NOW, launchApp, openApp, press } from '../app';
import { captureScreen } from './captureScreen';

test('an unknown link, and records that cannot be read', async ({ page }) => {
  await openApp(page, { url: '/nowhere' });
  await captureScreen(page, 'not-found');
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await launchApp(page);
  await captureScreen(page, 'load-failed');
});

test('a screen that throws while rendering', async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      value() {
        throw new Error('Date formatting failed');
      },
    });
  });
  await openApp(page);
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});

test('an invalid record, and a write that fails', async ({ page }) => {
  const createdAt = E2E_NOW.toISOString();
  const pickups = [buildPickup({ createdAt }), buildPickup({ createdAt, status: 'invalid' })];
  await openApp(page, { url: '/pickups', records: { pickups }, now: E2E_NOW });
  await page.getByText('Some saved data couldn’t be read').waitFor();
  await captureScreen(page, 'storage-set-aside');
  await press(page, 'Dismiss');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await press(page, 'Collected: A-4821');
  await page.getByText('Couldn’t save your changes').waitFor();
  // A toast that faded out during the accessibility scan would fail its contrast rule.
  await page.clock.fastForward(10_000);
  await page.getByText('Parcel marked as collected').waitFor({ state: 'hidden' });
  await captureScreen(page, 'storage-write-failed');
});
