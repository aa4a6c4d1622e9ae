import { itReads } from '../../__tests__/itReads';

itReads(
  'a British use-by date without a year',
  'en-GB',
  `
  # SEMI SKIMMED MILK
  Keep refrigerated
  USE BY
  18 MAR`,
  { title: 'Use by: Semi Skimmed Milk', date: '2027-03-18', time: undefined, category: 'food' },
);

itReads(
  'the use-by date, not the display-until date',
  'en-GB',
  `
  # Chicken Thighs
  Display until    Use by
  12 MAR           14 MAR`,
  { date: '2027-03-14' },
);

itReads(
  'a US stamp with a plant code and time',
  'en-US',
  `
  # Greek Yogurt
  BEST IF USED BY 04/05/27 PLT 36-112 08:41`,
  { title: 'Best before: Greek Yogurt', date: '2027-04-05' },
);

itReads(
  'the same digits day first in Australia',
  'en-AU',
  `
  # Tasty Cheese
  BEST BEFORE 04/05/27`,
  { date: '2027-05-04' },
);

itReads('a stamp with its spaces lost', 'en-US', 'BESTBYOCT0527L2', { date: '2027-10-05', category: 'food' });

itReads('a stamp with the start of its label out of sight', 'en-US', 'T IF USED BY 04/22/2714:07', {
  date: '2027-04-22',
});

itReads('a month name with a misread letter', 'en-GB', 'BB 090CT27 L7068', { date: '2027-10-09' });

itReads('slashes misread as digits, flagged', 'en-US', 'SELL BY 0671412027', {
  date: '2027-06-14',
  uncertainFields: ['date'],
});

itReads(
  '"best before end" as the month\'s last day',
  'en-GB',
  `
  # Chopped Tomatoes
  Best before end: FEB 28`,
  { date: '2028-02-29' },
);

itReads(
  'a month and day in the US',
  'en-US',
  `
  # Large Eggs
  SELL BY MAR 28 P1065 059`,
  { date: '2027-03-28' },
);

itReads(
  'a Canadian bilingual date',
  'en-CA',
  `
  # Orange Juice
  BB/MA 2027 MA 17`,
  { date: '2027-05-17' },
);

itReads('six digits after a label', 'en-GB', 'LOT 704512   BBE 210827', { date: '2027-08-21' });

itReads(
  'the expiry beside a packing date',
  'en-IN',
  `
  # Masala Chips
  PKD: 15/02/27   USE BY: 14/08/27
  MRP Rs 20.00`,
  { date: '2027-08-14' },
);

itReads(
  'stamps that are offset from their labels, flagged',
  'en-IN',
  `
  Net weight 200g
  Mfg date:
  Use by:     02/02/27
              01/11/27`,
  { date: '2027-11-01', uncertainFields: ['date'] },
);

itReads(
  'a shelf life in words',
  'en-IN',
  `
  # Glucose Biscuits
  BEST BEFORE NINE MONTHS FROM PACKAGING
  PKD 12/01/2027`,
  { date: '2027-10-12' },
);

itReads(
  'the date, not the period after opening',
  'en-GB',
  `
  # Pasta Sauce
  Once opened use within 3 days
  Best before: 03.12.2027`,
  { date: '2027-12-03' },
);

itReads(
  'a stamp far from its label',
  'en-GB',
  `
  30 09 2027 L2231




  # Smooth Peanut Butter
  Ingredients: roasted peanuts, salt



  Best before: see lid`,
  { date: '2027-09-30' },
);

itReads(
  'a bare stamp, flagged',
  'en-US',
  `
  # Corn Tortillas
  JUL 19 2027 A3 11:52`,
  { date: '2027-07-19', category: 'food', uncertainFields: ['date'] },
);

itReads(
  'a year-first stamp on an import',
  'en-US',
  `
  # Rice Crackers
  EXP 27.08.13`,
  { date: '2027-08-13' },
);

itReads(
  'the later of two bare stamps',
  'en-GB',
  `
  2027.01.20 A2
  2028.01.19`,
  { date: '2028-01-19', uncertainFields: ['date', 'category'] },
);

itReads(
  'food that has just expired',
  'en-GB',
  `
  # Smoked Salmon
  Use by 08 Mar`,
  { date: '2027-03-08' },
);
