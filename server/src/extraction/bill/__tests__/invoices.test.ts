import { itReads } from '../../__tests__/itReads';

itReads(
  'a day-first invoice in a month-first locale',
  'en-US',
  `
  Harbor Design Ltd   INVOICE
  Invoice date   20/02/2027
  Due date       03/04/2027
  Total          $900.00`,
  { date: '2027-04-03' },
);

itReads(
  'the order from a printed format',
  'en-US',
  `
  INVOICE
  Due date (DD/MM/YYYY): 03/04/2027`,
  { date: '2027-04-03' },
);

itReads(
  'an ambiguous date without a region, flagged',
  'en',
  `
  INVOICE   Total $75.00
  Due date 05/04/2027`,
  { date: '2027-04-05', uncertainFields: ['date'] },
);

itReads(
  'net terms from the invoice date',
  'en-US',
  `
  Ace Plumbing LLC
  Invoice date: March 2, 2027
  Terms: Net 30
  Subtotal   $320.00
  Total      $340.00`,
  { title: 'Pay Ace Plumbing LLC $340.00', date: '2027-04-01' },
);

itReads(
  'terms in a sentence',
  'en-GB',
  `
  INVOICE 0042
  Date: 05/03/2027
  Total 260.00
  Payment is due within 14 days`,
  { date: '2027-03-19' },
);

itReads(
  '"due on receipt" as today, flagged',
  'en-US',
  `
  INVOICE   Date 03/08/2027
  Due upon receipt
  Balance $120.00`,
  { date: '2027-03-10', uncertainFields: ['date'] },
);

itReads(
  'the payee, not the customer',
  'en-US',
  `
  Nora Fields         INVOICE
  Bill to
  Globex Inc
  Design work     $480.00
  Subtotal        $480.00
  Tax             $0.00
  Total           $480.00
  Invoice date    2027-03-01
  Due date        2027-03-31`,
  { title: 'Pay Nora Fields $480.00' },
);

itReads(
  'a header row that OCR merged',
  'en-US',
  `
  INVOICE
  Invoice Date Due Date Terms
  03/08/2027 04/07/2027 Net 30
  Balance due $55.00`,
  { date: '2027-04-07' },
);

itReads(
  'a misread label',
  'en-GB',
  `
  TAX INVOICE   Total 99.00
  PAYMENTDUE:31-Mar-2O27`,
  { date: '2027-03-31' },
);

itReads(
  'an upcoming date with an illegible label, flagged',
  'en-GB',
  `
  INVOICE   Account no 5512
  Invoice date 02/03/2027
  Dve Dat 30/03/2027
  Subtotal 80.00`,
  { date: '2027-03-30', uncertainFields: ['date'] },
);

itReads(
  'the balance of a partly paid invoice',
  'en-GB',
  'INVOICE\nTotal   200.00\nPaid   50.00\nBalance due   150.00\nDue date 24/03/2027',
  { title: 'Pay bill 150.00', date: '2027-03-24' },
);

itReads(
  'a payee whose name wraps',
  'en-GB',
  'Hart & Daughters\nRoofing Ltd\nInvoice 77\nRepairs   90.00\nTotal   90.00\nBiller code 4410\nDue 24/03/2027',
  { title: 'Pay Hart & Daughters Roofing Ltd 90.00' },
);
