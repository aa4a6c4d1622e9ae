import { buildPickup, buildPlace } from '../../../../test/buildRecords';
import { FAR_AWAY, LOCKER } from '../../../../test/positions';
import { listSavedLocations } from '../listSavedLocations';

function listNames({ places = [], pickups = [] }, name, excludedId = undefined) {
  return listSavedLocations({ places, pickups }, name, excludedId).map((location) => location.name);
}

describe('listSavedLocations', () => {
  it('lists the same name first, then an overlapping name, then the rest', () => {
    const places = [buildPlace(LOCKER)];
    const pickups = [buildPickup(LOCKER), buildPickup({ ...LOCKER, pointName: 'Locker 12, Elm Street' })];

    expect(listNames({ places, pickups }, 'locker 12')).toEqual([
      'Locker 12',
      'Locker 12, Elm Street',
      'Elm Pharmacy',
    ]);
  });

  it('lists a point once, at its latest location', () => {
    const pickups = [buildPickup(FAR_AWAY), buildPickup({ ...LOCKER, status: 'collected' })];

    expect(listSavedLocations({ places: [], pickups }, '')).toMatchObject([LOCKER]);
  });

  it('leaves out the record itself and records without coordinates', () => {
    const place = buildPlace(LOCKER);

    expect(listNames({ places: [place], pickups: [buildPickup()] }, '', place.id)).toEqual([]);
  });

  it('finds the same name among 500 places', () => {
    const places = Array.from({ length: 500 }, (_, index) =>
      buildPlace({ ...LOCKER, name: `Shop ${index}` }),
    );

    const names = listNames({ places }, 'Shop 3');

    expect([names[0], names.length]).toEqual(['Shop 3', 20]);
  });
});
