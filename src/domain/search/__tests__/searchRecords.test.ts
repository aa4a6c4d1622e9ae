import { buildCountdown, buildPickup, buildPlace } from '../../../../test/buildRecords';
import { buildReminder } from '../../../../test/buildReminder';
import { searchRecords } from '../searchRecords';

const records = {
  reminders: [
    buildReminder({ id: 'party', title: 'Zoë’s party', note: 'Bring crème brûlée' }),
    buildReminder({ id: 'milk', title: '牛奶到期' }),
  ],
  countdowns: [buildCountdown({ id: 'tea', label: 'Green tea (2nd)' })],
  places: [buildPlace({ id: 'cafe', name: 'Café Verde' })],
  pickups: [buildPickup({ id: 'parcel', code: '730 915', carrier: 'InPost' })],
};

it.each([
  ['CAFE', ['cafe']],
  ['vérde', ['cafe']],
  ["zoe's", ['party']],
  ['brulee party', ['party']],
  ['730915', ['parcel']],
  ['７３０', ['parcel']],
  ['inpost', ['parcel']],
  ['牛奶', ['milk']],
  ['(2nd', ['tea']],
  ['tea party', []],
  ['undefined', []],
  ['  ', []],
])('searching for "%s" finds %j', (query, expectedIds) => {
  const matches = Object.values(searchRecords(records, query)).flat();

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
