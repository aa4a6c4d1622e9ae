import { screen } from '@testing-library/react-native';
import { buildPlace } from '../../../../test/buildRecords';
import { buildReminder } from '../../../../test/buildReminder';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';

const renderHome = (reminders, now = undefined) => renderApp({ records: { reminders }, now });
const buildReminders = (count, overrides = {}) =>
  Array.from({ length: count }, () => buildReminder(overrides));

it('hides both sections when there is no reminder', async () => {
  await renderApp({ records: { places: [buildPlace()] } });

  expect(screen.queryByText(/To do|Next 7 days/)).toBeNull();
});

describe('To do', () => {
  it('leads with a missed reminder, marked overdue', async () => {
    await renderHome([buildReminder({ title: 'Call Sam' }), buildReminder({ date: '2027-03-09' })]);

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Gas bill');
    expect(screen.getByText('Overdue · Yesterday')).toBeOnTheScreen();
  });

  it('shows 5 rows and counts the rest', async () => {
    await renderHome(buildReminders(7));

    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
    expect(screen.getByRole('button', { name: '2 more' })).toBeOnTheScreen();
  });

  it('opens the full list from "See all"', async () => {
    await renderHome([buildReminder()]);

    await press('See all: To do');

    expect(screen).toHavePathname('/reminders');
  });

  it('says that nothing is left after the last one is done', async () => {
    await renderHome([buildReminder()]);

    await press('Gas bill', 'checkbox');

    expect(screen.getByText('Nothing left for today')).toBeOnTheScreen();
  });

  it("takes tomorrow's reminder from Next 7 days at midnight", async () => {
    await renderHome([buildReminder({ date: '2027-03-11', time: '09:00' })], new Date(2027, 2, 10, 23, 59));

    await advanceTime(60_000);

    expect(screen.getByRole('checkbox', { name: 'Gas bill' })).toBeOnTheScreen();
    expect(screen.queryByText('Next 7 days')).toBeNull();
  });
});

describe('Next 7 days', () => {
  it('shows a daily series once', async () => {
    await renderHome([buildReminder({ date: '2027-03-11', repeat: 'daily' })]);

    expect(screen.getAllByText('Gas bill')).toHaveLength(1);
  });

  it('shows 10 rows and counts the rest', async () => {
    await renderHome(buildReminders(13, { date: '2027-03-12' }));

    expect(screen.getAllByText('Gas bill')).toHaveLength(10);
    expect(screen.getByRole('button', { name: '3 more' })).toBeOnTheScreen();
  });

  it('opens the occurrence of the pressed row', async () => {
    await renderHome([buildReminder({ date: '2027-03-05', repeat: 'weekly' })]);

    await press(/Gas bill.*12 Mar/);

    expect(screen.getByText('12 Mar 2027')).toBeOnTheScreen();
  });
});
