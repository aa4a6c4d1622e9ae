import assert from 'node:assert/strict';
import { it } from 'node:test';
import { buildPage } from '../../__tests__/buildPage';
import { defineLabels } from '../../text/assignLabels';
import { readDates } from '../readPage';

const LABELS = defineLabels({ target: 'on' });

function readFirstDate(text: string, locale = 'en-GB', capturedAt = '2027-03-10T10:00') {
  const [date] = readDates(buildPage(`On ${text}`), { locale, capturedAt }, LABELS, () => ({
    minDays: -30,
    maxDays: 1000,
    monthOnly: 'accepted',
  }));
  return date && { date: date.date, isUncertain: date.isUncertain };
}

const SPELLINGS = `
  15/04/2027 | 15-4-27 | 15.04.27 | 15 04 2027 | 150427 | 15042027 | 2027-04-15 | 2027/4/15 | 2027. 04. 15 | 20270415 |
  15 April 2027 | 15th of April, 2027 | 15APR27 | 15-Apr-27 | 15APR | April 15, 2027 | Apr. 15th | APR1527 | APR152027 |
  2027 APR 15 | 2027 AL 15 | 2027年4月15日 | 4月15号 | 116年04月15日 | 116/04/15 | 15/04/2714:30 | 2027-04-1508:00 |
  l5/O4/2O27 | 1S/04/27 | 15 4PR 2027 | APB 15 2027`;

for (const spelling of SPELLINGS.split('|').map((text) => text.trim())) {
  it(`reads "${spelling}" as 15 April 2027`, () => {
    assert.deepEqual(readFirstDate(spelling), { date: '2027-04-15', isUncertain: false });
  });
}

for (const text of ['31/02/2027', '00/00/00', '£12.04', '10:30-11:30', '555-0142']) {
  it(`finds no date in "${text}"`, () => {
    assert.equal(readFirstDate(text), undefined);
  });
}

it('settles the order of day and month by locale', () => {
  const dates = ['en-GB', 'en-US'].map((locale) => readFirstDate('04/05/2027', locale)?.date);

  assert.deepEqual(dates, ['2027-05-04', '2027-04-05']);
});

it("prefers the order of the document's other dates to the locale", () => {
  assert.deepEqual(readFirstDate('04/05/2027\n\n\nIssued 25/02/2027', 'en-US'), {
    date: '2027-05-04',
    isUncertain: false,
  });
});

it('flags an order that nothing settles', () => {
  assert.equal(readFirstDate('04/05/2027', 'zh-CN')?.isUncertain, true);
});

it('flags a past date whose other order is upcoming', () => {
  assert.deepEqual(readFirstDate('05/01/2027'), { date: '2027-05-01', isUncertain: true });
});

it('flags a date that contradicts its weekday', () => {
  assert.equal(readFirstDate('Friday 15 April 2027')?.isUncertain, true);
});

it('infers the next year for a January date captured in December', () => {
  assert.equal(readFirstDate('3 Jan', 'en-GB', '2027-12-28T09:00')?.date, '2028-01-03');
});

it('infers the previous year for a December date captured in January', () => {
  assert.equal(readFirstDate('30 Dec', 'en-GB', '2028-01-02T09:00')?.date, '2027-12-30');
});

it("reads a month without a day as the month's last day", () => {
  assert.equal(readFirstDate('02/2028')?.date, '2028-02-29');
});

for (const text of ['23/19/2027', '2027.19.23', '23/10/2827', 'OCT 23 2927']) {
  it(`repairs the slashed zero in "${text}" and flags the date`, () => {
    assert.deepEqual(readFirstDate(text), { date: '2027-10-23', isUncertain: true });
  });
}
