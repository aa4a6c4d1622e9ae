import type { Page } from '@playwright/test';

export async function setPosition(page: Page, { lat, lng }) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
}

/** Without this, the browser denies location: the configuration grants other permissions only. */
export async function grantLocation(page: Page, position) {
  await page.context().grantPermissions(['geolocation']);
  await setPosition(page, position);
}
