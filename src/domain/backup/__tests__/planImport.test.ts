import {
  buildCountdown,
  buildCountdownType,
  buildPickup,
  buildPlace,
  TEST_NOW,
} from '../../../../test/buildRecords';
import { planImport } from '../planImport';

const EMPTY = { countdowns: [], countdownTypes: [], reminders: [], places: [], pickups: [] };

function createPlan(local, imported, now = TEST_NOW) {
  return planImport({ ...EMPTY, ...local }, { ...EMPTY, ...imported }, 5, now);
}

function buildCountdowns(count, overrides = {}) {
  return Array.from({ length: count }, () => buildCountdown(overrides));
}

it("adds new ids and keeps the phone's version of a known id", () => {
  const [knownPlace, newPlace] = [buildPlace(), buildPlace()];

  const plan = createPlan(
    { places: [{ ...knownPlace, name: 'Edited' }] },
    { places: [knownPlace, newPlace] },
  );

  expect(plan).toEqual({ additions: { ...EMPTY, places: [newPlace] }, existingCount: 1, endedTimerCount: 0 });
});

it('carries over the usage of a built-in type that the phone has not used', () => {
  const tea = buildCountdownType({ id: 'tea', builtIn: true, useCount: 9 });

  expect(createPlan({}, { countdownTypes: [tea] }).additions.countdownTypes).toEqual([tea]);
});

it('leaves out a pickup whose code and point are pending on the phone', () => {
  const plan = createPlan({ pickups: [buildPickup()] }, { pickups: [buildPickup()] });

  expect(plan).toMatchObject({ additions: { pickups: [] }, existingCount: 1 });
});

it('adds a pending pickup whose code was collected earlier on the phone', () => {
  const plan = createPlan({ pickups: [buildPickup({ status: 'collected' })] }, { pickups: [buildPickup()] });

  expect(plan.additions.pickups).toHaveLength(1);
});

it('ends the running and paused timers that exceed the limit', () => {
  const imported = [...buildCountdowns(3), buildCountdown({ state: 'paused', pausedRemainingSec: 60 })];

  const plan = createPlan({ countdowns: buildCountdowns(3) }, { countdowns: imported });

  expect(plan.additions.countdowns.map(({ state }) => state)).toEqual([
    'running',
    'running',
    'ended',
    'ended',
  ]);
  expect(plan.endedTimerCount).toBe(2);
});

it('finishes a timer that ran out at its real end time, without taking a slot', () => {
  const oneHourLater = new Date(TEST_NOW.getTime() + 3_600_000);
  const imported = [buildCountdown({ durationSec: 180 }), ...buildCountdowns(5, { durationSec: 7200 })];

  const plan = createPlan({}, { countdowns: imported }, oneHourLater);

  const finishedAt = new Date(TEST_NOW.getTime() + 180_000).toISOString();
  expect(plan.additions.countdowns[0]).toMatchObject({ state: 'finished', finishedAt });
  expect(plan.endedTimerCount).toBe(0);
});
