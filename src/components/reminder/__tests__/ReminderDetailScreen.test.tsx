import { screen } from '@testing-library/react-native';
import { buildReminder } from '../../../../test/buildReminder';
import { createFakePhotoFiles } from '../../../../test/fakes/createFakePhotoFiles';
import { press, renderApp, typeText } from '../../../../test/renderApp';

function renderDetail(overrides, query = '') {
  const reminder = buildReminder(overrides);
  return renderApp({ url: `/reminders/${reminder.id}${query}`, records: { reminders: [reminder] } });
}

it('shows every field', async () => {
  await renderDetail({
    title: 'Amoxicillin',
    date: '2027-03-08',
    time: '14:00',
    category: 'medicine',
    repeat: 'daily',
    repeatUntil: '2027-03-16',
    completedThroughDate: '2027-03-09',
    placeName: 'Elm Pharmacy',
    note: 'With food',
  });

  const expectedTexts = [
    'Amoxicillin',
    '10 Mar 2027',
    '14:00',
    'Medicine',
    'Daily until 16 Mar',
    '8 Mar 2027',
    'Elm Pharmacy',
    'With food',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows the source photo', async () => {
  const reminder = buildReminder({ photoUri: 'photos/bill.jpg' });
  const services = { photoFiles: createFakePhotoFiles([reminder.photoUri]) };

  await renderApp({ url: `/reminders/${reminder.id}`, records: { reminders: [reminder] }, services });

  expect(screen.getByRole('button', { name: 'View the source photo' })).toBeOnTheScreen();
});

it('says that the source photo is missing when its file is gone', async () => {
  await renderDetail({ photoUri: 'photos/missing.jpg' });

  expect(screen.getByText('This photo is no longer on your phone.')).toBeOnTheScreen();
});

it('completes only the occurrence that the date parameter names', async () => {
  const app = await renderDetail({ repeat: 'daily' }, '?date=2027-03-12');

  await press('Mark as done');

  expect(app.getRecords('reminders')).toMatchObject([
    { done: false, completedThroughDate: undefined, completedDates: ['2027-03-12'] },
  ]);
});

it('stays on the occurrence that it has just completed', async () => {
  await renderDetail({ repeat: 'daily' });

  await press('Mark as done');

  expect(screen.getByText('Done · Today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as not done' })).toBeOnTheScreen();
});

it.each(['2027-02-30', 'tomorrow', '2027-03-11'])(
  'ignores the date parameter %s, which is not an occurrence',
  async (date) => {
    await renderDetail({ repeat: 'weekly' }, `?date=${date}`);

    expect(screen.getByText('10 Mar 2027')).toBeOnTheScreen();
  },
);

it('shows an edit after it is saved, and keeps the reminder done', async () => {
  await renderDetail({ done: true });

  await press('Edit');
  await typeText('Title', 'Water bill');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Water bill' })).toBeOnTheScreen();
  expect(screen.getByText('Done · Today')).toBeOnTheScreen();
});

it('returns to the list after Delete', async () => {
  await renderApp({ url: '/reminders', records: { reminders: [buildReminder()] } });
  await press(/Gas bill/);

  await press('Delete');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

it('explains a link to a reminder that does not exist', async () => {
  await renderApp({ url: '/reminders/unknown' });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
