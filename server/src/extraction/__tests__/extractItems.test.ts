import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runInNewContext } from 'node:vm';
import { recognizedItemSchema } from '@snapdue/common/recognition';
import fc from 'fast-check';
import { extractItems } from '../extractItems';
import { buildPage, extractLayout } from './buildPage';

const CONTEXT = { locale: 'en-US', capturedAt: '2027-03-10T10:00' };
const FRAGMENTS = `
  Due date|Invoice|Net 999|$1,204.75|Best before|EXP|MFG|保质期|9999个月|半年|生产日期|Take one tablet|twice daily|for 0 days|
  every 0 hours|0-0-0|Amoxicillin 500mg|Flight|BA 117|Boarding|Departs|From|To|Seat|Appointment|tomorrow|Doors|Ticket|Row|
  29/02/2028|31/12/99|00/00/00|0000-00-00|29 FEB|MAR 27|2027年13月|116/03/15|十十点|23:59|12am|1045A|取件码|Pickup code|A-1024|
  Open|Mon-Fri|9am-5pm|Remaining|1:25|Cook 3 min|😀|:|→`
  .split('|')
  .map((fragment) => fragment.trim());
// Generous: it only has to tell polynomial or exponential backtracking from a linear scan.
const HANG_TIMEOUT_MS = 30_000;

const lineArbitrary = fc.record({
  text: fc
    .array(fc.oneof({ arbitrary: fc.constantFrom(...FRAGMENTS), weight: 6 }, fc.string({ unit: 'binary' })), {
      maxLength: 5,
    })
    .map((fragments) => fragments.join(' ')),
  confidence: fc.double({ min: 0.5, max: 1, noNaN: true }),
  box: fc.record({ left: fc.nat(600), top: fc.nat(600), width: fc.nat(400), height: fc.nat(60) }),
});

it('returns only schema-valid items for any page', () => {
  const localeArbitrary = fc.constantFrom('en-US', 'en-GB', 'zh-Hans-CN', 'fr', '');
  fc.assert(
    fc.property(fc.array(lineArbitrary, { maxLength: 12 }), localeArbitrary, (lines, locale) => {
      const { response, score } = extractItems({ width: 1000, height: 1000, lines }, { ...CONTEXT, locale });

      for (const item of [response, ...(response.additionalItems ?? [])]) recognizedItemSchema.parse(item);
      assert.equal(score === 0, response.kind === 'none');
    }),
    { seed: 5, numRuns: 200 },
  );
});

for (const unit of [
  '1',
  '1 ',
  '1/',
  '1:',
  'Aa ',
  'A',
  '一',
  '站',
  'to ',
  'due 1/1/27 ',
  'take 1 tab ',
  'exp ',
]) {
  it(`terminates on a page filled with "${unit}"`, () => {
    const rows = ['Flight ticket invoice tablets 15 Mar 2027 10:30', ...Array(60).fill(unit.repeat(500))];
    const extractPage = () => extractItems(buildPage(rows.join('\n')), CONTEXT).response;

    // A test's own timeout cannot interrupt a regular expression; the timeout of a VM script can.
    const response = runInNewContext('extractPage()', { extractPage }, { timeout: HANG_TIMEOUT_MS });

    assert.ok(recognizedItemSchema.safeParse(response).success);
  });
}

it('returns none with no fields for a page without text', () => {
  assert.deepEqual(extractItems(buildPage(''), CONTEXT), {
    response: { kind: 'none', fields: {} },
    score: 0,
  });
});

it('prefills the manual form with the largest line and the legible text', () => {
  assert.deepEqual(extractLayout('Welcome to\n# Maple Grove').fields, {
    title: 'Maple Grove',
    note: 'Welcome to\nMaple Grove',
  });
});

it('shortens a title that is too long', () => {
  const { fields } = extractLayout(
    'Appointment 15 March 2027 10:30\nThe Royal Northern Counties Orthopaedic Hospital',
  );

  assert.deepEqual(fields, {
    ...fields,
    title: 'Appointment: The Royal Northern Counties Orthopaedic Hospit…',
  });
});

it("ignores the clock in a screenshot's status bar", () => {
  const page = buildPage('Flight BA117   Seat 14A\n15 Mar 2027\n\n18:40');
  const clock = { text: '9:41', confidence: 1, box: { left: 30, top: 20, width: 50, height: 24 } };

  const { fields } = extractItems({ ...page, height: 1300, lines: [clock, ...page.lines] }, CONTEXT).response;

  assert.deepEqual(fields, { ...fields, time: '18:40' });
});

it('flags a date that OCR read with low confidence', () => {
  const { response } = extractItems(buildPage('Best before 15 APR 2027', 0.7), CONTEXT);

  assert.deepEqual(response.uncertainFields, ['date']);
});
