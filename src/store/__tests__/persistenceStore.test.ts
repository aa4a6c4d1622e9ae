import fc from 'fast-check';

import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { buildPlaces, launch, launchWithPlaces, listKeys, relaunch } from './launchPersistence';
import storedFormatV1 from './storedFormatV1.json';

const MANIFEST_KEY = 'snapdue/manifest';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  it('starts empty and writes nothing on a first launch', async () => {
    const app = await launch();
    await jest.runAllTimersAsync();

    expect(app.getStatus()).toMatchObject({ loadStatus: 'ready', hasSetAsideData: false });
    expect(app.storage.items.size).toBe(0);
  });

  it('opens every field of stored format version 1', async () => {
    const items = Object.entries(storedFormatV1).map(([key, value]) => [key, JSON.stringify(value)]);

    const { stores, getStatus } = await launch(createFakeStorage(items));

    expect(getStatus()).toMatchObject({ loadStatus: 'ready', hasSetAsideData: false });
    for (const [name, rowIds] of Object.entries(storedFormatV1[MANIFEST_KEY].rowIds)) {
      const expectedRecords = rowIds.flatMap((id) => storedFormatV1[`snapdue/rows/${name}/${id}`]);
      expect(stores[name].getState().records).toMatchObject(expectedRecords);
    }
  });

  it("loads a collection that is larger than Android's row limit", async () => {
    const { storage, getPlaces } = await launchWithPlaces(2000);

    expect(Buffer.byteLength(JSON.stringify(getPlaces()))).toBeGreaterThan(3_000_000);
    expect((await relaunch(storage)).getPlaces()).toEqual(getPlaces());
  });

  it('keeps unsaved changes when load is called again', async () => {
    const app = await launchWithPlaces(1);
    app.places.update('place-0', { name: 'Bakery' });

    await app.getStatus().load();

    expect(app.getPlaces()[0].name).toBe('Bakery');
  });
});

describe('writing', () => {
  it('writes a change after the current task, without a call to flush', async () => {
    const app = await launchWithPlaces(1);

    app.places.update('place-0', { name: 'Bakery' });
    await Promise.resolve();
    expect(app.storage.writtenKeys).toEqual([]);
    await jest.runAllTimersAsync();

    expect((await relaunch(app.storage)).getPlaces()[0].name).toBe('Bakery');
  });

  it('coalesces the changes of one task into one commit', async () => {
    const app = await launchWithPlaces(20);

    for (const { id } of app.getPlaces()) app.places.update(id, { radiusM: 50 });
    await jest.runAllTimersAsync();

    expect(app.storage.writtenKeys).toEqual([expect.stringContaining('rows/places'), MANIFEST_KEY]);
  });

  it.each([
    ['an edit', (places) => places.update('place-450', { radiusM: 50 })],
    ['a removal', (places) => places.remove('place-3')],
    ['an addition', (places) => places.put({ id: 'new', name: 'Bakery', radiusM: 150 })],
  ])('rewrites one row and the manifest for %s after a restart', async (_, applyChange) => {
    const app = await relaunch((await launchWithPlaces(1000)).storage);

    applyChange(app.places);
    await app.flush();

    expect(app.storage.writtenKeys).toEqual([expect.stringContaining('rows/places'), MANIFEST_KEY]);
  });

  it('packs records that were added one at a time into few rows', async () => {
    const app = await launch();

    for (const place of buildPlaces(150)) {
      app.places.put(place);
      await app.flush();
    }

    expect(listKeys(app.storage, 'rows/')).toHaveLength(3);
  });

  it("leaves other libraries' keys alone", async () => {
    const app = await launch(createFakeStorage([['other/rows/1', 'value']]));

    app.places.putAll(buildPlaces(1));
    await app.flush();

    expect(app.storage.items.get('other/rows/1')).toBe('value');
  });

  it('stores the final state of edits that interleave with running writes', async () => {
    const stepArbitrary = fc.record({
      action: fc.constantFrom('put', 'update', 'remove'),
      index: fc.nat(300),
      microtaskCount: fc.nat(12),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10 }), async (steps) => {
      const app = await launchWithPlaces(250);

      for (const { action, index, microtaskCount } of steps) {
        const id = `place-${index}`;
        if (action === 'put') app.places.put({ id, name: 'Bakery', radiusM: 150 });
        if (action === 'update') app.places.update(id, { features: 'x'.repeat(index * 100) });
        if (action === 'remove') app.places.remove(id);
        void app.flush();
        for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
      }
      await app.flush();

      expect((await relaunch(app.storage)).getPlaces()).toEqual(app.getPlaces());
    });

    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});
