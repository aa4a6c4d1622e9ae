import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCountdown, buildCountdownType } from '../../../../test/buildRecords';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';
import * as formatting from '../../../utils/joinDetails';

const LIMIT_MESSAGE = 'Up to 5 timers at once';
const buildRunning = (count) => Array.from({ length: count }, () => buildCountdown({ durationSec: 3600 }));
const teaHabit = buildCountdownType({ id: 'tea', builtIn: true, useCount: 2, lastDurationSec: 240 });

function renderTimer(overrides = {}) {
  return renderApp({
    url: '/timer/timer',
    records: { countdowns: [buildCountdown({ id: 'timer', ...overrides })] },
  });
}

describe('the full-screen timer', () => {
  it('acceptance 3: keeps the remaining time across a pause of 10 s', async () => {
    await renderTimer();
    await advanceTime(46_000);
    await press('Pause');
    await advanceTime(10_000);

    await press('Resume');

    expect(screen.getByText('02:14')).toBeOnTheScreen();
  });

  it('survives a kill', async () => {
    const app = await renderTimer({ durationSec: 600 });

    await app.relaunch({ afterMs: 240_000 });

    expect(screen.getByText('06:00')).toBeOnTheScreen();
  });

  it('speaks the remaining time in words', async () => {
    await renderTimer({ durationSec: 134 });

    expect(screen.getByLabelText('2 minutes 14 seconds left')).toBeOnTheScreen();
  });

  it('restarts without counting a use of the type', async () => {
    const app = await renderTimer();
    await advanceTime(30_000);

    await press('Restart');

    expect(screen.getByText('03:00')).toBeOnTheScreen();
    expect(app.getRecords('countdownTypes')).toEqual([]);
  });

  it('ends the countdown', async () => {
    const app = await renderTimer();

    await press('End');

    expect(app.getRecords('countdowns')[0].state).toBe('ended');
  });

  it.each(['End', 'Restart'])('returns to its remaining time when %s is undone', async (name) => {
    await renderTimer();
    await advanceTime(46_000);
    await press('Pause');
    await press(name);

    await press('Undo');

    expect(screen.getByText('02:14')).toBeOnTheScreen();
  });

  it('returns to the time before the first tap when a double tap on Restart is undone', async () => {
    await renderTimer();
    await advanceTime(46_000);
    await press('Restart');
    await press('Restart');

    await press('Undo');

    expect(screen.getByText('02:14')).toBeOnTheScreen();
  });

  it('undoes only the second Restart once the first Undo has expired', async () => {
    await renderTimer();
    await advanceTime(46_000);
    await press('Restart');
    await advanceTime(10_000);
    await press('Restart');

    await press('Undo');

    expect(screen.getByText('02:50')).toBeOnTheScreen();
  });

  it('keeps the screen awake until it closes', async () => {
    const { services } = await renderTimer();
    const release = services.keepScreenAwake.mock.results.at(-1).value;
    expect(release).not.toHaveBeenCalled();

    await press('Close');

    expect(release).toHaveBeenCalled();
  });
});

describe('a tick', () => {
  it('writes nothing to storage', async () => {
    const { services } = await renderTimer();
    const writeCount = services.storage.writtenKeys.length;

    await advanceTime(150_000);

    expect(services.storage.writtenKeys).toHaveLength(writeCount);
  });

  it('does not render the screen or the card around the remaining time', async () => {
    await renderTimer();
    // Both build their caption with this function on each render.
    const joinDetails = jest.spyOn(formatting, 'joinDetails');

    await advanceTime(5000);

    expect(screen.getByText('02:55')).toBeOnTheScreen();
    expect(joinDetails).not.toHaveBeenCalled();
  });
});

describe('"Time’s up"', () => {
  it('appears over another screen, with a sound and haptics', async () => {
    const { services } = await renderApp({
      url: '/schedule',
      records: { countdowns: [buildCountdown({ durationSec: 5 })] },
    });

    await advanceTime(5000);

    expect(screen.getByText('Finished just now')).toBeOnTheScreen();
    expect(services.feedback.playChime).toHaveBeenCalledTimes(1);
    expect(services.feedback.playHaptic).toHaveBeenCalled();
  });

  it('says how long ago a countdown finished while the app was closed', async () => {
    const app = await renderTimer({ durationSec: 300 });

    await app.relaunch({ afterMs: 30 * 60_000 });

    expect(screen.getByText('Finished 25 min ago')).toBeOnTheScreen();
  });

  it('waits in the background, then lists every finished countdown on one sheet', async () => {
    const { services } = await renderApp({
      records: { countdowns: [buildCountdown(), buildCountdown({ label: 'Eggs' })] },
    });
    act(() => services.setForeground(false));
    await advanceTime(600_000);
    expect(screen.queryByText('Time’s up')).toBeNull();

    act(() => services.setForeground(true));

    expect(screen.getAllByText('Finished 7 min ago')).toHaveLength(2);
  });

  it('follows a sheet that is open', async () => {
    await renderApp({ records: { countdowns: [buildCountdown({ durationSec: 5 })] } });
    await press('Capture', 'tab');
    await advanceTime(5000);

    await press('Close');

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  });
});

describe('the limit of five', () => {
  it('acceptance 2: blocks a sixth timer and keeps its draft', async () => {
    const app = await renderApp({ records: { countdowns: buildRunning(5) } });
    await press('Capture', 'tab');
    await press(/Manual/);
    await press('Nap', 'radio');

    await press('Start');

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Nap' })).toBeChecked();
    expect(app.getRecords('countdowns')).toHaveLength(5);
  });

  it('counts paused timers, and blocks a habit', async () => {
    const paused = buildCountdown({ state: 'paused', pausedRemainingSec: 60 });
    await renderApp({ records: { countdowns: [...buildRunning(4), paused], countdownTypes: [teaHabit] } });

    await press(/^Start Tea/);

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  it('blocks Restart of a finished countdown', async () => {
    const finished = buildCountdown({ id: 'finished', state: 'finished' });
    await renderApp({ url: '/countdowns/finished', records: { countdowns: [...buildRunning(5), finished] } });

    await press('Restart');

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 'countdowns'],
    ['End', 'timer'],
  ])('blocks Undo of %s once the freed slot is taken', async (name, route) => {
    const countdowns = buildRunning(5);
    const app = await renderApp({
      url: `/${route}/${countdowns[0].id}`,
      records: { countdowns, countdownTypes: [teaHabit] },
    });
    await press(name);
    await press(/^Start Tea/);

    await press('Undo');

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(app.getRecords('countdowns').filter(({ state }) => state === 'running')).toHaveLength(5);
  });

  it('frees the slot of a countdown that ran out while the app was closed', async () => {
    const first = await renderApp({
      records: { countdowns: [...buildRunning(4), buildCountdown()], countdownTypes: [teaHabit] },
    });
    const app = await first.relaunch({ afterMs: 600_000 });
    await advanceTime(1000);
    await press('OK');

    await press(/^Start Tea/);

    expect(app.getRecords('countdowns')).toHaveLength(6);
  });
});

it('starts a habit in one tap with the duration last used, and counts the use', async () => {
  const app = await renderApp({ records: { countdownTypes: [teaHabit] } });

  await press('Start Tea, 4 minutes');

  expect(screen.getByText('04:00')).toBeOnTheScreen();
  expect(app.getRecords('countdownTypes')[0].useCount).toBe(3);
});

it('starts one timer on a double tap of a habit', async () => {
  const app = await renderApp({ records: { countdownTypes: [teaHabit] } });
  const habitChip = screen.getByRole('button', { name: /^Start Tea/ });

  fireEvent.press(habitChip);
  fireEvent.press(habitChip);

  expect(app.getRecords('countdowns')).toHaveLength(1);
});
