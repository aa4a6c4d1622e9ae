import { getDistanceM, isAccurate } from '../location';

describe('getDistanceM', () => {
  it('gives 344 km from London to Paris', () => {
    const distanceM = getDistanceM({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

    expect(Math.round(distanceM / 1000)).toBe(344);
  });

  it('takes the short way across the date line', () => {
    expect(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
  });

  it('gives half the circumference for antipodal points', () => {
    expect(Math.round(getDistanceM({ lat: 8, lng: 0 }, { lat: -8, lng: 180 }) / 1000)).toBe(20_015);
  });
});

describe('isAccurate', () => {
  it.each([
    [200, true],
    [201, false],
  ])('takes an accuracy of %d m as %s', (accuracyM, expected) => {
    expect(isAccurate({ lat: 0, lng: 0, accuracyM, timestampMs: 0 })).toBe(expected);
  });
});
