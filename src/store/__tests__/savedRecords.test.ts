import fc from 'fast-check';

import { buildCountdown, buildPickup, buildPlace, buildReminder } from '../../domain/draft/buildRecords';
import { createDraft } from '../../domain/draft/createDraft';
import { DRAFT_KINDS, KIND_COLLECTIONS } from '../../domain/draft/Draft';
import { validateDraft } from '../../domain/draft/validateDraft';
import { RECORD_SCHEMAS } from '../../domain/records';

const NOW = new Date('2027-03-10T10:00:00Z');
const BUILDERS = {
  countdown: buildCountdown,
  reminder: buildReminder,
  place: buildPlace,
  pickup: buildPickup,
};

const textArbitrary = fc.oneof(
  fc.constantFrom('', ' ', '\u00a0', '药'.repeat(60), '🍜'.repeat(60), 'x'.repeat(501)),
  fc.string({ unit: 'binary' }),
);
const dateArbitrary = fc.constantFrom('2027-03-10', '2027-02-30', '9999-12-31', '+010000-01', '');
const fieldsArbitrary = fc.record(
  {
    title: textArbitrary,
    typeId: textArbitrary,
    placeName: textArbitrary,
    note: textArbitrary,
    hours: textArbitrary,
    code: textArbitrary,
    durationSec: fc.oneof(fc.integer({ min: -1, max: 300_000 }), fc.double()),
    date: dateArbitrary,
    repeatUntil: dateArbitrary,
    time: fc.constantFrom('00:00', '24:00', '9:00', '09:00:00'),
    repeat: fc.constantFrom('none', 'daily', 'yearly'),
  },
  { requiredKeys: ['title', 'code'] },
);

it.each(DRAFT_KINDS)('builds a %s that loads again from any draft that passes validation', (kind) => {
  const property = fc.property(fieldsArbitrary, (fields) => {
    const draft = createDraft('draft', { kind, fields }, NOW);
    fc.pre(Object.keys(validateDraft(draft, [])).length === 0);

    const json = JSON.stringify(BUILDERS[kind](draft.values, { id: 'record', now: NOW }));

    expect(RECORD_SCHEMAS[KIND_COLLECTIONS[kind]].safeParse(JSON.parse(json)).error).toBeUndefined();
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
