import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildReminder } from '../../../../test/buildReminder';
import { press, renderApp, typeText } from '../../../../test/renderApp';

async function openReminderForm(options = {}) {
  const app = await renderApp(options);
  await press('Manual');
  await press('Reminder', 'radio');
  return app;
}

it('acceptance 1: shows the empty state with its three create buttons on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^(Photo|Voice|Manual)$/ })).toHaveLength(3);
});

it('acceptance 4: says "Needs internet" for Camera offline, and saves through Manual', async () => {
  const app = await renderApp();
  act(() => app.services.setOnline(false));
  await press('Capture', 'tab');

  await press(/Camera/);
  expect(screen.getByText(/You can still add things manually/)).toBeOnTheScreen();

  await press(/Manual/);
  await press('Start');
  expect(app.getRecords('countdowns')).toHaveLength(1);
});

it('saves every field of a reminder', async () => {
  const app = await openReminderForm();

  await typeText('Title', ' Dentist ');
  await press(/^Date/);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2027, 2, 12));
  await press('All day', 'switch');
  await press(/^Time/);
  fireEvent(screen.getByTestId('time-picker'), 'change', new Date(2000, 0, 15, 16, 30));
  await press(/^Category/);
  await press('Medicine', 'radio');
  await press(/^Repeat/);
  await press('Daily', 'radio');
  await press(/^Until/);
  await typeText('Place', 'High Street');
  await typeText('Note', 'Bring the form');
  await press('Save');

  expect(app.getRecords('reminders')[0]).toMatchObject({
    title: 'Dentist',
    date: '2027-03-12',
    allDay: false,
    time: '16:30',
    category: 'medicine',
    repeat: 'daily',
    repeatUntil: '2027-03-18',
    placeName: 'High Street',
    note: 'Bring the form',
  });
});

it('keeps a title that is too long, and shows the limit beside it', async () => {
  await openReminderForm();

  await typeText('Title', 'x'.repeat(61));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(61));
  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

it('updates an edited reminder and keeps its photo', async () => {
  const reminders = [buildReminder({ id: 'gas', photoUri: 'photos/gas.jpg' })];
  const app = await renderApp({ url: '/reminders/gas', records: { reminders } });
  await press('Edit');

  await typeText('Title', 'Water bill');
  await press('Save');

  expect(app.getRecords('reminders')).toEqual([
    expect.objectContaining({ id: 'gas', title: 'Water bill', photoUri: 'photos/gas.jpg' }),
  ]);
});

it('says once, at the first save, that alerts show only while the app is open', async () => {
  const app = await openReminderForm({ settings: { hasSeenAlertNotice: false } });
  await typeText('Title', 'Rent');
  await press('Save');
  await press('Got it');
  await app.relaunch();
  await press('Capture', 'tab');
  await press(/Manual/);

  await press('Start');

  expect(screen.queryByText('Alerts show while Snapdue is open')).toBeNull();
});

describe('leaving the form', () => {
  it('keeps the typed text when the user declines to discard it', async () => {
    await openReminderForm();
    await typeText('Title', 'Rent');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rent');
  });

  it('closes after the user agrees to discard', async () => {
    await openReminderForm();
    await typeText('Title', 'Rent');

    await press('Close');
    await press('Discard');

    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  });

  it('does not ask when nothing was entered', async () => {
    await openReminderForm();

    await press('Close');

    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  });
});
