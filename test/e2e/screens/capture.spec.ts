import { test } from '@playwright/test';
import { FAR_AWAY } from '../../positions';
import { E2E_NOW, openApp, pickPhoto, press } from '../app';
import { grantLocation } from '../geolocation';
import { captureScreen } from './captureScreen';

async function reviewResult(page, body, fixtureName) {
  await page.route('**/recognize', (route) =>
    route.fulfill({ json: body, headers: { 'access-control-allow-origin': '*' } }),
  );
  await openApp(page, { now: E2E_NOW });
  await pickPhoto(page, fixtureName);
  await page.getByText('Check and save').waitFor();
}

test('Home without records, and the capture sheet', async ({ page, context }) => {
  await openApp(page, { now: E2E_NOW, settings: { hasSeenPhotoNotice: false } });
  await captureScreen(page, 'home-empty');
  await press(page, 'Photo');
  await captureScreen(page, 'capture-photo-notice');
  await press(page, 'Cancel');
  await press(page, 'Capture', 'tab');
  await captureScreen(page, 'capture-sheet');
  await context.setOffline(true);
  await press(page, /Camera/);
  await captureScreen(page, 'capture-offline');
});

test('the camera', async ({ page }) => {
  await openApp(page, { url: '/camera' });
  await page.getByRole('button', { name: 'Take a photo' }).waitFor();
  await captureScreen(page, 'camera');
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('the camera', async ({ page }) => {
    await openApp(page, { url: '/camera' });
    await page.getByRole('button', { name: 'Open Settings' }).waitFor();
    await captureScreen(page, 'camera-denied');
  });
});

test('an analysis that runs, fails and is listed', async ({ page }) => {
  const requests = [];
  await page.route('**/recognize', (route) => requests.push(route));
  await openApp(page, { url: '/history', now: E2E_NOW });
  await captureScreen(page, 'history-empty');
  await press(page, 'Back');
  await pickPhoto(page, 'parcel-notice.jpg');
  await captureScreen(page, 'analysis-running');
  await press(page, 'Minimise');
  await requests[0].abort();
  await captureScreen(page, 'analysis-bubble');
  await press(page, 'Your photo couldn’t be recognised');
  await captureScreen(page, 'analysis-failed');
  await press(page, 'Close');
  await press(page, 'Session history');
  await captureScreen(page, 'history');
});

test('the review of a pickup, and its saved state', async ({ page }) => {
  const fields = { code: 'A-4821', pointName: 'Locker 12, Elm Street', carrier: 'SF Express' };
  await reviewResult(page, { kind: 'pickup', fields }, 'parcel-notice.jpg');
  await captureScreen(page, 'review-pickup');
  await press(page, 'View the source photo');
  await captureScreen(page, 'photo-viewer');
  await press(page, 'Close');
  await press(page, 'Save');
  await press(page, 'Back');
  await press(page, 'Session history');
  await press(page, /Saved/);
  await captureScreen(page, 'analysis-saved');
});

test('the review of two pickups', async ({ page }) => {
  await grantLocation(page, FAR_AWAY);
  const first = { kind: 'pickup', fields: { code: '730915', pointName: 'Corner Shop, Mill Road' } };
  const second = { kind: 'pickup', fields: { code: '204867', pointName: 'Station Lockers, Park Lane' } };
  await reviewResult(page, { ...first, additionalItems: [second] }, 'two-parcels.jpg');
  await captureScreen(page, 'review-pickups');
});

test('the review of a countdown with unsettled units', async ({ page }) => {
  const fields = { durationSec: 5100, label: 'Washing machine', typeId: 'laundry', isAlreadyRunning: true };
  await reviewResult(page, { kind: 'countdown', fields, uncertainFields: ['durationSec'] }, 'washer.jpg');
  await captureScreen(page, 'review-countdown');
});

test('the review of a medicine schedule', async ({ page }) => {
  const [first, ...additionalItems] = ['08:00', '14:00', '20:00'].map((time) => ({
    kind: 'reminder',
    fields: {
      title: 'Amoxicillin 500 mg',
      date: '2027-03-11',
      time,
      category: 'medicine',
      repeat: 'daily',
      repeatUntil: '2027-03-17',
    },
  }));
  await reviewResult(page, { ...first, additionalItems }, 'prescription.jpg');
  await captureScreen(page, 'review-medicine');
});
