import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const ANIMATION_SETTLE_MS = 400;
const GAP_PX = 16;

async function listSeriousViolations(page: Page) {
  // The preview's own HTML page is not part of the app.
  const { violations } = await new AxeBuilder({ page }).include('#root').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function writeContactSheet(name, images) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(images, { join: { across: images.length, shim: GAP_PX, background: 'grey', valign: 'top' } })
    .png()
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/** Writes the current screen, in both themes at both sizes, to one picture. Fails on a serious axe finding. */
export async function captureScreen(page: Page, name) {
  const images = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      images.push(await page.screenshot());
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await page.emulateMedia({ colorScheme: 'light' });
  await writeContactSheet(name, images);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
