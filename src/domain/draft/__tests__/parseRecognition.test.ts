import { createDraft } from '../createDraft';
import { getManualPrefill, parseRecognition } from '../parseRecognition';

const parse = (body) => parseRecognition(JSON.stringify(body));
const pickup = { kind: 'pickup', fields: { code: '007 915' } };

describe('parseRecognition', () => {
  it('defaults the category and repeat of a minimal reminder', () => {
    const { items } = parse({ kind: 'reminder', fields: { title: 'Rent', date: '2027-04-01' } });

    expect(items[0].fields).toMatchObject({ category: 'general', repeat: 'none' });
  });

  it.each([1, 72 * 3600])('accepts a countdown of %d s', (durationSec) => {
    expect(parse({ kind: 'countdown', fields: { durationSec } }).items).toHaveLength(1);
  });

  it.each([
    { kind: 'countdown', fields: { durationSec: 0 } },
    { kind: 'countdown', fields: { durationSec: 72 * 3600 + 1 } },
    { kind: 'reminder', fields: { title: 'Rent' } },
    { kind: 'reminder', fields: { title: ' ', date: '2027-04-01' } },
    { kind: 'reminder', fields: { title: 'Rent', date: '2027-02-30' } },
    { kind: 'pickup', fields: { code: 7915 } },
    { kind: 'recipe', fields: {} },
    null,
    [],
  ])('fails %j', (body) => {
    expect(parse(body)).toEqual({ failure: 'invalidResult' });
  });

  it('fails a body that is not JSON', () => {
    expect(parseRecognition('<html>Sign in to Wi-Fi</html>')).toEqual({ failure: 'invalidResult' });
  });

  it('reports `none` as nothing found', () => {
    expect(parse({ kind: 'none', fields: {} })).toEqual({ failure: 'nothingFound' });
  });

  it('leaves out and counts an invalid additional item', () => {
    const result = parse({ ...pickup, additionalItems: [pickup, { kind: 'pickup', fields: {} }] });

    expect(result).toEqual({ items: [pickup, pickup], omittedItemCount: 1 });
  });
});

it('prefills the manual form with the valid fields of an invalid result', () => {
  const rawJson = JSON.stringify({
    kind: 'reminder',
    fields: { title: 'Rent', date: 'soon', category: 'bill' },
  });

  const { values } = createDraft('draft', getManualPrefill(rawJson), new Date(2027, 2, 10));

  expect(values).toMatchObject({ kind: 'reminder', title: 'Rent', date: '2027-03-10', category: 'bill' });
});
