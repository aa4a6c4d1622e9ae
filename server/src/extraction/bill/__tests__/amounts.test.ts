import { itReads } from '../../__tests__/itReads';

itReads(
  'pounds from a sort code',
  'en-US',
  `
  Studio Nord
  INVOICE
  Due date 29 March 2027
  Total   400.00
  Sort code 20-11-44`,
  { title: 'Pay Studio Nord £400.00' },
);

itReads(
  'euros from a currency code',
  'en-GB',
  `
  Studio Nord
  INVOICE
  Due date 29 March 2027
  Total   400.00
  All prices in EUR`,
  { title: 'Pay Studio Nord €400.00' },
);

itReads(
  'pounds on a household bill in the UK',
  'en-GB',
  `
  Studio Nord
  INVOICE
  Due date 29 March 2027
  Total   400.00
  You used 412 kWh`,
  { title: 'Pay Studio Nord £400.00' },
);

itReads(
  'no sign from the locale alone',
  'en-GB',
  `
  Studio Nord
  INVOICE
  Due date 29 March 2027
  Total   400.00
  Thank you`,
  { title: 'Pay Studio Nord 400.00' },
);

itReads(
  'no sign where two currencies are named',
  'en-GB',
  `
  Studio Nord
  INVOICE
  Due date 29 March 2027
  Total   400.00
  We accept GBP and USD`,
  { title: 'Pay Studio Nord 400.00' },
);

itReads(
  'no amount from the first line item',
  'en-US',
  `
  Studio Nord
  INVOICE   Due date 03/29/2027
  Item      Amount
  Design    150.00
  Print     600.00`,
  { title: 'Pay Studio Nord' },
);

itReads(
  'a due date that follows the amount',
  'en-US',
  `
  Valley Power
  Pay $112.08 by 03/29/27`,
  { title: 'Pay Valley Power $112.08', date: '2027-03-29' },
);
