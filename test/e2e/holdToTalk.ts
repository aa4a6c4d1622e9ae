import type { Page } from '@playwright/test';

/** Presses the microphone button and keeps it down, until `page.mouse.up()`. */
export async function holdMicrophone(page: Page, name = 'Start recording') {
  await page.getByRole('button', { name, disabled: false }).hover();
  await page.mouse.down();
}
