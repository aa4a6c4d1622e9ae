import { fireEvent, screen } from '@testing-library/react-native';
import { buildReminder } from '../../../../test/buildReminder';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';

const renderList = (reminders, settings = {}) =>
  renderApp({ url: '/reminders', records: { reminders }, settings });
const getRow = (name) => screen.getByRole('button', { name });

function listGroupHeadings() {
  return screen.getAllByRole('heading', { name: /·/ }).map((heading) => heading.props.children);
}

async function runRowAction(rowName, actionLabel) {
  const row = getRow(rowName);
  const action = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime(0);
}

it('opens the form from the empty state', async () => {
  await renderList([]);
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();

  await press('Add a reminder');

  expect(screen.getByRole('heading', { name: 'New reminder' })).toBeOnTheScreen();
});

it('groups the reminders under Today, Upcoming and Done', async () => {
  await renderList([
    buildReminder({ done: true }),
    buildReminder({ date: '2027-04-01' }),
    buildReminder({ date: '2027-03-01' }),
    buildReminder(),
  ]);

  expect(listGroupHeadings()).toEqual(['Today · 2', 'Upcoming · 1', 'Done · 1']);
});

it.each([
  [{ date: '2027-03-09' }, 'Overdue · Yesterday'],
  [{ time: '08:00' }, 'Overdue · 08:00'],
  [{ time: '14:00', repeat: 'daily', repeatUntil: '2027-03-16' }, '14:00 · Daily until 16 Mar'],
  [{ repeat: 'monthly', repeatUntil: '2028-03-10' }, 'All day · Monthly until 10 Mar 2028'],
  [{ date: '2027-03-11', time: '08:35', note: 'Seat 14A\nGate B32' }, 'Tomorrow · 08:35 · Seat 14A'],
  [{ placeName: 'Post office' }, 'All day · Post office'],
])('describes %j as "%s"', async (overrides, expectedSubtitle) => {
  await renderList([buildReminder(overrides)]);

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

it('moves a reminder to Done when its checkbox is pressed', async () => {
  await renderList([buildReminder()]);

  await press('Gas bill', 'checkbox');

  expect(listGroupHeadings()).toEqual(['Done · 1']);
  expect(screen.getByRole('checkbox', { name: 'Gas bill' })).toBeChecked();
});

it('restores the missed occurrences that Done cleared on Undo', async () => {
  const reminder = buildReminder({ date: '2027-03-01', repeat: 'daily', completedThroughDate: '2027-03-04' });
  const app = await renderList([reminder]);
  await press('Gas bill', 'checkbox');

  await press('Undo');

  expect(app.getRecords('reminders')).toEqual([reminder]);
});

it('lets a screen reader mark a row as done', async () => {
  await renderList([buildReminder()]);

  await runRowAction(/Gas bill/, 'Mark as done');

  expect(listGroupHeadings()).toEqual(['Done · 1']);
});

it('lets a screen reader reopen a row', async () => {
  await renderList([buildReminder({ done: true })]);

  await runRowAction(/Gas bill/, 'Mark as not done');

  expect(listGroupHeadings()).toEqual(['Today · 1']);
});

it('lets a screen reader delete a row, with Undo', async () => {
  await renderList([buildReminder()]);

  await runRowAction(/Gas bill/, 'Delete');
  expect(screen.queryByText('Gas bill')).toBeNull();
  await press('Undo');

  expect(getRow(/Gas bill/)).toBeOnTheScreen();
});

it('mounts only the first rows of a long list', async () => {
  await renderList(Array.from({ length: 1000 }, () => buildReminder({ date: '2027-06-01' })));

  expect(screen.getAllByText('Gas bill').length).toBeLessThan(30);
});

it('shows the list in Simplified Chinese', async () => {
  await renderList([buildReminder({ date: '2027-03-09' })], { language: 'zh-Hans' });

  expect(screen.getByText('已逾期 · 昨天')).toBeOnTheScreen();
});
