import { itReads } from '../../__tests__/itReads';

itReads(
  'an invoice with a column headed "Paid"',
  'en-US',
  `
  INVOICE   Due date 03/25/2027
  Item      Total     Paid
  Repair    $90.00    $0.00`,
  { date: '2027-03-25' },
);

itReads(
  'an invoice whose "Paid" row is blank',
  'en-US',
  `
  INVOICE   Due date 03/25/2027
  Total         $90.00
  Paid
  Balance due   $90.00`,
  { date: '2027-03-25' },
);

itReads(
  'nothing from an invoice whose status is "Paid"',
  'en-US',
  `
  INVOICE   Due date 03/25/2027
  Status   Paid
  Total    $90.00`,
  { kind: 'none' },
);

itReads(
  'nothing from an invoice with a large stamp above its total',
  'en-US',
  `
  INVOICE   Due date 03/25/2027
  # PAID
  Amount due   $90.00`,
  { kind: 'none' },
);

itReads(
  'nothing from a receipt that repeats the due date',
  'en-US',
  `
  Receipt
  Invoice number 4411
  Date due March 20, 2027
  Amount paid   $20.00`,
  { kind: 'none' },
);
