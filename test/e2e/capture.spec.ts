import { expect, test } from '@playwright/test';
import { launchApp, openApp, pickPhoto, press } from './app';

test('acceptance 1: a fresh install shows the empty state with its three create buttons', async ({
  page,
}) => {
  await launchApp(page);

  await expect(page.getByText('Nothing yet')).toBeVisible();
  for (const name of ['Photo', 'Voice', 'Manual']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
});

test('acceptance 4: offline, Camera says "Needs internet" and Manual works', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await press(page, 'Capture', 'tab');

  await press(page, /Camera/);
  await expect(page.getByRole('alert')).toContainText('Needs internet');

  await press(page, /Manual.*Type it in/);
  await press(page, 'Tea', 'radio');
  await press(page, 'Start');
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});

test('acceptance 5: a photo of a parcel notice becomes a pickup', async ({ page }) => {
  await openApp(page);

  await pickPhoto(page, 'parcel-notice.jpg');
  await expect(page.getByRole('radio', { name: 'Pickup' })).toBeChecked();
  await expect(page.getByLabel('Code', { exact: true })).toHaveValue('A-4821');
  await press(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Pickups' })).toBeVisible();
  await expect(page.getByText('A-4821').filter({ visible: true })).toBeVisible();
});

test('acceptance 6: a minimised analysis follows to Schedule and reopens its result', async ({ page }) => {
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  await page.route('**/recognize', (route) => released.then(() => route.continue()));
  await openApp(page);
  await pickPhoto(page, 'parcel-notice.jpg');

  await press(page, 'Minimise');
  await press(page, 'Schedule', 'tab');
  await expect(page.getByRole('button', { name: 'Reading your photo' })).toBeVisible();
  releaseRequest();
  await press(page, 'Your photo is ready to review');

  await expect(page.getByLabel('Code', { exact: true })).toHaveValue('A-4821');
});

test('acceptance 12: the detail of an item from a photo shows that photo after a restart', async ({
  page,
}) => {
  await openApp(page);
  await pickPhoto(page, 'parcel-notice.jpg');
  await press(page, 'Save');
  await page.getByRole('heading', { name: 'Pickups' }).waitFor();

  await launchApp(page, '/pickups');
  await press(page, /^Locker 12/);

  const photo = page.getByAltText('Source photo');
  await expect(photo).toBeVisible();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('the bubble can be dragged to the other edge without opening the analysis', async ({ page }) => {
  await openApp(page, { devSettings: { recognizer: 'slow' } });
  await pickPhoto(page, 'parcel-notice.jpg');
  await press(page, 'Minimise');
  const bubble = page.getByRole('button', { name: 'Reading your photo' });

  await bubble.hover();
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await bubble.boundingBox()).x).toBe(16);
});

test('a photo from the camera reaches the backend', async ({ page }) => {
  await openApp(page);
  await press(page, 'Photo');

  await press(page, 'Take a photo');

  // Chromium's test camera shows no item, so the backend answers `none`.
  await expect(page.getByText(/No date, timer, code or opening hours turned up/)).toBeVisible();
});

test('a screenshot with two codes saves two pickups', async ({ page }) => {
  await openApp(page);
  await pickPhoto(page, 'two-parcels.jpg');

  await press(page, 'Save 2 items');

  await expect(page.getByText(/^(730915|204867)$/).filter({ visible: true })).toHaveCount(2);
});
