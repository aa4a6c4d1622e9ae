import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { buildPlaces, launch, launchWithPlaces, listKeys, relaunch } from './launchPersistence';

const MANIFEST_KEY = 'snapdue/manifest';
const PICKUP = {
  id: 'pickup',
  code: 'A-4821',
  pointName: 'Locker 12',
  status: 'pending',
  createdAt: '2027-03-10T08:00:00.000Z',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getRecords({ stores }) {
  return [...stores.places.getState().records, ...stores.pickups.getState().records];
}

function getSetAsideTexts(storage) {
  return listKeys(storage, 'setAside/').map((key) => storage.items.get(key));
}

async function createStorageWithInvalidRecord() {
  const { storage } = await launchWithPlaces(3);
  const [key] = listKeys(storage, 'rows/');
  storage.items.set(key, storage.items.get(key).replace('"name":"Place 1"', '"name":42'));
  return storage;
}

describe('a kill during a write', () => {
  it.each([
    ['the first write', 0],
    ['a later write', 150],
  ])('leaves the old data or the new, whole, after each step of %s', async (_, placeCount) => {
    const outcomes = [];

    for (let stepCount = 0; stepCount <= 8; stepCount += 1) {
      const app = await launchWithPlaces(placeCount);
      const oldRecords = getRecords(app);
      app.storage.faults.remainingMutationCount = stepCount;
      app.places.putAll(buildPlaces(250).map((place) => ({ ...place, radiusM: 50 })));
      app.stores.pickups.getState().put(PICKUP);

      const isStored = await app.flush();

      const restartedApp = await relaunch(app.storage);
      expect(getRecords(restartedApp)).toEqual(isStored ? getRecords(app) : oldRecords);
      expect(restartedApp.getStatus().hasSetAsideData).toBe(false);
      outcomes.push(isStored);
    }

    expect(new Set(outcomes)).toEqual(new Set([false, true]));
  });

  it('leaves rows that the next write removes', async () => {
    const app = await launchWithPlaces(1);
    app.storage.faults.remainingMutationCount = 1;
    app.stores.pickups.getState().put(PICKUP);
    await app.flush();
    const restartedApp = await relaunch(app.storage);

    restartedApp.places.update('place-0', { name: 'Bakery' });
    await restartedApp.flush();

    expect(listKeys(restartedApp.storage, 'rows/')).toEqual([expect.stringContaining('places')]);
  });

  it.each([0, 1, 2, 3, 4])('keeps an invalid record after step %i of setting it aside', async (stepCount) => {
    const app = await relaunch(await createStorageWithInvalidRecord());
    app.storage.faults.remainingMutationCount = stepCount;
    await app.flush();

    const restartedApp = await relaunch(app.storage);
    await restartedApp.flush();

    expect(restartedApp.getPlaces()).toHaveLength(2);
    expect(getSetAsideTexts(restartedApp.storage)).toEqual([expect.stringContaining('place-1')]);
  });
});

describe('a rejected read', () => {
  it.each(['manifest', 'rows'])('of the %s is reported and never followed by a write', async (keyPart) => {
    const { storage } = await launchWithPlaces(2);
    const storedItems = new Map(storage.items);
    storage.faults.rejectsRead = (key) => key.includes(keyPart);

    const app = await launch(storage);
    app.stores.pickups.getState().put(PICKUP);
    await jest.runAllTimersAsync();

    expect(app.getStatus().loadStatus).toBe('readFailed');
    expect(await app.flush()).toBe(false);
    expect(storage.items).toEqual(storedItems);
  });

  it('stays a failure on a retry when the storage has unlisted the key, as iOS does', async () => {
    const { storage } = await launchWithPlaces(2);
    const [rowKey] = listKeys(storage, 'rows/');
    storage.faults.rejectsRead = (key) => key === rowKey && storage.items.delete(key);
    const app = await launch(storage);

    await app.getStatus().load();
    await jest.runAllTimersAsync();

    expect(app.getStatus().loadStatus).toBe('readFailed');
    expect(storage.writtenKeys).toEqual([]);
  });

  it('loads everything on a retry', async () => {
    const { storage } = await launchWithPlaces(2);
    storage.faults.rejectsRead = () => true;
    const app = await launch(storage);

    storage.faults.rejectsRead = undefined;
    await app.getStatus().load();

    expect(app.getStatus().loadStatus).toBe('ready');
    expect(app.getPlaces()).toEqual(buildPlaces(2));
  });
});

describe('a rejected write', () => {
  async function launchWithFailedWrite(keyPart) {
    const app = await launchWithPlaces(2);
    app.storage.faults.rejectsWrite = (key) => key.includes(keyPart);
    app.places.remove('place-0');
    app.stores.pickups.getState().put(PICKUP);
    await jest.runAllTimersAsync();
    return app;
  }

  it.each(['manifest', 'pickups'])('of the %s is reported and keeps the old data', async (keyPart) => {
    const app = await launchWithFailedWrite(keyPart);

    expect(app.getStatus().failedWriteCount).toBe(1);
    expect(getRecords(await relaunch(app.storage))).toEqual(buildPlaces(2));
  });

  it('is completed by a retry', async () => {
    const app = await launchWithFailedWrite('manifest');

    app.storage.faults.rejectsWrite = undefined;

    expect(await app.flush()).toBe(true);
    expect(app.getStatus().failedWriteCount).toBe(0);
    expect(getRecords(await relaunch(app.storage))).toEqual([buildPlaces(2)[1], PICKUP]);
  });

  it.each(['manifest', 'pickups'])('of the %s takes no more space with each retry', async (keyPart) => {
    const app = await launchWithFailedWrite(keyPart);
    const itemCount = app.storage.items.size;

    await app.flush();
    await app.flush();

    expect(app.storage.items.size).toBe(itemCount);
  });

  it('loses nothing when it took effect and the change is then undone', async () => {
    const app = await launchWithPlaces(1);
    const [place] = app.getPlaces();
    const { setItem } = app.storage;
    jest.spyOn(app.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await setItem(key, value);
      throw new Error('fsync failed');
    });
    app.places.remove(place.id);
    expect(await app.flush()).toBe(false);

    app.places.put(place);
    await app.flush();

    expect((await relaunch(app.storage)).getPlaces()).toEqual([place]);
  });

  it('is reported for a record that Android could not read back', async () => {
    const app = await launchWithPlaces(1);

    app.places.update('place-0', { features: '药'.repeat(800_000) });

    expect(await app.flush()).toBe(false);
    expect((await relaunch(app.storage)).getPlaces()).toEqual(buildPlaces(1));
  });
});

describe('damaged data', () => {
  it('sets an invalid record aside and loads the rest', async () => {
    const app = await relaunch(await createStorageWithInvalidRecord());
    await jest.runAllTimersAsync();

    expect(app.getStatus()).toMatchObject({ loadStatus: 'ready', hasSetAsideData: true });
    expect(app.getPlaces().map(({ id }) => id)).toEqual(['place-0', 'place-2']);
    expect(getSetAsideTexts(app.storage).map(JSON.parse)).toEqual([[{ ...buildPlaces(2)[1], name: 42 }]]);
  });

  it('reports an invalid record on one launch only', async () => {
    const app = await relaunch(await createStorageWithInvalidRecord());
    await jest.runAllTimersAsync();

    expect((await relaunch(app.storage)).getStatus().hasSetAsideData).toBe(false);
  });

  it('sets a row of truncated JSON aside unchanged and loads the records before the cut', async () => {
    const { storage } = await launchWithPlaces(250);
    const [key] = listKeys(storage, 'rows/');
    const rowRecordCount = JSON.parse(storage.items.get(key)).length;
    const truncatedText = storage.items.get(key).split('Place 7')[0];
    storage.items.set(key, truncatedText);

    const app = await relaunch(storage);
    await jest.runAllTimersAsync();

    expect(app.getStatus().hasSetAsideData).toBe(true);
    expect(app.getPlaces()).toEqual([...buildPlaces(7), ...buildPlaces(250).slice(rowRecordCount)]);
    expect(getSetAsideTexts(app.storage)).toEqual([truncatedText]);
  });

  it('loses only the record that a corrupt character falls in', async () => {
    const { storage } = await launchWithPlaces(3);
    const [key] = listKeys(storage, 'rows/');
    storage.items.set(key, storage.items.get(key).replace('Place 1', 'Place"1'));

    expect((await relaunch(storage)).getPlaces().map(({ id }) => id)).toEqual(['place-0', 'place-2']);
  });

  it('reports a missing row', async () => {
    const { storage } = await launchWithPlaces(1);
    storage.items.delete(listKeys(storage, 'rows/')[0]);

    expect((await relaunch(storage)).getStatus()).toMatchObject({
      loadStatus: 'ready',
      hasSetAsideData: true,
    });
  });

  it.each([
    ['truncated', (items) => items.set(MANIFEST_KEY, '{"version":1,"row')],
    ['missing', (items) => items.delete(MANIFEST_KEY)],
  ])('rebuilds a %s manifest from the rows', async (_, corruptItems) => {
    const { storage } = await launchWithPlaces(250);
    corruptItems(storage.items);

    const app = await relaunch(storage);
    await jest.runAllTimersAsync();

    const restartedApp = await relaunch(app.storage);
    expect(app.getStatus().hasSetAsideData).toBe(true);
    expect(restartedApp.getStatus().hasSetAsideData).toBe(false);
    expect(restartedApp.getPlaces()).toEqual(buildPlaces(250));
  });

  it('takes the later of two versions of a record when it rebuilds the manifest', async () => {
    const createRow = (name) => JSON.stringify([{ id: 'place', name, radiusM: 150 }]);
    const storage = createFakeStorage([
      ['snapdue/rows/places/10', createRow('Later')],
      ['snapdue/rows/places/9', createRow('Earlier')],
    ]);

    expect((await launch(storage)).getPlaces().map(({ name }) => name)).toEqual(['Later']);
  });
});

it('neither loads nor overwrites the data of a newer version', async () => {
  const storage = createFakeStorage([[MANIFEST_KEY, '{"version":2,"tables":[]}']]);

  const app = await launch(storage);
  app.stores.pickups.getState().put(PICKUP);

  expect(app.getStatus().loadStatus).toBe('newerVersion');
  expect(await app.flush()).toBe(false);
  expect(storage.writtenKeys).toEqual([]);
});
