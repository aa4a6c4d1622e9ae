import { resample } from '../resample';

const AMPLITUDE = 10_000;

/** 100 ms, the length of one microphone buffer. */
function buildTone(frequencyHz, sampleRateHz) {
  return Int16Array.from(
    { length: sampleRateHz / 10 },
    (_, index) => AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}

describe.each([8000, 22_050, 44_100, 48_000])('from %i Hz to 16 kHz', (inputRateHz) => {
  it('keeps the duration', () => {
    expect(resample(buildTone(440, inputRateHz), inputRateHz, 16_000)).toHaveLength(1600);
  });

  it('keeps the pitch and amplitude of a tone', () => {
    const expected = buildTone(440, 16_000);

    const actual = resample(buildTone(440, inputRateHz), inputRateHz, 16_000);

    const errors = actual.map((sample, index) => Math.abs(sample - expected[index]));
    expect(Math.max(...errors)).toBeLessThan(0.2 * AMPLITUDE);
  });

  it.each([32_767, -32_768])('does not overflow at %i', (value) => {
    const actual = resample(new Int16Array(inputRateHz / 10).fill(value), inputRateHz, 16_000);

    expect(new Set(actual)).toEqual(new Set([value]));
  });
});

it('attenuates a 15 kHz tone, which would alias to 1 kHz', () => {
  const actual = resample(buildTone(15_000, 48_000), 48_000, 16_000);

  expect(Math.max(...actual)).toBeLessThan(0.1 * AMPLITUDE);
});

it('leaves audio at the output rate unchanged', () => {
  expect(resample(Int16Array.of(1, -2, 3), 16_000, 16_000)).toEqual(Int16Array.of(1, -2, 3));
});

it('converts an empty buffer to an empty buffer', () => {
  expect(resample(new Int16Array(), 48_000, 16_000)).toHaveLength(0);
});
