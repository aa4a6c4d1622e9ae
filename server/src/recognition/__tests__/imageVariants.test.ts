import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { readFixture } from '../../__tests__/testApp';
import { ProcessPool } from '../../ocr/pool/ProcessPool';
import { createPhotoRecognizer } from '../createPhotoRecognizer';
import { renderDisplay } from './renderDisplay';
import { renderStamp } from './renderStamp';

const recognizer = createPhotoRecognizer(await ProcessPool.start({ maxProcessCount: 2 }), {
  timeoutMs: 120_000,
});
after(() => recognizer.close());

function recognize(image) {
  return recognizer.recognize(
    image,
    { locale: 'en-US', capturedAt: '2027-03-10T10:00' },
    new AbortController().signal,
  );
}

const createCanvas = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });

describe('a parcel notice', async () => {
  const photo = readFixture('parcel-notice.jpg');
  const inkMask = await sharp(photo).negate().extractChannel('green').linear(2, -150).toBuffer();
  const { width, height } = await sharp(photo).metadata();

  const VARIANTS = {
    'as a clean JPEG': (image) => image,
    'rotated by 90°': (image) => image.rotate(90),
    'rotated by 180°': (image) => image.rotate(180),
    'rotated by 270°': (image) => image.rotate(270),
    'tilted by 25°': (image) => image.rotate(25, { background: 'gray' }),
    'with an EXIF rotation': (image) => image.rotate(270).withMetadata({ orientation: 6 }),
    'with an EXIF mirroring': (image) => image.flop().withMetadata({ orientation: 2 }),
    inverted: (image) => image.negate(),
    'in grayscale': (image) => image.toColourspace('b-w'),
    'in CMYK': (image) => image.toColourspace('cmyk'),
    'as a progressive JPEG': (image) => image.jpeg({ progressive: true }),
    'as a 16-bit PNG': (image) => image.toColourspace('rgb16').png(),
    'as a WebP': (image) => image.webp(),
    'at 12 MP': (image) => image.resize(4000, 3000, { fit: 'contain' }),
    'as black text on a transparent PNG': () =>
      createCanvas(width, height, 'black').joinChannel(inkMask).png(),
    'as white text on a transparent PNG': () =>
      createCanvas(width, height, 'white').joinChannel(inkMask).png(),
  };

  for (const [description, transform] of Object.entries(VARIANTS)) {
    it(`is read ${description}`, async () => {
      const { kind, fields } = await recognize(await transform(sharp(photo)).toBuffer());

      assert.deepEqual([kind, fields.code, fields.pointName], ['pickup', 'A-4821', 'Locker 12, Elm Street']);
    });
  }

  it('is refused with image_corrupt when its second half is missing', async () => {
    await assert.rejects(recognize(photo.subarray(0, photo.length / 2)), { code: 'image_corrupt' });
  });
});

it('reads both codes at the bottom of a screenshot five screens tall', async () => {
  const screen = sharp(readFixture('two-parcels.jpg'));
  const image = await screen
    .extend({ top: 4 * (await screen.metadata()).height, background: 'white' })
    .toBuffer();

  const { fields, additionalItems } = await recognize(image);

  assert.deepEqual([fields.code, additionalItems[0].fields.code], ['730915', '204867']);
});

describe('a seven-segment display', () => {
  it('is read as hours and minutes on a washer', async () => {
    assert.equal((await recognize(readFixture('washer.jpg'))).fields.durationSec, 85 * 60);
  });

  it('is read when it has only two blue digits', async () => {
    const image = await renderDisplay('49', { color: { r: 40, g: 110, b: 255 }, unlitOpacity: 0 });

    assert.equal((await recognize(image)).fields.durationSec, 49 * 60);
  });

  it('is read when its unlit segments show', async () => {
    const image = await renderDisplay('19', { color: { r: 255, g: 160, b: 30 }, unlitOpacity: 0.15 });

    assert.equal((await recognize(image)).fields.durationSec, 19 * 60);
  });
});

for (const [width, height] of [
  [1, 1],
  [3, 9000],
  [800, 600],
]) {
  it(`finds nothing in a blank image of ${width} x ${height}`, async () => {
    assert.deepEqual(await recognize(await createCanvas(width, height).png().toBuffer()), {
      kind: 'none',
      fields: {},
    });
  });
}

describe('a dot-matrix stamp', () => {
  it('is read when its dots are far apart', async () => {
    const image = await renderStamp('EXP 05/21/2027', { pitch: 12, dotSize: 7 });

    assert.equal((await recognize(image)).fields.date, '2027-05-21');
  });

  it('is read when it curves around a jar', async () => {
    const image = await renderStamp('EXP 05/21/2027 2751 1572', { pitch: 6, dotSize: 5, bend: 90 });

    assert.equal((await recognize(image)).fields.date, '2027-05-21');
  });

  it("is read when it runs across the packet's other print", async () => {
    const stamp = await renderStamp('EXP 05/21/2027', { pitch: 6, dotSize: 5 });
    const print = await renderStamp('PEPPE XEPE PEXE EPPE', { pitch: 6, dotSize: 6 });
    const image = await createCanvas(1700, 1200)
      .composite([
        { input: print, left: 0, top: 0 },
        { input: print, left: 0, top: 500 },
        { input: await sharp(stamp).rotate(270).toBuffer(), left: 1200, top: 0 },
      ])
      .jpeg()
      .toBuffer();

    assert.equal((await recognize(image)).fields.date, '2027-05-21');
  });
});
