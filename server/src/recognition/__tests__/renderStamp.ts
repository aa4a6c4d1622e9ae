import sharp from 'sharp';

// A 5 x 7 inkjet font: one 5-bit mask per row.
const GLYPHS = {
  E: [31, 16, 16, 30, 16, 16, 31],
  X: [17, 17, 10, 4, 10, 17, 17],
  P: [30, 17, 17, 30, 16, 16, 16],
  0: [14, 17, 17, 17, 17, 17, 14],
  1: [4, 12, 4, 4, 4, 4, 14],
  2: [14, 17, 1, 2, 4, 8, 31],
  5: [31, 16, 30, 1, 1, 17, 14],
  7: [31, 1, 2, 4, 8, 8, 8],
  '/': [0, 1, 2, 4, 8, 16, 0],
  ' ': [],
};
const WIDTH = 1200;
const HEIGHT = 500;

/** Renders `text` as dots `pitch` pixels apart, on an arc whose ends are `bend` pixels above its middle. */
export function renderStamp(text, { pitch, dotSize, bend = 0 }) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT, 225);
  const length = text.length * 6 * pitch;
  [...text].forEach((character, index) => {
    GLYPHS[character].forEach((mask, row) => {
      for (const column of [0, 1, 2, 3, 4].filter((bit) => mask & (16 >> bit))) {
        const x = (index * 6 + column) * pitch - length / 2;
        const y = Math.round(HEIGHT / 2 + row * pitch * 1.3 - bend * ((2 * x) / length) ** 2);
        for (let line = y; line < y + dotSize; line++) {
          const start = line * WIDTH + WIDTH / 2 + x;
          pixels.fill(40, start, start + dotSize);
        }
      }
    });
  });
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 1 } })
    .blur(1)
    .jpeg()
    .toBuffer();
}
