import { createRecordStores } from '../recordStore';
import { buildPlaces } from './launchPersistence';

const [first, second, third] = buildPlaces(3);
let store;

beforeEach(() => {
  store = createRecordStores().places;
  store.getState().putAll([first, second]);
});

it('appends a record with a new id', () => {
  store.getState().put(third);

  expect(store.getState().records).toEqual([first, second, third]);
});

it('replaces a record with a known id at its index', () => {
  store.getState().put({ ...first, name: 'Bakery' });

  expect(store.getState().records.map(({ name }) => name)).toEqual(['Bakery', second.name]);
});

it('replaces and appends several records in one notification', () => {
  const listener = jest.fn();
  store.subscribe(listener);

  store.getState().putAll([third, { ...first, name: 'Bakery' }]);

  expect(store.getState().records.map(({ name }) => name)).toEqual(['Bakery', second.name, third.name]);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('updates only the given fields', () => {
  store.getState().update(second.id, { radiusM: 50 });

  expect(store.getState().records).toEqual([first, { ...second, radiusM: 50 }]);
});

it('removes a record by id', () => {
  store.getState().remove(first.id);

  expect(store.getState().records).toEqual([second]);
});

it('notifies no subscriber when nothing changes', () => {
  const listener = jest.fn();
  store.subscribe(listener);

  store.getState().update('unknown', { radiusM: 50 });
  store.getState().remove('unknown');
  store.getState().putAll([]);

  expect(listener).not.toHaveBeenCalled();
});
