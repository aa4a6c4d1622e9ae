import { COLORS, TONES } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND_PAIRS = [
  ...['background', 'surface', 'fill', 'selection'].flatMap((background) => [
    ['text', background],
    ['textMuted', background],
  ]),
  ['text', 'raised'],
  ['accent', 'background'],
  ['accent', 'surface'],
  ['onAccent', 'accent'],
  ['onSelection', 'selection'],
  ['onWarning', 'warning'],
  ['onWarning', 'surface'],
  ['onInverse', 'inverse'],
];

// WCAG 2's relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  it.each(TEXT_ON_BACKGROUND_PAIRS)('meets AA with %s on %s', (foreground, background) => {
    expect(getContrast(COLORS[scheme][foreground], COLORS[scheme][background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.entries(TONES[scheme]))('meets AA with the %s tone', (_tone, { foreground, background }) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
