import { screen } from '@testing-library/react-native';
import { buildPickup } from '../../../../test/buildRecords';
import { FAR_AWAY, LOCKER } from '../../../../test/positions';
import { advanceTime, press } from '../../../../test/renderApp';
import { CHECK_INTERVAL_MS, renderLocatedApp } from '../../../../test/renderLocatedApp';

const PROMPT = 'You’re near Locker 12';
const records = { pickups: [buildPickup(LOCKER)] };

describe('the 30 s window', () => {
  it('checks an update from inside the window when the window ends', async () => {
    const { reportFix } = await renderLocatedApp({ records, position: FAR_AWAY });
    await reportFix(LOCKER);

    await advanceTime(CHECK_INTERVAL_MS - 1);
    expect(screen.queryByText(PROMPT)).toBeNull();

    await advanceTime(1);
    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('checks only the latest update of the window', async () => {
    const { reportFix, services } = await renderLocatedApp({ records, position: FAR_AWAY });
    await reportFix(LOCKER);
    await reportFix(FAR_AWAY);

    await advanceTime(CHECK_INTERVAL_MS);

    expect(services.feedback.playHaptic).not.toHaveBeenCalled();
  });

  it('holds across a visit to the background', async () => {
    const { leaveAndReturn, locator } = await renderLocatedApp({ records, position: FAR_AWAY });

    await leaveAndReturn(() => locator.moveTo(LOCKER));

    expect(screen.queryByText(PROMPT)).toBeNull();
  });
});

describe('a fix worse than 200 m', () => {
  it('does not prompt', async () => {
    await renderLocatedApp({ records, position: { ...LOCKER, accuracyM: 201 } });

    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  it('does not start a window', async () => {
    const { reportFix } = await renderLocatedApp({ records, position: { ...LOCKER, accuracyM: 201 } });

    await reportFix(LOCKER);

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });
});

describe('the location watch', () => {
  it.each([
    ['no record has coordinates', { records: { pickups: [buildPickup()] } }],
    ['access is not asked', { records, access: 'notAsked' }],
    ['access is approximate', { records, access: 'approximate' }],
    ['services are off', { records, access: 'servicesOff' }],
  ])('does not start when %s', async (_condition, options) => {
    const { locator } = await renderLocatedApp(options);

    expect(locator.listeners.size).toBe(0);
  });

  it('stops in the background and starts again on return', async () => {
    const { leaveAndReturn, locator } = await renderLocatedApp({ records });

    await leaveAndReturn(() => expect(locator.listeners.size).toBe(0));

    expect(locator.listeners.size).toBe(1);
  });

  it('drops a deferred update when the app goes to the background', async () => {
    const { leaveAndReturn, reportFix, services } = await renderLocatedApp({ records, position: FAR_AWAY });
    await reportFix(LOCKER);

    await leaveAndReturn(async () => {
      await advanceTime(CHECK_INTERVAL_MS);
      expect(services.feedback.playHaptic).not.toHaveBeenCalled();
    });
  });

  it('stops when the last pickup is collected', async () => {
    const { locator } = await renderLocatedApp({ records, position: LOCKER });

    await press('Collected: A-4821');

    expect(locator.listeners.size).toBe(0);
  });

  it('reads the access again when it fails to start', async () => {
    const { leaveAndReturn, locator } = await renderLocatedApp({ records });

    await leaveAndReturn(() => {
      locator.getAccess = jest.fn().mockResolvedValueOnce('granted').mockResolvedValue('servicesOff');
      locator.watchFixes = () => Promise.reject(new Error('Location services are disabled'));
    });

    expect(screen.getByText('Location services are off on this phone.')).toBeOnTheScreen();
  });

  it('starts again after an error', async () => {
    const { locator, reportFix } = await renderLocatedApp({ records });

    locator.failWatches();
    await advanceTime(5000);
    await reportFix(LOCKER);

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('stays stopped after an error that the loss of permission caused', async () => {
    const { locator } = await renderLocatedApp({ records });
    locator.access = 'denied';

    locator.failWatches();
    await advanceTime(0);
    await advanceTime(60_000);

    expect(locator.listeners.size).toBe(0);
  });

  it('ends the prompts and says why when permission was revoked while away', async () => {
    const { leaveAndReturn, locator } = await renderLocatedApp({ records, position: LOCKER });

    await leaveAndReturn(() => (locator.access = 'denied'));

    expect(screen.queryByText(PROMPT)).toBeNull();
    expect(screen.getByText('Nearby prompts are paused')).toBeOnTheScreen();
  });

  it.each([
    [1, 1],
    [11, 0],
  ])('after %d min away without a new fix, shows %d prompts', async (minuteCount, promptCount) => {
    const { leaveAndReturn, locator } = await renderLocatedApp({ records, position: LOCKER });

    await leaveAndReturn(async () => {
      locator.moveTo({ ...FAR_AWAY, accuracyM: 900 });
      await advanceTime(minuteCount * 60_000);
    });

    expect(screen.queryAllByText(PROMPT)).toHaveLength(promptCount);
  });
});
