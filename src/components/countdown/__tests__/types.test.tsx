import { screen } from '@testing-library/react-native';
import { buildCountdownType } from '../../../../test/buildRecords';
import { press, renderApp, typeText } from '../../../../test/renderApp';

async function openCountdownForm(records = {}) {
  const app = await renderApp({ records });
  await press('Manual');
  return app;
}

it('starts a built-in type with a quick duration', async () => {
  const app = await openCountdownForm();

  await press('Tea', 'radio');
  await press('4 minutes', 'radio');
  await press('Start');

  expect(app.getRecords('countdowns')).toEqual([
    expect.objectContaining({ typeId: 'tea', label: 'Tea', durationSec: 240 }),
  ]);
});

it('carries 90 typed minutes into the hours', async () => {
  await openCountdownForm();

  await typeText('minutes', '90');
  await press('Start');

  expect(screen.getByText('1:30:00')).toBeOnTheScreen();
});

it('refuses more than 72 hours', async () => {
  const app = await openCountdownForm();

  await typeText('hours', '73');
  await press('Start');

  expect(screen.getByText('Choose between 1 second and 72 hours.')).toBeOnTheScreen();
  expect(app.getRecords('countdowns')).toEqual([]);
});

it('creates a type with a name, an emoji and its durations', async () => {
  const app = await openCountdownForm();
  await press('New type');

  await typeText('Name', 'Pizza');
  await press('🍕', 'radio');
  await press('Add a duration');
  await press('Save');

  expect(app.getRecords('countdownTypes')).toEqual([
    expect.objectContaining({ name: 'Pizza', emoji: '🍕', quickDurationsSec: [300, 600] }),
  ]);
  expect(screen.getByRole('radio', { name: 'Pizza' })).toBeOnTheScreen();
});

it('selects a type that was just created', async () => {
  const app = await openCountdownForm();
  await press('New type');
  await typeText('Name', 'Pizza');
  await press('Save');

  await press('Start');

  expect(app.getRecords('countdowns')[0].label).toBe('Pizza');
});

it.each([
  ['', []],
  [', also after a cancelled "New type"', ['New type', 'Close']],
])('keeps the chosen type and duration when a deleted type is restored%s', async (_, buttonNames) => {
  const app = await openCountdownForm({ countdownTypes: [buildCountdownType({ id: 'eggs' })] });
  for (const name of buttonNames) await press(name);
  await press('Soft eggs', 'radio');
  await press(/^Edit/);
  await press('Delete');
  await press('Tea', 'radio');
  await typeText('minutes', '17');

  await press('Undo');
  await press('Start');

  expect(app.getRecords('countdowns')).toEqual([
    expect.objectContaining({ typeId: 'tea', durationSec: 1020 }),
  ]);
});

it('offers no fifth quick duration', async () => {
  const type = buildCountdownType({ id: 'eggs', quickDurationsSec: [60, 120, 180, 240] });

  await renderApp({ url: '/countdown-type?id=eggs', records: { countdownTypes: [type] } });

  expect(screen.queryByRole('button', { name: 'Add a duration' })).toBeNull();
});

it('keeps the label of a timer whose type is deleted', async () => {
  const first = await openCountdownForm({ countdownTypes: [buildCountdownType({ id: 'eggs' })] });
  await press('Soft eggs', 'radio');
  await press('Start');
  const app = await first.relaunch({ url: '/countdown-type?id=eggs' });

  await press('Delete');

  expect(app.getRecords('countdownTypes')).toEqual([]);
  expect(screen.getByText(/^Soft eggs · ends/)).toBeOnTheScreen();
});

it('offers no way to edit or delete a built-in type', async () => {
  await openCountdownForm();

  await press('Tea', 'radio');

  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});
