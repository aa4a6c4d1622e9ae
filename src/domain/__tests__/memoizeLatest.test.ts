import { memoizeLatest } from '../memoizeLatest';

it('computes again only when an argument changes', () => {
  const add = jest.fn((first, second) => first + second);
  const addMemoized = memoizeLatest(add);

  const sums = [addMemoized(1, 2), addMemoized(1, 2), addMemoized(1, 3)];

  expect(sums).toEqual([3, 3, 4]);
  expect(add).toHaveBeenCalledTimes(2);
});
