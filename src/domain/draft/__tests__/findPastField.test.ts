import { createDraft } from '../createDraft';
import { findPastField } from '../findPastField';

const NOW = new Date(2027, 2, 10, 10, 0, 30);
const buildDraft = (fields) => createDraft('draft', { kind: 'reminder', fields }, NOW);

it.each([
  ['date', { date: '2027-03-09' }],
  ['time', { date: '2027-03-10', time: '09:59' }],
  ['time', { date: '2027-03-10', time: '10:00' }],
  [undefined, { date: '2027-03-10', time: '10:01' }],
  [undefined, { date: '2027-03-10' }],
  [undefined, { date: '2027-03-11', time: '08:00' }],
  [undefined, { date: '2027-03-09', repeat: 'daily' }],
])('returns %s for %j', (expected, fields) => {
  expect(findPastField(buildDraft(fields), NOW)).toBe(expected);
});

it('ignores a saved reminder that is being edited', () => {
  const draft = { ...buildDraft({ date: '2027-03-09' }), recordId: 'gas' };

  expect(findPastField(draft, NOW)).toBeUndefined();
});
