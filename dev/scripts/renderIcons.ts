// Renders assets/images/ from assets/source/mark.svg. Run: npx tsx dev/scripts/renderIcons.ts
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const CANVAS_SIZE = 1024;
const ICON_BACKGROUND = `
  <linearGradient id="coral" x2="0" y2="1">
    <stop stop-color="#E8573F"/><stop offset="0.6" stop-color="#CF3A2A"/><stop offset="1" stop-color="#C13123"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#coral)"/>`;

// Android masks an adaptive icon to as little as the central circle of 66/108 of its width.
const ADAPTIVE_MARK_SIZE = 424;
// Android 12 and later mask the splash image to a circle too.
const SPLASH_MARK_SIZE = 560;

interface ImageSpec {
  fileName: string;
  markSize: number;
  markColor: string;
  background?: string;
}

const IMAGE_SPECS: ImageSpec[] = [
  { fileName: 'icon.png', markSize: 660, markColor: '#FFFFFF', background: ICON_BACKGROUND },
  { fileName: 'adaptive-foreground.png', markSize: ADAPTIVE_MARK_SIZE, markColor: '#FFFFFF' },
  { fileName: 'adaptive-monochrome.png', markSize: ADAPTIVE_MARK_SIZE, markColor: '#000000' },
  { fileName: 'splash-light.png', markSize: SPLASH_MARK_SIZE, markColor: '#CF3A2A' },
  { fileName: 'splash-dark.png', markSize: SPLASH_MARK_SIZE, markColor: '#FF8B7B' },
];

async function renderImage(markSvg: string, spec: ImageSpec): Promise<void> {
  const { fileName, markSize, markColor, background } = spec;
  const offset = (CANVAS_SIZE - markSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
      ${background ?? ''}
      <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}" color="${markColor}">${markSvg}</svg>
    </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  if (background) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, 'images', fileName));
}

async function renderImages(): Promise<void> {
  const markSvg = await readFile(path.join(ASSET_DIRECTORY, 'source/mark.svg'), 'utf8');
  for (const spec of IMAGE_SPECS) await renderImage(markSvg, spec);
}

void renderImages();
