import { test } from '@playwright/test';
import { E2E_NOW, openApp, press } from '../app';
import { holdMicrophone } from '../holdToTalk';
import { captureScreen } from './captureScreen';

const LONG_TRANSCRIPT =
  'remind me to ring the surgery about the repeat prescription for my mother and ask whether the new ' +
  'tablets can be taken with food and whether she still needs the blood test every monday at half past nine';

function openVoice(page, devSettings = {}, settings = {}) {
  return openApp(page, { url: '/voice', now: E2E_NOW, devSettings, settings });
}

test('a spoken reminder, from the prompt to the review card', async ({ page }) => {
  await openVoice(page, { transcriber: 'canned' });
  await captureScreen(page, 'voice-ready');

  await holdMicrophone(page);
  await page.getByText('18:00').waitFor();
  await captureScreen(page, 'voice-listening');

  await page.mouse.up();
  await page.getByRole('heading', { name: 'Check and save' }).waitFor();
  await captureScreen(page, 'voice-review');

  await press(page, 'Correct the text');
  await captureScreen(page, 'voice-correction');
});

test('a long transcript that is about to be cancelled', async ({ page }) => {
  await openVoice(page, { transcriber: 'canned', transcript: LONG_TRANSCRIPT });
  await holdMicrophone(page);
  await page.getByText('09:30').waitFor();
  await page.mouse.move(195, 300);
  await captureScreen(page, 'voice-long-cancel');
});

test('a dropped connection', async ({ page }) => {
  await openVoice(page, { transcriber: 'dropping' });
  await holdMicrophone(page);
  await page.getByText('Connection lost').waitFor();
  await captureScreen(page, 'voice-dropped');
});

test('the first use, with the microphone denied', async ({ page, context }) => {
  await context.clearPermissions();
  await openVoice(page, {}, { hasSeenSpeechNotice: false });
  await captureScreen(page, 'voice-notice');

  await press(page, 'Continue');
  await page.getByText('Microphone access is off').waitFor();
  await captureScreen(page, 'voice-denied');
});

test('offline and too little detail, in Chinese', async ({ page, context }) => {
  await openVoice(page, {}, { language: 'zh-Hans' });
  await context.setOffline(true);
  await captureScreen(page, 'voice-offline-zh');

  await press(page, '改用打字');
  await page.getByRole('textbox').fill('Remind me');
  await press(page, '继续');
  await captureScreen(page, 'voice-not-enough-detail-zh');
});
