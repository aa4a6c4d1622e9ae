import assert from 'node:assert/strict';
import { it } from 'node:test';
import { buildPage, extractLayout } from '../../__tests__/buildPage';
import { extractItems } from '../../extractItems';

const THREE_TIMES = ['08:00', '14:00', '20:00'];
const TWO_TIMES = ['08:00', '20:00'];

function listDoses(layout: string, locale = 'en-US') {
  const { additionalItems = [], ...firstItem } = extractLayout(layout, locale);
  return [firstItem, ...additionalItems].flatMap((item) =>
    item.kind === 'reminder' && item.fields.repeat !== 'none' ? [item.fields] : [],
  );
}

const SCHEDULES: [title: string, layout: string, expectedTimes: string[]][] = [
  ['a count in words', 'Amoxicillin 500mg capsules\nTake ONE capsule THREE times a day', THREE_TIMES],
  ['a wrapped count', 'CVS pharmacy\nTAKE 1 TABLET BY MOUTH TWICE\nDAILY\nMETFORMIN 500 MG', TWO_TIMES],
  ['lost spaces', 'TAKE1TABLETBYMOUTH3TIMESDAILY\nQTY:21   REFILLS:0', THREE_TIMES],
  ['a single daily dose', 'Lisinopril 10 mg\nTake 1 tablet by mouth every day', ['08:00']],
  ['a bedtime dose', 'Atorvastatin 20mg tablets\nTake one at night', ['22:00']],
  ['a daily dose in the evening', 'Warfarin 3mg\nTake one tablet once daily in the evening', ['20:00']],
  [
    'named parts of the day',
    'Naproxen 250mg\nTake one tablet in the morning and one at night',
    ['08:00', '22:00'],
  ],
  ['an eight-hour interval', 'Cephalexin 500 mg\nTake 1 capsule every 8 hours', ['06:00', '14:00', '22:00']],
  ['a twelve-hour interval', 'Doxycycline 100mg\nTake one capsule every twelve hours', TWO_TIMES],
  ['printed times', 'Levetiracetam 500mg\nTake 1 tablet twice daily at 9am and 9pm', ['09:00', '21:00']],
  ['Latin abbreviations', 'Rx Penicillin V 250 mg\nSig: 1 tab po qid', ['08:00', '12:00', '16:00', '20:00']],
  ['a dose grid', 'Dr. Rao Clinic\nTab. Augmentin 625mg   1-0-1   x 5 days', TWO_TIMES],
  ['a count beside a meal instruction', 'Metformin 850mg\nTake one tablet twice a day with meals', TWO_TIMES],
  [
    'a count beside a maximum',
    'Sertraline 50mg\nTake one tablet daily.\nDo not take more than 2 times the dose.',
    ['08:00'],
  ],
  ['eye drops', 'Timolol 0.5% eye drops\nInstil one drop into each eye twice a day', TWO_TIMES],
  ['an inhaler', 'Beclometasone inhaler\nInhale 2 puffs morning and evening', TWO_TIMES],
  ['a Chinese count in numerals', '阿莫西林胶囊\n用法用量:口服,一次2粒,一日3次', THREE_TIMES],
  ['a Chinese count in words', '头孢克肟片\n每日两次 每次一片 饭后服用', TWO_TIMES],
  ['Chinese parts of the day', '硝苯地平片\n口服 早晚各一片', TWO_TIMES],
  ['a Chinese bedtime dose', '氯雷他定片\n用法:每晚睡前服用1片', ['22:00']],
  ['a Chinese interval', '阿奇霉素颗粒\n口服,每12小时一次', TWO_TIMES],
  ['a Taiwanese medicine bag', '藥名:普拿疼錠\n用法:每日三次,三餐飯後', THREE_TIMES],
];

for (const [title, layout, expectedTimes] of SCHEDULES) {
  it(`gives one daily reminder per dose for ${title}`, () => {
    assert.deepEqual(
      listDoses(layout).map(({ time, repeat, category }) => [time, repeat, category]),
      expectedTimes.map((time) => [time, 'daily', 'medicine']),
    );
  });
}

const UNSCHEDULED_DIRECTIONS = [
  'Take two tablets four times a day when required',
  'Take 1 tablet by mouth every 6 hours as\nneeded for pain',
  'Take one tablet up to three times a day',
  'Sig: 1 tab q8h PRN',
  'Take one tablet every other day',
  'Take one tablet twice a week',
  'Do not take more than 4 tablets a day',
  '必要时口服一片,一日3次',
];

for (const directions of UNSCHEDULED_DIRECTIONS) {
  it(`gives no schedule for ${JSON.stringify(directions)}`, () => {
    assert.deepEqual(listDoses(`Codeine 30mg tablets\n${directions}`), []);
  });
}

it('gives each dose of a course its full number of days, from its next occurrence', () => {
  const doses = listDoses('Amoxicillin 500mg\nTake one capsule three times a day for 7 days');

  assert.deepEqual(
    doses.map(({ date, repeatUntil }) => [date, repeatUntil]),
    [
      ['2027-03-11', '2027-03-17'],
      ['2027-03-10', '2027-03-16'],
      ['2027-03-10', '2027-03-16'],
    ],
  );
});

it('reads a Chinese course and writes a Chinese title', () => {
  const [dose] = listDoses('左氧氟沙星片\n口服,一日一次,连服5天', 'zh-CN');

  assert.deepEqual([dose?.title, dose?.repeatUntil], ['用药：左氧氟沙星片', '2027-03-15']);
});

it('repeats a weekly dose weekly', () => {
  const doses = listDoses('Methotrexate 2.5mg\nTake four tablets once a week in the morning');

  assert.deepEqual(
    doses.map(({ repeat }) => repeat),
    ['weekly'],
  );
});

it('quotes the directions in the note', () => {
  const [dose] = listDoses('Hill Pharmacy\nOMEPRAZOLE 20MG\nTake one capsule\ndaily before food\nMr J Smith');

  assert.deepEqual([dose?.title, dose?.note], ['Take Omeprazole 20mg', 'Take one capsule daily before food']);
});

it('schedules each drug of a prescription by its own directions', () => {
  const doses = listDoses(`
    1. Amoxicillin 500 mg
    Take one capsule twice daily
    2. Ibuprofen 400 mg
    Take one tablet three times a day as needed
    3. Cetirizine 10 mg
    Take one tablet at bedtime`);

  assert.deepEqual(
    doses.map(({ title, time }) => `${title} ${time}`),
    ['Take Amoxicillin 500 mg 08:00', 'Take Amoxicillin 500 mg 20:00', 'Take Cetirizine 10 mg 22:00'],
  );
});

it('flags a dose time that the label does not print', () => {
  assert.deepEqual(extractLayout('Ramipril 5mg\nTake one capsule daily').uncertainFields, ['time']);
});

it('names a drug whose form and strength wrap to the next line', () => {
  const [dose] = listDoses('TRIMETHOPRIM   Qty 6\nTABLETS 200mg\nTake ONE tablet twice a day');

  assert.equal(dose?.title, 'Take Trimethoprim Tablets 200mg');
});

it('flags the end of a tapering course', () => {
  const { uncertainFields } = extractLayout(
    'Prednisone 10 mg\nTake 2 tablets daily for 3 days, then 1 for 4 days',
  );

  assert.deepEqual(uncertainFields, ['time', 'repeatUntil']);
});

it('reads directions that name no drug', () => {
  assert.equal(listDoses('Take two tablets twice daily').length, 2);
});

it('does not take the refill choices of a prescription pad for "as needed"', () => {
  assert.equal(listDoses('Atenolol 50mg - 1 tab BID\n\nREFILL 0 1 2 3 PRN').length, 2);
});

it('reads a dose grid that is written with plus signs', () => {
  assert.equal(listDoses('Tab. Losartan 50mg\n1+0+1').length, 2);
});

it('separates brand names by their dose forms', () => {
  const doses = listDoses('Syp Tussen 5 ml TDS\nSyp Febrol 3 ml SOS');

  assert.deepEqual(
    doses.map(({ title }) => title),
    Array(3).fill('Take Tussen'),
  );
});

it('flags a drug name that is faintly read', () => {
  const page = buildPage('Ramipril 5mg\nTake one capsule daily', 0.88);

  const { response } = extractItems(page, { locale: 'en-US', capturedAt: '2027-03-10T10:00' });

  assert.deepEqual(response.uncertainFields, ['title', 'time']);
});
