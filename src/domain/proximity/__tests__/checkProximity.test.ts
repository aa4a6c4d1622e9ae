import { buildPickup, buildPlace, TEST_NOW } from '../../../../test/buildRecords';
import { buildPosition, LOCKER } from '../../../../test/positions';
import { checkProximity, hasPromptableRecords } from '../checkProximity';

const HOUR_MS = 3_600_000;
const FIX_TIMESTAMP_MS = 1000;

function checkAt(position, input) {
  const fix = { ...position, accuracyM: 10, timestampMs: FIX_TIMESTAMP_MS };
  return checkProximity({
    places: [],
    pickups: [],
    promptedIds: [],
    savedFixTimestampsMs: {},
    fix,
    now: TEST_NOW,
    ...input,
  });
}

function getInstantBefore(durationMs) {
  return new Date(TEST_NOW.getTime() - durationMs).toISOString();
}

describe.each([
  ['places', buildPlace],
  ['pickups', buildPickup],
])('the rules that %s follow', (collection, buildRecord) => {
  function isPromptedAt(position, overrides = {}, input = {}) {
    const record = buildRecord({ id: 'record', ...LOCKER, ...overrides });
    return checkAt(position, { [collection]: [record], ...input }).promptedIds.includes('record');
  }

  it('prompts just inside 150 m', () => {
    expect(isPromptedAt(buildPosition(149.9))).toBe(true);
  });

  it('does not prompt just outside 150 m', () => {
    expect(isPromptedAt(buildPosition(150.1))).toBe(false);
  });

  it('keeps an active prompt through jitter across the edge', () => {
    expect(isPromptedAt(buildPosition(199), {}, { promptedIds: ['record'] })).toBe(true);
  });

  it('ends an active prompt 50 m outside the radius', () => {
    expect(isPromptedAt(buildPosition(201), {}, { promptedIds: ['record'] })).toBe(false);
  });

  it('prompts across the date line', () => {
    expect(isPromptedAt({ lat: -16.8, lng: -179.9995 }, { lat: -16.8, lng: 179.9995 })).toBe(true);
  });

  it('prompts at coordinates of zero', () => {
    expect(isPromptedAt({ lat: 0, lng: 0 }, { lat: 0, lng: 0 })).toBe(true);
  });

  it('never prompts without coordinates', () => {
    expect(isPromptedAt({ lat: 0, lng: 0 }, { lat: undefined, lng: undefined })).toBe(false);
  });

  it('stays silent until 6 h after lastPromptAt', () => {
    expect(isPromptedAt(LOCKER, { lastPromptAt: getInstantBefore(6 * HOUR_MS - 1) })).toBe(false);
  });

  it('prompts again 6 h after lastPromptAt', () => {
    expect(isPromptedAt(LOCKER, { lastPromptAt: getInstantBefore(6 * HOUR_MS) })).toBe(true);
  });

  it('prompts when the clock was set back a day since lastPromptAt', () => {
    expect(isPromptedAt(LOCKER, { lastPromptAt: getInstantBefore(-24 * HOUR_MS) })).toBe(true);
  });

  it('does not prompt on the fix that the record was saved with', () => {
    expect(isPromptedAt(LOCKER, {}, { savedFixTimestampsMs: { record: FIX_TIMESTAMP_MS } })).toBe(false);
  });

  it('prompts on the fix after the one that the record was saved with', () => {
    expect(isPromptedAt(LOCKER, {}, { savedFixTimestampsMs: { record: FIX_TIMESTAMP_MS - 1 } })).toBe(true);
  });
});

describe('a place', () => {
  it('uses its own radius', () => {
    const place = buildPlace({ ...LOCKER, radiusM: 400 });

    expect(checkAt(buildPosition(390), { places: [place] }).promptedIds).toEqual([place.id]);
  });

  it('records when its prompt begins', () => {
    const place = buildPlace(LOCKER);

    expect(checkAt(LOCKER, { places: [place] }).changedPlaces).toEqual([
      { ...place, lastPromptAt: TEST_NOW.toISOString() },
    ]);
  });

  it('is not rewritten while its prompt stays active', () => {
    const place = buildPlace({ ...LOCKER, lastPromptAt: getInstantBefore(HOUR_MS) });

    expect(checkAt(LOCKER, { places: [place], promptedIds: [place.id] }).changedPlaces).toEqual([]);
  });
});

describe('a pickup', () => {
  const dismissedPickup = buildPickup({ ...LOCKER, lastPromptAt: getInstantBefore(HOUR_MS) });

  it('does not prompt once collected', () => {
    const pickup = buildPickup({ ...LOCKER, status: 'collected' });

    expect(checkAt(LOCKER, { pickups: [pickup] }).promptedIds).toEqual([]);
  });

  it('stays dismissed through jitter across the edge', () => {
    expect(checkAt(buildPosition(199), { pickups: [dismissedPickup] }).changedPickups).toEqual([]);
  });

  it('is no longer dismissed 50 m outside the radius', () => {
    expect(checkAt(buildPosition(201), { pickups: [dismissedPickup] }).changedPickups).toEqual([
      { ...dismissedPickup, lastPromptAt: undefined },
    ]);
  });
});

describe('hasPromptableRecords', () => {
  it('ignores collected pickups and records without coordinates', () => {
    const pickups = [buildPickup(), buildPickup({ ...LOCKER, status: 'collected' })];

    expect(hasPromptableRecords({ places: [buildPlace()], pickups })).toBe(false);
  });
});
