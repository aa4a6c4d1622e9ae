import assert from 'node:assert/strict';
import { it } from 'node:test';
import { buildPage } from '../../__tests__/buildPage';
import { itReads } from '../../__tests__/itReads';
import { extractItems } from '../../extractItems';

itReads(
  'a bare stamp below a brand by its lot code',
  'en-US',
  `
  Zesto Original
  08/15/2027 L4411`,
  { date: '2027-08-15', uncertainFields: ['title', 'date', 'category'] },
);

itReads(
  'a stamp that is labelled with initials',
  'en-GB',
  `
  P:01/02/27
  E:01/02/28`,
  { title: 'Expires: Item', date: '2028-02-01', uncertainFields: ['category'] },
);

itReads(
  'a stamp that lost its second separator, flagged',
  'en-GB',
  `
  Cetirizine Tablets
  Exp. Date: 21.0928`,
  { date: '2028-09-21', uncertainFields: ['date'] },
);

itReads(
  'an unnamed box with a batch caption as medicine',
  'en-GB',
  `
  Batch No.   KT2207
  Exp. Date   14/08/2028`,
  { category: 'medicine', uncertainFields: ['category'] },
);

itReads(
  'the deadline for refills, flagged',
  'en-US',
  `
  Loratadine 10mg
  Refills expire: 01/20/2028`,
  { date: '2028-01-20', uncertainFields: ['date'] },
);

it('finds a stamp among print in a script that OCR cannot read', () => {
  const noise = buildPage(Array(30).fill('Hlo品 yRo').join('\n'), 0.6);
  const stamp = buildPage(`${'\n'.repeat(32)}2027.07.03`);
  const page = { ...stamp, lines: [...noise.lines, ...stamp.lines] };

  const { fields } = extractItems(page, { locale: 'en-US', capturedAt: '2027-03-10T10:00' }).response;

  assert.deepEqual([fields.title, fields.date], ['Expires: Item', '2027-07-03']);
});

itReads('a stamp with stray spaces, flagged', 'en-US', 'Wheat Crackers\nBEST BEFORE:\n2 8SEP2 027', {
  date: '2027-09-28',
  uncertainFields: ['date'],
});
