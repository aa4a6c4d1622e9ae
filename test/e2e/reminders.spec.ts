import { expect, test, type Page } from '@playwright/test';
import { buildReminder } from '../buildReminder';
import { E2E_NOW, launchApp, openApp, press } from './app';

function openWithReminders(page: Page, url, reminders) {
  return openApp(page, {
    url,
    now: E2E_NOW,
    records: { reminders },
    settings: { dueCheckedAt: E2E_NOW.toISOString() },
  });
}

const getHeading = (page: Page, name) => page.getByRole('heading', { name, exact: true });

/** Drags the row horizontally by `distance` pixels. */
async function swipeRow(page: Page, name, distance) {
  const box = await page.getByRole('button', { name }).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}

test('a swipe to the right marks a reminder as done, which survives a relaunch', async ({ page }) => {
  await openWithReminders(page, '/reminders', [buildReminder()]);

  await swipeRow(page, /Gas bill/, 150);
  await expect(getHeading(page, 'Done · 1')).toBeVisible();
  await launchApp(page, '/reminders');

  await expect(page.getByRole('checkbox', { name: 'Gas bill' })).toBeChecked();
});

test('a swipe to the left deletes a reminder, and Undo restores it', async ({ page }) => {
  await openWithReminders(page, '/reminders', [buildReminder()]);

  await swipeRow(page, /Gas bill/, -150);
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await press(page, 'Undo');

  await expect(getHeading(page, 'Today · 1')).toBeVisible();
});

test('a short swipe changes nothing, and leaves the row pressable', async ({ page }) => {
  await openWithReminders(page, '/reminders', [buildReminder()]);

  await swipeRow(page, /Gas bill/, 30);
  await page.clock.runFor(2000);
  await expect(getHeading(page, 'Today · 1')).toBeVisible();
  await press(page, /Gas bill/);

  await expect(getHeading(page, 'Gas bill')).toBeVisible();
});

test('a reminder added from the list appears under Today', async ({ page }) => {
  await openWithReminders(page, '/reminders', []);

  await press(page, 'Add a reminder');
  await page.getByRole('textbox', { name: 'Title' }).fill('Call the dentist');
  await press(page, 'Save');

  await expect(getHeading(page, 'Today · 1')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Call the dentist' })).toBeVisible();
});

test("completing today's dose in its detail leaves tomorrow's on Home", async ({ page }) => {
  await openWithReminders(page, '/', [
    buildReminder({ title: 'Amoxicillin', time: '14:00', repeat: 'daily' }),
  ]);

  await press(page, /Amoxicillin · Today/);
  await press(page, 'Mark as done');
  await press(page, 'Back');

  await expect(page.getByText('Nothing left for today')).toBeVisible();
  await expect(page.getByRole('button', { name: /Amoxicillin · Tomorrow/ })).toBeVisible();
});

test('a reminder that comes due shows a banner, whose Done completes it', async ({ page }) => {
  await openWithReminders(page, '/', [buildReminder({ time: '10:30' })]);

  await page.clock.fastForward('30:00');
  await expect(page.getByRole('alert').filter({ hasText: 'Gas bill' })).toContainText('Due now · 10:30');
  await press(page, 'Done');

  await expect(page.getByText('Nothing left for today')).toBeVisible();
});

test('what came due while the app was closed gives one summary', async ({ page }) => {
  const reminders = [buildReminder({ time: '08:00' }), buildReminder({ title: 'Milk', date: '2027-03-09' })];
  await openApp(page, {
    now: E2E_NOW,
    records: { reminders },
    settings: { dueCheckedAt: '2027-03-08T12:00:00.000Z' },
  });

  await expect(page.getByText('2 reminders came due while you were away')).toBeVisible();
  await press(page, 'Show reminders');

  await expect(getHeading(page, 'Today · 2')).toBeVisible();
});

test('a list of 5,000 reminders mounts only the rows near the viewport', async ({ page }) => {
  await openWithReminders(
    page,
    '/reminders',
    Array.from({ length: 5000 }, () => buildReminder({ date: '2027-06-01' })),
  );

  await expect(getHeading(page, 'Upcoming · 5000')).toBeVisible();
  await expect(page.getByRole('checkbox').nth(12)).toBeAttached();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
});
