import { createDraft } from '../createDraft';

it.each([
  [9, '10:00'],
  [23, '23:59'],
])('offers a time that is still ahead at %d:20', (hour, expectedTime) => {
  const { values } = createDraft('draft', { kind: 'reminder' }, new Date(2027, 2, 10, hour, 20));

  expect(values.time).toBe(expectedTime);
});

it('marks the title as uncertain for an uncertain pickup point', () => {
  const draft = createDraft('draft', { kind: 'pickup', uncertainFields: ['pointName'] }, new Date());

  expect(draft.uncertainFields).toEqual(['title']);
});

it('offers no other units for an uncertain cooking time', () => {
  const source = { kind: 'countdown', fields: { durationSec: 180 }, uncertainFields: ['durationSec'] };

  expect(createDraft('draft', source, new Date()).durationAlternativesSec).toBeUndefined();
});
