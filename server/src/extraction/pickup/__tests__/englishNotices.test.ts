import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildPage, extractLayout } from '../../__tests__/buildPage';
import extractPickup from '../../scenes/pickup';
import { wrapText } from './wrapText';

// Title, layout, code, pointName, carrier.
// prettier-ignore
const NOTICES = [
  ['a code below its label', 'SF EXPRESS\nYour parcel is waiting at\nLocker 12, Elm Street\n\nPICKUP CODE\n# A-4821', 'A-4821', 'Locker 12, Elm Street', 'SF Express'],
  ['a code with leading zeros', 'InPost: Your parcel is ready to collect from Tesco Express, Mill Road. Collection code: 007 915', '007 915', 'Tesco Express, Mill Road', 'InPost'],
  ['a PIN beside a tracking number', 'Evri: parcel H01HYA0012345678 is ready to collect at Costcutter ParcelShop. Your PIN is 7342.', '7342', 'Costcutter ParcelShop', 'Evri'],
  ['an access code', 'AusPost: Your parcel is ready for collection from Parcel Locker Bondi Junction. Access code 640218. Collect by 14 Mar.', '640218', 'Parcel Locker Bondi Junction', 'Australia Post'],
  ['a code before its label', '582014 is your Luxer One access code. Your package is in the Package Room.', '582014', 'Package Room', 'Luxer One'],
  ['a code after an aside', 'Your pickup code for locker 12 is 482913', '482913', undefined, undefined],
  ['an instruction to enter a code', 'Parcel Pending: a package was delivered to Maple Court Lockers. Enter 90417753 at the kiosk.', '90417753', 'Maple Court Lockers', 'Parcel Pending'],
  ['a code under a sentence', 'Amazon\nReady for pickup at Amazon Locker - Juniper\n\nEnter this code on the touch screen to open the door\n\n\n\n# 731904\n\nOrder # 112-4471902-5530218', '731904', 'Amazon Locker - Juniper', 'Amazon'],
  ['a table with a header row', 'DPD parcel\n\nOrder number    Pickup code\n55120984        4471', '4471', undefined, 'DPD'],
  ['a table of labels and values', 'UPS Access Point\n\nTracking number    1Z999AA10123456784\nPickup code        K7M2P9\nLocation           CVS, 410 Main St', 'K7M2P9', 'CVS, 410 Main St', 'UPS'],
  ['digits in separate boxes', 'Yodel\nYour collection code\n\n# 4  8  2  9  1  3', '482913', undefined, 'Yodel'],
  ['text that lost its spaces', 'DHL\nYourparcelisready.Pickupcode:553190toopenthelocker', '553190', undefined, 'DHL'],
  ['a misread label', 'FedEx package\nPickup c0de: 88213', '88213', undefined, 'FedEx'],
  ['a caption below the code', 'InPost\nReady to collect\n\n# 204 881\nCollection code', '204 881', undefined, 'InPost'],
  ['a code beside a phone number', 'Call 0345 774 0740 for help. Royal Mail left your parcel at Hove Delivery Office. Quote RM4471 to collect it.', 'RM4471', 'Hove Delivery Office', 'Royal Mail'],
  ['a code beside a postcode', 'Your order is ready to collect\nPostcode: SW1A 1AA\nStore: Argos Victoria\nCollection code: QX 4471', 'QX 4471', 'Argos Victoria', undefined],
  ['a locker e-mail with hours', 'USPS Smart Locker\nYour package is available at Midtown Post Office.\nAccess code: 118204\nLobby hours\nMon-Fri 8am-6pm\nSat 9am-1pm', '118204', 'Midtown Post Office', 'USPS'],
  ['a labelled location', 'Ready for pickup\n\nPickup code\n# 661204\n\nPickup location\nWhole Foods Market, 2nd floor', '661204', 'Whole Foods Market, 2nd floor', undefined],
  ['a one-time code for a locker', 'Aramex: use OTP 4417 to collect your shipment from Harbour Locker.', '4417', 'Harbour Locker', 'Aramex'],
  ['a conditional mention of collection', 'Reminder: your parcel is waiting at Elm Street Locker. Code 5521. Ignore this if it has been collected.', '5521', 'Elm Street Locker', undefined],
  ['a code beside a promotion', 'Your parcel is at Central Hub. Locker code 8830. Use promo code SAVE20 next time.', '8830', 'Central Hub', undefined],
  ['a point between lost spaces', 'Yodel: parcel JD0002214455is now at Corner News.Show PIN 3318 to collect it.', '3318', 'Corner News', 'Yodel'],
  ['a phrase that lost its spaces', 'Evri: parcel H01HYA0048213755isnowat Patel News. Show PIN 5827 to collect it.', '5827', 'Patel News', 'Evri'],
  ['a counter', 'Amazon: Your package is ready at Hub Counter - Rite Aid. Show this code: 482 913', '482 913', 'Hub Counter - Rite Aid', 'Amazon'],
  ['a code of letters', 'Your parcel is waiting at Quay Lockers. Pickup code: KXWPRT', 'KXWPRT', 'Quay Lockers', undefined],
];

// prettier-ignore
const OTHER_PAGES = [
  ['a login code', 'Your Amazon verification code is 482913. Do not share it.'],
  ["a locker app's login code", 'Use code 482913 to sign in to your InPost locker account.'],
  ['a delivered message', 'DPD: your parcel 15501234567890 was delivered to your front door at 10:32.'],
  ['a collected message', 'Your parcel has been collected from Elm Street Locker with pickup code 482913.'],
  ['a code for the driver', 'Your Amazon package arrives today. Give the driver the one-time password 482913.'],
  ['a tracking number', 'Royal Mail\nSomething for you\nCollect from Hove Delivery Office\nReference: AB123456789GB'],
  ['an order number', 'Your order is ready to collect. Show the QR code.\n\nOrder number\n55120984'],
  ['an invoice for a delivery', 'Invoice\nDelivery to trade counter\nCode 10234\nAmount due 84.00'],
  ['a train booking', 'Collect your tickets at the station\nTicket collection reference: K7M2P9XA'],
  ['a date with hyphens', '10-3-2027'],
];

describe('English pickup notices', () => {
  for (const [title, layout, code, pointName, carrier] of NOTICES) {
    it(`reads ${title}`, () => {
      const { fields } = extractLayout(layout);

      assert.deepEqual([fields.code, fields.pointName, fields.carrier], [code, pointName, carrier]);
    });
  }

  for (const [title, layout] of OTHER_PAGES) {
    it(`finds no pickup in ${title}`, () => {
      assert.equal(extractPickup(buildPage(layout)), undefined);
    });
  }

  it('reads a message the same at every wrap width', () => {
    const message =
      'InPost: your parcel is ready to collect from Mill Road Locker. Your collection code is 007 915.';

    for (let columnCount = 20; columnCount <= 60; columnCount += 1) {
      const { fields } = extractLayout(wrapText(message, columnCount));

      assert.deepEqual([fields.code.replace(' ', ''), fields.pointName], ['007915', 'Mill Road Locker']);
    }
  });

  it("flags a missed-delivery card's number", () => {
    const item = extractLayout(
      'Sorry we missed you\nParcelforce\nCollect from: Leith Post Office\nCard number: PF482913',
    );

    assert.deepEqual(item, {
      kind: 'pickup',
      fields: { code: 'PF482913', pointName: 'Leith Post Office', carrier: 'Parcelforce' },
      uncertainFields: ['code'],
    });
  });

  it('flags a letter among digits and leaves it unrepaired', () => {
    const { fields, uncertainFields } = extractLayout('Pickup code: 48O913');

    assert.deepEqual([fields.code, uncertainFields], ['48O913', ['code']]);
  });

  it('flags a code that was read with low confidence', () => {
    assert.deepEqual(extractPickup(buildPage('Pickup code: 482913', 0.7)).items[0].uncertainFields, ['code']);
  });
});
