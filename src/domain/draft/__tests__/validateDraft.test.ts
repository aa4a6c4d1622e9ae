import { buildPickup } from '../../../../test/buildRecords';
import { createDraft } from '../createDraft';
import { changeDraftValues } from '../Draft';
import { validateDraft } from '../validateDraft';

function buildDraft(kind, values) {
  return changeDraftValues(createDraft('draft', { kind }, new Date(2027, 2, 10)), values);
}

it.each([
  ['reminder', { title: 'x'.repeat(60), note: 'x'.repeat(500) }, {}],
  ['reminder', { title: '  ' }, { title: { type: 'required' } }],
  ['reminder', { title: 'x'.repeat(61) }, { title: { type: 'tooLong', maxLength: 60 } }],
  ['reminder', { title: 'Rent', note: 'x'.repeat(501) }, { note: { type: 'tooLong', maxLength: 500 } }],
  [
    'reminder',
    { title: 'Rent', repeat: 'daily', repeatUntil: '2027-03-09' },
    { repeatUntil: { type: 'endsBeforeStart' } },
  ],
  ['reminder', { title: 'Rent', repeat: 'none', repeatUntil: '2027-03-09' }, {}],
  ['countdown', { durationSec: 0 }, { durationSec: { type: 'durationRange' } }],
  ['countdown', { durationSec: 72 * 3600 + 1 }, { durationSec: { type: 'durationRange' } }],
  ['place', {}, { title: { type: 'required' } }],
  ['pickup', { code: '12' }, { title: { type: 'required' } }],
])('validates a %s draft, case %#', (kind, values, expectedErrors) => {
  expect(validateDraft(buildDraft(kind, values), [])).toEqual(expectedErrors);
});

it('refuses an edit that would make two pickups the same', () => {
  const draft = { ...buildDraft('pickup', { code: 'a-4821', title: 'locker 12' }), recordId: 'other' };

  expect(validateDraft(draft, [buildPickup()])).toEqual({ code: { type: 'duplicatePickup' } });
});
