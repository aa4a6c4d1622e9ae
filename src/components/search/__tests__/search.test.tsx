import { screen } from '@testing-library/react-native';
import { buildCountdown, buildPickup, buildPlace } from '../../../../test/buildRecords';
import { buildReminder } from '../../../../test/buildReminder';
import { press, renderApp, typeText } from '../../../../test/renderApp';

const records = {
  reminders: [buildReminder({ title: 'Café with Sam' })],
  countdowns: [buildCountdown({ label: 'Cafetière' })],
  places: [buildPlace({ name: 'Café Verde' })],
  pickups: [buildPickup({ pointName: 'Station cafe' })],
};

async function search(query) {
  await renderApp({ records });
  await press('Search');
  await typeText('Search', query);
}

it('groups the matches of all four kinds', async () => {
  await search('CAFE');

  expect(screen.getAllByRole('heading', { name: /^(Pickups|Places|Reminders|Countdowns)$/ })).toHaveLength(4);
});

it('opens the detail of a match', async () => {
  await search('verde');

  await press(/Café Verde/);

  expect(screen.getByRole('heading', { name: 'Place' })).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await search('zebra');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});
