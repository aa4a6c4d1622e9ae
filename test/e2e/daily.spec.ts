import { expect, test } from '@playwright/test';
import { buildCountdown } from '../buildRecords';
import { buildReminder } from '../buildReminder';
import { E2E_NOW, openApp, press } from './app';

test('acceptance 2: a sixth timer is blocked with the limit message', async ({ page }) => {
  const countdowns = Array.from({ length: 5 }, () =>
    buildCountdown({ durationSec: 3600, startedAt: E2E_NOW.toISOString() }),
  );
  await openApp(page, { records: { countdowns }, now: E2E_NOW });
  await press(page, 'Capture', 'tab');
  await press(page, /Manual/);

  await press(page, 'Start');

  await expect(page.getByText('Up to 5 timers at once')).toBeVisible();
  await press(page, 'Dismiss');
  await press(page, 'Close');
  await expect(page.getByRole('timer')).toHaveCount(5);
});

test('acceptance 3: the remaining time does not change across a pause', async ({ page }) => {
  await openApp(page, { now: E2E_NOW });
  await press(page, 'Manual');
  await press(page, 'Tea', 'radio');
  await press(page, 'Start');
  await page.clock.setFixedTime(new Date(E2E_NOW.getTime() + 90_000));
  await press(page, 'Pause');
  const pausedTime = await page.getByRole('timer').textContent();

  await page.clock.setFixedTime(new Date(E2E_NOW.getTime() + 100_000));
  await press(page, 'Resume');

  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(pausedTime);
});

test('acceptance 10: "hide completed" removes a done reminder from Schedule', async ({ page }) => {
  await openApp(page, {
    url: '/schedule',
    records: { reminders: [buildReminder({ done: true })] },
    now: E2E_NOW,
  });
  await expect(page.getByText('Gas bill')).toBeVisible();

  await press(page, 'Filters');
  await press(page, 'Hide completed reminders', 'switch');
  await press(page, 'Done');

  await expect(page.getByText('Nothing planned')).toBeVisible();
  await expect(page.getByText('Gas bill')).toBeHidden();
});

test('a reminder typed in with the pickers shows on Home', async ({ page }) => {
  await openApp(page, { now: E2E_NOW });
  await press(page, 'Manual');
  await press(page, 'Reminder', 'radio');
  await page.getByLabel('Title').fill('Dentist');
  await press(page, /^Date/);
  await page.getByLabel('Date', { exact: true }).fill('2027-03-12');

  await press(page, 'Save');

  await expect(page.getByRole('button', { name: /^Dentist · Fri 12 Mar/ })).toBeVisible();
});
