import sharp from 'sharp';

// Left, top, width and height within a digit's cell.
const SEGMENTS = {
  a: [14, 0, 52, 14],
  b: [66, 12, 14, 52],
  c: [66, 74, 14, 52],
  d: [14, 124, 52, 14],
  e: [0, 74, 14, 52],
  f: [0, 12, 14, 52],
  g: [14, 62, 52, 14],
};
const LIT_SEGMENTS = { 1: 'bc', 4: 'bcfg', 9: 'abcdfg' };

/** Renders a dryer's panel that shows two `digits`. */
export async function renderDisplay(digits, { color, unlitOpacity }) {
  const segments = [...digits].flatMap((digit, index) =>
    Object.entries(SEGMENTS).map(([name, [x, y, width, height]]) => {
      const alpha = LIT_SEGMENTS[digit].includes(name) ? 1 : unlitOpacity;
      const input = { create: { width, height, channels: 4, background: { ...color, alpha } } };
      return { input, left: 700 + index * 105 + x, top: 480 + y };
    }),
  );
  const captions = [
    ['Sensor Dry', 300, 400],
    ['Est. Minutes Remaining', 630, 680],
    ['Cool Down', 1100, 800],
  ].map(([text, left, top]) => ({
    input: {
      text: { text: `<span foreground="white">${text}</span>`, font: 'Liberation Sans 30', rgba: true },
    },
    left,
    top,
  }));
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: '#151515' } })
    .composite([...segments, ...captions])
    .jpeg()
    .toBuffer();
}
