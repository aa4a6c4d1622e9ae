import { test } from '@playwright/test';
import { buildPickup, buildPlace } from '../../buildRecords';
import { buildPosition, FAR_AWAY, LOCKER } from '../../positions';
import { E2E_NOW, launchApp, openApp, press } from '../app';
import { grantLocation } from '../geolocation';
import { captureScreen } from './captureScreen';

const HOURS = 'Mon–Fri 09:00–18:30; Sat 10:00–14:00; Sun closed';
const LONG_NAME = 'The Old Post Office and General Stores, Upper Slaughter High Street';

const RECORDS = {
  pickups: [
    buildPickup({ ...LOCKER, carrier: 'SF Express', createdAt: '2027-03-09T15:00:00.000Z' }),
    buildPickup({
      code: '730 915',
      pointName: 'Corner Shop, Mill Road',
      carrier: 'InPost',
      createdAt: '2027-03-08T15:00:00.000Z',
    }),
    buildPickup({ code: '6-2-3011', status: 'collected', collectedAt: '2027-03-09T17:00:00.000Z' }),
  ],
  places: [
    buildPlace({ name: 'City Library', hours: 'Wed closed', features: 'Wi-Fi, study rooms' }),
    buildPlace({ ...FAR_AWAY, hours: HOURS, features: 'Prescriptions, flu jabs, step-free access' }),
  ],
};

const LONG_RECORDS = {
  pickups: [
    buildPickup({
      ...LOCKER,
      pointName: LONG_NAME,
      code: 'JJD0002233456789012345',
      carrier: 'Royal Mail Parcelforce',
    }),
    buildPickup({ ...LOCKER, pointName: LONG_NAME, code: '007 915' }),
  ],
  places: [
    buildPlace({ name: 'Night Market', hours: 'Summer: Mon–Sun 17:00–late | Winter: Fri–Sat 17:00–22:00' }),
    buildPlace({ name: 'Fuel', hours: 'Mon–Sun 00:00–24:00' }),
    buildPlace({
      ...LOCKER,
      name: LONG_NAME,
      hours: 'Mon–Sat 09:00–12:00, 14:00–18:00',
      features: 'Parking, toilets',
    }),
  ],
};

test('Home with a prompt, and pickups', async ({ page }) => {
  await grantLocation(page, buildPosition(80));
  await openApp(page, { now: E2E_NOW, records: RECORDS });
  await page.getByText('You’re near Locker 12').waitFor();
  await captureScreen(page, 'home-prompt');

  await press(page, 'See all: Pickups');
  await captureScreen(page, 'pickups');

  await press(page, /^Corner Shop/);
  await captureScreen(page, 'pickup-detail');

  await press(page, /^Location:/);
  await captureScreen(page, 'location-options');
});

test('places, collected pickups and the form, with location denied', async ({ page }) => {
  await openApp(page, { url: '/places', now: E2E_NOW, records: RECORDS });
  await captureScreen(page, 'places');

  await press(page, /^Elm Pharmacy/);
  await captureScreen(page, 'place-detail');

  await launchApp(page, '/pickups');
  await press(page, 'Collected', 'radio');
  await captureScreen(page, 'pickups-collected');

  await press(page, 'Add a pickup');
  await page.getByLabel('Pickup point').fill('Locker 12');
  await captureScreen(page, 'pickup-form-no-location');
});

test('empty lists', async ({ page }) => {
  await openApp(page, { url: '/pickups' });
  await captureScreen(page, 'pickups-empty');

  await launchApp(page, '/places');
  await captureScreen(page, 'places-empty');
});

test('long text, in Chinese', async ({ page }) => {
  await grantLocation(page, buildPosition(40));
  await openApp(page, { now: E2E_NOW, records: LONG_RECORDS, settings: { language: 'zh-Hans' } });
  await page.getByText('007 915').waitFor();
  await captureScreen(page, 'home-prompt-long-chinese');

  await press(page, /2 个包裹/);
  await captureScreen(page, 'pickups-long-chinese');
});
