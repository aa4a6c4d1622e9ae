import { screen } from '@testing-library/react-native';
import { buildCountdown, TEST_NOW } from '../../../../test/buildRecords';
import { buildReminder } from '../../../../test/buildReminder';
import { advanceTime, press, renderApp, typeText } from '../../../../test/renderApp';

const renderSchedule = (options = {}) => renderApp({ url: '/schedule', ...options });

async function turnOnFilter(name) {
  await press('Filters');
  await press(name, 'switch');
  await press('Done');
}

it('acceptance 10: hides a done reminder when "hide completed" is on', async () => {
  await renderSchedule({ records: { reminders: [buildReminder({ done: true })] } });
  expect(screen.getByText('Gas bill')).toBeOnTheScreen();

  await turnOnFilter('Hide completed reminders');

  expect(screen.queryByText('Gas bill')).toBeNull();
});

it('keeps completed countdowns hidden after a restart', async () => {
  const finished = buildCountdown({ state: 'finished', finishedAt: TEST_NOW.toISOString() });
  const app = await renderSchedule({ records: { countdowns: [finished] } });
  await turnOnFilter('Hide completed countdowns');

  await app.relaunch({ url: '/schedule' });

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

it('opens the detail of an entry', async () => {
  await renderSchedule({ records: { countdowns: [buildCountdown()] } });

  await press(/Tea/);

  expect(screen.getByRole('heading', { name: 'Countdown' })).toBeOnTheScreen();
});

it('prefills the selected date when adding', async () => {
  const app = await renderSchedule();
  await press('Friday 12 March', 'radio');

  await press('Add a reminder: Friday 12 March');
  await typeText('Title', 'Rent');
  await press('Save');

  expect(app.getRecords('reminders')[0].date).toBe('2027-03-12');
});

it('prefills the hour when adding from the timeline', async () => {
  await renderSchedule();
  await press('Day', 'radio');

  await press('Add a reminder: 09:00');

  expect(screen.getByRole('button', { name: 'Time: 09:00' })).toBeOnTheScreen();
});

it('returns from the next month with Today', async () => {
  await renderSchedule();
  await press('Next month');
  expect(screen.getByRole('heading', { name: 'April' })).toBeOnTheScreen();

  await press('Today');

  expect(screen.getByRole('heading', { name: 'Wednesday 10 March' })).toBeOnTheScreen();
});

it('starts the week on the first weekday of the region', async () => {
  const getRegion = () => ({ languageTag: 'en-US', firstWeekdayIndex: 0, uses24HourClock: false });
  await renderSchedule({ services: { getRegion } });

  await press('Week', 'radio');

  expect(screen.getAllByRole('radio', { name: /March/ })[0]).toHaveAccessibleName('Sunday, March 7');
});

it('moves to the new day at midnight', async () => {
  await renderSchedule({ now: new Date(2027, 2, 10, 23, 59) });

  await advanceTime(60_000);

  expect(screen.getByRole('heading', { name: 'Thursday 11 March' })).toBeOnTheScreen();
});
