import { test } from '@playwright/test';
import { buildSampleRecords } from '../../../dev/sampleRecords';
import { buildCountdown } from '../../buildRecords';
import { E2E_NOW, launchApp, openApp, press } from '../app';
import { captureScreen } from './captureScreen';

const records = buildSampleRecords(E2E_NOW);
const LONG_LABEL = 'Slow-roasted shoulder of lamb with rosemary and garlic';

test('Home and the timer', async ({ page }) => {
  await openApp(page, { records, now: E2E_NOW });
  await captureScreen(page, 'home');
  await press(page, /Tea · ends/);
  await captureScreen(page, 'timer');
  await press(page, 'Details');
  await captureScreen(page, 'countdown-detail');
});

test('Home and the schedule in Chinese', async ({ page }) => {
  await openApp(page, { records, now: E2E_NOW, settings: { language: 'zh-Hans' } });
  await captureScreen(page, 'home-chinese');
  await press(page, '日程', 'tab');
  await captureScreen(page, 'schedule-chinese');
});

test('long timers, the limit and "Time’s up"', async ({ page }) => {
  const startedAt = E2E_NOW.toISOString();
  const countdowns = [600, 900, 7200, 9000, 259_200].map((durationSec) =>
    buildCountdown({ durationSec, startedAt, label: LONG_LABEL }),
  );
  await openApp(page, { records: { ...records, countdowns }, now: E2E_NOW });
  await press(page, /^Start Tea/);
  await captureScreen(page, 'home-timer-limit');
  await launchApp(page, `/timer/${countdowns[4].id}`);
  await press(page, 'Pause');
  await captureScreen(page, 'timer-long-paused');
  await page.clock.fastForward('35:00');
  await page.getByText('Time’s up').waitFor();
  await captureScreen(page, 'time-up');
});

test('the forms', async ({ page }) => {
  await openApp(page, { records, now: E2E_NOW });
  await press(page, 'Capture', 'tab');
  await press(page, /Manual/);
  await press(page, 'Tea', 'radio');
  await captureScreen(page, 'form-countdown');
  await press(page, 'New type');
  await captureScreen(page, 'form-countdown-type');
  await press(page, 'Close');
  await press(page, 'Reminder', 'radio');
  await press(page, 'All day', 'switch');
  await press(page, /^Repeat/);
  await captureScreen(page, 'form-repeat-sheet');
  await press(page, 'Daily', 'radio');
  await press(page, /^Until/);
  await press(page, 'Save');
  // axe measures a low contrast on a toast that is fading out.
  await page.getByText('Fix the marked fields to save.').waitFor();
  await page.getByText('Fix the marked fields to save.').waitFor({ state: 'detached' });
  await captureScreen(page, 'form-reminder-error');
  await press(page, 'Place', 'radio');
  await press(page, 'Close');
  await captureScreen(page, 'form-discard');
});

test('the schedule', async ({ page }) => {
  await openApp(page, { url: '/schedule', records, now: E2E_NOW });
  await press(page, /^Friday 12 March/, 'radio');
  await captureScreen(page, 'schedule-month');
  await press(page, 'Week', 'radio');
  await captureScreen(page, 'schedule-week');
  await press(page, 'Day', 'radio');
  await press(page, 'Today');
  await captureScreen(page, 'schedule-day');
  await press(page, 'Month', 'radio');
  await press(page, 'Previous month');
  await captureScreen(page, 'schedule-empty');
  await press(page, 'Filters');
  await press(page, 'Hide completed reminders', 'switch');
  await captureScreen(page, 'schedule-filters');
});

test('search', async ({ page }) => {
  await openApp(page, { url: '/search', records, now: E2E_NOW });
  await captureScreen(page, 'search-start');
  await page.getByRole('searchbox').fill('el');
  await captureScreen(page, 'search-results');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'search-no-results');
});
