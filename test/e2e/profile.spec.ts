import { expect, test } from '@playwright/test';
import { launchApp, openApp, press } from './app';

const DARK_THEME_TEXT_COLOR = 'rgb(248, 247, 245)';

test('acceptance 11: Dark and Left persist across a relaunch', async ({ page }) => {
  await openApp(page, { url: '/profile' });
  await press(page, 'Dark', 'radio');
  await press(page, 'Left', 'radio');
  await expect(page.getByRole('tab').first()).toHaveAccessibleName('Capture');

  await launchApp(page);

  await expect(page.getByRole('heading', { name: 'Today' })).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await expect(page.getByRole('tab').first()).toHaveAccessibleName('Capture');
  await press(page, 'Profile', 'tab');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Left' })).toBeChecked();
});

test('the language persists across a relaunch', async ({ page }) => {
  await openApp(page, { url: '/profile' });
  await press(page, /^Language/);
  await press(page, '简体中文', 'radio');
  await expect(page.getByRole('heading', { name: '外观' })).toBeVisible();

  await launchApp(page);

  await expect(page.getByRole('heading', { name: '今天' })).toBeVisible();
});
