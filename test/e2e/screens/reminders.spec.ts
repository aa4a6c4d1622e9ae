import { expect, test, type Page } from '@playwright/test';
import { buildReminder } from '../../buildReminder';
import { E2E_NOW, openApp, press } from '../app';
import { captureScreen } from './captureScreen';

const REMINDERS = [
  { title: 'Gas bill · £84.20', date: '2027-03-09', category: 'bill' },
  {
    title: 'Amoxicillin 500 mg',
    time: '14:00',
    category: 'medicine',
    repeat: 'daily',
    repeatUntil: '2027-03-16',
  },
  {
    title: 'BA 432 London to Amsterdam',
    date: '2027-03-12',
    time: '08:35',
    category: 'travel',
    note: 'Seat 14A',
  },
  { title: 'Milk: use by', date: '2027-03-14', category: 'food' },
  {
    id: 'long',
    title: 'Renew the residents’ parking permit before the council shuts',
    date: '2027-03-15',
    time: '16:30',
    category: 'other',
    repeat: 'monthly',
    repeatUntil: '2028-03-15',
    placeName: 'Camden Town Hall, Judd Street entrance',
    note: 'Bring the logbook, a recent council tax bill and the old permit.\nReference PK-2027-004418.',
  },
  { title: 'Return library books', date: '2027-03-08', done: true },
].map(buildReminder);

function openWithReminders(page: Page, url, settings = {}) {
  return openApp(page, { url, now: E2E_NOW, records: { reminders: REMINDERS }, settings });
}

test('the empty reminder list', async ({ page }) => {
  await openApp(page, { url: '/reminders' });
  await captureScreen(page, 'reminders-empty');
});

test('the reminder list and details', async ({ page }) => {
  await openWithReminders(page, '/reminders');
  await captureScreen(page, 'reminders-list');
  await press(page, /Gas bill/);
  await captureScreen(page, 'reminder-overdue');
  await press(page, 'Back');
  await press(page, /Renew/);
  await press(page, 'Mark as done');
  await captureScreen(page, 'reminder-long-done');
});

test('the reminder list in Chinese', async ({ page }) => {
  await openWithReminders(page, '/reminders', { language: 'zh-Hans' });
  await captureScreen(page, 'reminders-list-zh');
});

test('the reminder sections and banners on Home', async ({ page }) => {
  await openWithReminders(page, '/');
  await captureScreen(page, 'home-reminders');
  await page.clock.fastForward('04:00:00');
  await expect(page.getByText('Due now · 14:00')).toBeVisible();
  await captureScreen(page, 'reminder-due-banner');
  await press(page, 'Done');
  await press(page, 'Gas bill · £84.20', 'checkbox');
  await captureScreen(page, 'home-reminders-done');
});

test('the summary of what came due while the app was closed', async ({ page }) => {
  const settings = { dueCheckedAt: '2027-03-08T12:00:00.000Z' };
  await openApp(page, { now: new Date('2027-03-15T10:00:00Z'), records: { reminders: REMINDERS }, settings });
  await captureScreen(page, 'reminder-due-summary');
  await press(page, 'Dismiss');
  await captureScreen(page, 'home-reminders-overflow');
});
