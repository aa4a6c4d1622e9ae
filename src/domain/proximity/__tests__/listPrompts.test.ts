import { buildPickup, buildPlace } from '../../../../test/buildRecords';
import { buildPosition, FAR_AWAY, LOCKER } from '../../../../test/positions';
import { listPrompts } from '../listPrompts';

function listAllPrompts({ places = [], pickups = [] }) {
  const promptedIds = [...places, ...pickups].map(({ id }) => id);
  return listPrompts({ places, pickups }, promptedIds, LOCKER);
}

describe('listPrompts', () => {
  it('gives the pickups of one point one prompt, whatever the case and spacing of its name', () => {
    const pickups = [buildPickup(LOCKER), buildPickup({ ...LOCKER, pointName: 'LOCKER12', code: 'B-7' })];

    expect(listAllPrompts({ pickups }).map(({ records }) => records)).toEqual([pickups]);
  });

  it('puts pickups before places, and each nearest first', () => {
    const places = [buildPlace({ ...buildPosition(90), name: 'D' }), buildPlace({ ...LOCKER, name: 'C' })];
    const pickups = [
      buildPickup({ ...buildPosition(120), pointName: 'B' }),
      buildPickup({ ...buildPosition(60), pointName: 'A' }),
    ];

    expect(listAllPrompts({ places, pickups }).map(({ name }) => name)).toEqual(['A', 'B', 'C', 'D']);
  });

  it.each([
    ['collected', { ...LOCKER, status: 'collected' }],
    ['moved', FAR_AWAY],
    ['cleared of its location', {}],
  ])('drops a pickup that was %s since the check', (_change, overrides) => {
    expect(listAllPrompts({ pickups: [buildPickup(overrides)] })).toEqual([]);
  });
});
