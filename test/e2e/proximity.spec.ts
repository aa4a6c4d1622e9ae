import { expect, test, type Page } from '@playwright/test';
import { buildPickup } from '../buildRecords';
import { buildPosition, FAR_AWAY, LOCKER } from '../positions';
import { E2E_NOW, launchApp, openApp, press } from './app';
import { grantLocation, setPosition } from './geolocation';

const CHECK_INTERVAL_MS = 30_000;
const FIX_DELIVERY_MS = 500;

/** Ends the current 30 s window, so that the new position is checked on arrival. */
async function moveTo(page: Page, position) {
  await page.waitForTimeout(FIX_DELIVERY_MS);
  await page.clock.fastForward(CHECK_INTERVAL_MS);
  // The check of a deferred update starts one more window.
  await page.clock.fastForward(CHECK_INTERVAL_MS);
  await setPosition(page, position);
  await page.waitForTimeout(FIX_DELIVERY_MS);
}

test('acceptance 8: with location denied, standing at a pickup point gives no prompt', async ({ page }) => {
  await openApp(page, { url: '/profile', now: E2E_NOW, records: { pickups: [buildPickup(LOCKER)] } });
  await expect(page.getByText('Turned off since you allowed it')).toBeVisible();
  await press(page, 'Home', 'tab');

  await moveTo(page, LOCKER);

  await expect(page.getByText('A-4821')).toBeVisible();
  await expect(page.getByText(/You’re near/)).toHaveCount(0);
});

test('acceptance 9: with location granted, moving within 150 m of a saved place prompts once', async ({
  page,
}) => {
  const prompt = page.getByText('You’re near Elm Pharmacy');
  await grantLocation(page, LOCKER);
  await openApp(page, { url: '/places', now: E2E_NOW });
  await press(page, 'Add a place');
  await page.getByLabel('Name', { exact: true }).fill('Elm Pharmacy');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Delete Elm Pharmacy' })).toBeVisible();
  await expect(page.getByText('No location saved')).toHaveCount(0);
  await press(page, 'Back');
  await moveTo(page, buildPosition(170));
  await expect(prompt).toHaveCount(0);

  await moveTo(page, buildPosition(140));
  await expect(prompt).toBeVisible();

  await moveTo(page, FAR_AWAY);
  await expect(prompt).toHaveCount(0);
  await moveTo(page, LOCKER);
  await expect(prompt).toHaveCount(0);
  await launchApp(page);
  await moveTo(page, buildPosition(20));
  await expect(prompt).toHaveCount(0);
});

test('a pickup prompt is noticed from another tab, and Collected ends it', async ({ page }) => {
  await grantLocation(page, FAR_AWAY);
  await openApp(page, { url: '/profile', now: E2E_NOW, records: { pickups: [buildPickup(LOCKER)] } });

  await moveTo(page, LOCKER);
  await expect(page.getByRole('alert')).toContainText('A-4821');

  await press(page, 'Home', 'tab');
  await press(page, 'Collected: A-4821');
  await expect(page.getByText('You’re near Locker 12')).toHaveCount(0);
});

test('a pickup takes the current position from its detail while another is being watched', async ({
  page,
}) => {
  const pickups = [buildPickup({ id: 'parcel' }), buildPickup({ ...FAR_AWAY, pointName: 'Corner Shop' })];
  await grantLocation(page, LOCKER);
  await openApp(page, { url: '/pickups/parcel', records: { pickups } });

  await press(page, 'Location: No location');
  await press(page, /Where I am now/, 'radio');

  await expect(page.getByRole('button', { name: 'Location: Saved location' })).toBeVisible();
});
