import { test } from '@playwright/test';
import { buildPickup, buildPlace } from '../../buildRecords';
import { LOCKER } from '../../positions';
import { openApp, press } from '../app';
import { grantLocation } from '../geolocation';
import { captureScreen } from './captureScreen';

test('Profile, privacy and licences', async ({ page }) => {
  await grantLocation(page, LOCKER);
  await openApp(page, { url: '/profile', records: { pickups: [buildPickup()], places: [buildPlace()] } });
  await captureScreen(page, 'profile');

  await page.getByRole('button', { name: 'Licences' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');

  await press(page, 'Privacy');
  await captureScreen(page, 'privacy');

  await press(page, 'Back');
  await press(page, 'Licences');
  await captureScreen(page, 'licences');
});

test('Profile in Chinese, with location denied', async ({ page }) => {
  await openApp(page, { url: '/profile', settings: { language: 'zh-Hans' } });
  await captureScreen(page, 'profile-chinese');
});
