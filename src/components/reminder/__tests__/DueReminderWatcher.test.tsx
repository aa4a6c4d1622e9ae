import { act, screen } from '@testing-library/react-native';
import { buildReminder } from '../../../../test/buildReminder';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** The app starts at 10:00, and has been open before. */
function renderWithReminders(...overrides) {
  const reminders = overrides.map((override) => buildReminder({ time: '10:01', ...override }));
  const dueCheckedAt = new Date(2027, 2, 10, 9, 0).toISOString();
  return renderApp({ records: { reminders }, settings: { dueCheckedAt } });
}

const countBanners = (app) => app.stores.overlay.getState().banners.length;

describe('in the foreground', () => {
  it('shows a banner at the due minute and not before', async () => {
    const app = await renderWithReminders({});

    await advanceTime(MINUTE_MS - 1000);
    expect(countBanners(app)).toBe(0);
    await advanceTime(1000);

    expect(screen.getByText('Due now · 10:01')).toBeOnTheScreen();
  });

  it('completes the occurrence from Done', async () => {
    const app = await renderWithReminders({ repeat: 'daily' });
    await advanceTime(MINUTE_MS);

    await press('Done');

    expect(app.getRecords('reminders')).toMatchObject([{ completedThroughDate: '2027-03-10' }]);
  });

  it('shows the detail from Open', async () => {
    await renderWithReminders({ id: 'gas' });
    await advanceTime(MINUTE_MS);

    await press('Open');

    expect(screen).toHavePathnameWithParams('/reminders/gas?date=2027-03-10');
  });

  it('offers Done for each of two reminders that are due together', async () => {
    const app = await renderWithReminders({}, {});
    await advanceTime(MINUTE_MS);

    await press('Done');
    await press('Done');

    expect(app.getRecords('reminders')).toMatchObject([{ done: true }, { done: true }]);
  });

  it('summarises more than three reminders that are due together', async () => {
    await renderWithReminders({ title: 'A' }, { title: 'B' }, { title: 'C' }, { title: 'D' });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('4 reminders are due')).toBeOnTheScreen();
    expect(screen.getByText('A and 3 more')).toBeOnTheScreen();
  });

  it('hides the banner when the reminder is completed on the screen below it', async () => {
    const app = await renderWithReminders({});
    await advanceTime(MINUTE_MS);

    await press('Gas bill', 'checkbox');

    expect(countBanners(app)).toBe(0);
  });

  it('writes nothing to storage while nothing comes due', async () => {
    const app = await renderWithReminders({ time: '18:00' });
    const writeCount = app.services.storage.writtenKeys.length;

    await advanceTime(10 * MINUTE_MS);

    expect(app.services.storage.writtenKeys).toHaveLength(writeCount);
  });
});

describe('after an absence', () => {
  it('shows nothing in the background, and one summary on return', async () => {
    const app = await renderWithReminders({}, { time: '10:30' });
    act(() => app.services.setForeground(false));
    await advanceTime(HOUR_MS);
    expect(countBanners(app)).toBe(0);

    act(() => app.services.setForeground(true));

    expect(screen.getByText('2 reminders came due while you were away')).toBeOnTheScreen();
    expect(countBanners(app)).toBe(1);
  });

  it('drops the banner of an earlier day', async () => {
    const app = await renderWithReminders({});
    await advanceTime(MINUTE_MS);
    expect(countBanners(app)).toBe(1);
    act(() => app.services.setForeground(false));
    await advanceTime(24 * HOUR_MS);

    act(() => app.services.setForeground(true));

    expect(countBanners(app)).toBe(0);
  });

  it('shows one summary after a cold start, which leads to the list', async () => {
    const app = await renderWithReminders({}, { repeat: 'daily' });
    await app.relaunch({ afterMs: 72 * HOUR_MS });
    expect(screen.getByText('2 reminders came due while you were away')).toBeOnTheScreen();

    await press('Show reminders');

    expect(screen).toHavePathname('/reminders');
  });

  it('offers Done when only one reminder came due', async () => {
    const app = await renderWithReminders({});

    await app.relaunch({ afterMs: HOUR_MS });

    expect(screen.getByText('Came due while you were away · Today · 10:01')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('does not repeat a banner after a cold start', async () => {
    const app = await renderWithReminders({});
    await advanceTime(MINUTE_MS + 1000);

    expect(countBanners(await app.relaunch({ afterMs: HOUR_MS }))).toBe(0);
  });

  it('reports the first reminder ever saved when the app was killed before it came due', async () => {
    const app = await renderApp();
    act(() => app.stores.reminders.getState().put(buildReminder({ time: '10:30' })));
    await advanceTime(0);

    expect(countBanners(await app.relaunch({ afterMs: HOUR_MS }))).toBe(1);
  });

  it('does not report a reminder that was already past when it was saved', async () => {
    const app = await renderWithReminders();
    act(() => app.stores.reminders.getState().put(buildReminder({ time: '09:30' })));
    await advanceTime(0);

    expect(countBanners(await app.relaunch({ afterMs: HOUR_MS }))).toBe(0);
  });
});
