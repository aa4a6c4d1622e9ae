import { expect, test as base } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { openApp, press } from './app';
import { holdMicrophone } from './holdToTalk';

// Chromium reads this file each time a page opens the microphone.
const SPEECH_PATH = path.join(tmpdir(), `snapdue-speech-${process.pid}.wav`);
const LEADING_SILENCE_SEC = 0.5;

const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const args = [...launchOptions.args, `--use-file-for-fake-audio-capture=${SPEECH_PATH}%noloop`];
      await provide({ ...launchOptions, args });
      rmSync(SPEECH_PATH, { force: true });
    },
    { scope: 'worker' },
  ],
});

function writeSpeechFile(text) {
  execFileSync('flite', ['-voice', 'slt', '-t', text, '-o', SPEECH_PATH]);
  const wav = new WaveFile(readFileSync(SPEECH_PATH));
  const { sampleRate } = wav.fmt;
  // Playback starts before the page has connected the stream.
  const silence = new Int16Array(LEADING_SILENCE_SEC * sampleRate);
  wav.fromScratch(1, sampleRate, '16', [...silence, ...wav.getSamples()]);
  writeFileSync(SPEECH_PATH, wav.toBuffer());
}

/** Holds the button while flite speaks `text`, and releases it once the screen shows `expectedLiveText`. */
async function speak(page, text, expectedLiveText) {
  writeSpeechFile(text);
  await holdMicrophone(page);
  await expect(page.getByText('Release when you’re done')).toBeVisible();
  await expect(page.getByText(expectedLiveText).filter({ visible: true })).toBeVisible();
  await page.mouse.up();
}

test('acceptance 7: saying only "remind me" creates nothing and offers the manual form', async ({ page }) => {
  await openApp(page);
  await press(page, 'Voice');

  await speak(page, 'remind me', /^Remind me$/);

  await expect(page.getByRole('heading', { name: 'Not enough detail' })).toBeVisible();
  await press(page, 'Fill in manually');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Remind me');
  await press(page, 'Close');
  await press(page, 'Close');
  await expect(page.getByText('Nothing yet')).toBeVisible();
});

test('a spoken timer command goes through the real engine to a running countdown', async ({ page }) => {
  await openApp(page);
  await press(page, 'Voice');

  await speak(page, 'set a timer for ten minutes', /^10 min$/);
  await expect(page.getByRole('radio', { name: 'Countdown' })).toBeChecked();
  await press(page, 'Save');

  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
  await expect(page.getByText(/^0?9:5\d$/).filter({ visible: true })).toBeVisible();
});

test('sliding away from the button discards the recording', async ({ page }) => {
  await openApp(page, { url: '/voice', devSettings: { transcriber: 'canned' } });
  await holdMicrophone(page);
  await page.getByText('18:00').waitFor();

  await page.mouse.move(195, 300, { steps: 5 });
  await expect(page.getByText('Release to cancel')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByText('Hold and speak')).toBeVisible();
});
