import { screen } from '@testing-library/react-native';
import { buildPickup, buildPlace } from '../../../../test/buildRecords';
import { buildPosition, FAR_AWAY, LOCKER } from '../../../../test/positions';
import { advanceTime, press } from '../../../../test/renderApp';
import { renderLocatedApp } from '../../../../test/renderLocatedApp';

const SIX_HOURS_MS = 6 * 3_600_000;
const PLACE_PROMPT = 'You’re near Elm Pharmacy';
const PICKUP_PROMPT = 'You’re near Locker 12';

const PLACE_RECORDS = { places: [buildPlace({ ...LOCKER, hours: 'Mon–Fri 09:00–18:30' })] };
const PICKUP_RECORDS = { pickups: [buildPickup({ ...LOCKER, carrier: 'SF Express' })] };

describe('a place prompt', () => {
  it('acceptance 9: appears once on moving within 150 m', async () => {
    const { moveTo } = await renderLocatedApp({ records: PLACE_RECORDS, position: buildPosition(160) });
    expect(screen.queryByText(PLACE_PROMPT)).toBeNull();

    await moveTo(buildPosition(140));
    expect(screen.getByText(PLACE_PROMPT)).toBeOnTheScreen();
    expect(screen.getByText('Today 09:00–18:30 · 140 m away')).toBeOnTheScreen();

    await moveTo(FAR_AWAY);
    await moveTo(LOCKER);
    expect(screen.queryByText(PLACE_PROMPT)).toBeNull();
  });

  it('does not return after a restart', async () => {
    const app = await renderLocatedApp({ records: PLACE_RECORDS, position: LOCKER });
    await advanceTime(1);

    await app.relaunch({ afterMs: SIX_HOURS_MS - 60_000 });

    expect(screen.queryByText(PLACE_PROMPT)).toBeNull();
  });

  it('returns after 6 h', async () => {
    const app = await renderLocatedApp({ records: PLACE_RECORDS, position: LOCKER });
    await advanceTime(1);

    await app.relaunch({ afterMs: SIX_HOURS_MS });

    expect(screen.getByText(PLACE_PROMPT)).toBeOnTheScreen();
  });

  it('waits behind the three nearest until one is dismissed', async () => {
    const places = [10, 20, 30, 40].map((distanceM) =>
      buildPlace({ ...buildPosition(distanceM), name: `Shop ${distanceM}` }),
    );
    await renderLocatedApp({ records: { places }, position: LOCKER });
    expect(screen.queryByText('You’re near Shop 40')).toBeNull();

    await press('Dismiss: Shop 10');

    expect(screen.getByText('You’re near Shop 40')).toBeOnTheScreen();
  });
});

describe('a pickup prompt', () => {
  it('acceptance 8: does not appear at the point when location is denied', async () => {
    const { moveTo } = await renderLocatedApp({
      access: 'denied',
      records: PICKUP_RECORDS,
      position: LOCKER,
    });

    await moveTo(LOCKER);

    expect(screen.queryByText(PICKUP_PROMPT)).toBeNull();
    expect(screen.getByText('A-4821')).toBeOnTheScreen();
  });

  it('shows the code once, with the carrier and distance', async () => {
    await renderLocatedApp({ records: PICKUP_RECORDS, position: buildPosition(82) });

    expect(screen.getByText('SF Express · 80 m away')).toBeOnTheScreen();
    expect(screen.getAllByText('A-4821')).toHaveLength(1);
  });

  it.each(['Collected: A-4821', 'Delete A-4821'])('ends on "%s" and returns on Undo', async (name) => {
    await renderLocatedApp({ records: PICKUP_RECORDS, position: LOCKER });

    await press(name);
    expect(screen.queryByText(PICKUP_PROMPT)).toBeNull();

    await press('Undo');
    expect(screen.getByText(PICKUP_PROMPT)).toBeOnTheScreen();
  });

  it('is shared by the pickups at one point', async () => {
    const pickups = [buildPickup(LOCKER), buildPickup({ ...LOCKER, code: '007 915' })];

    await renderLocatedApp({ records: { pickups }, position: LOCKER });

    expect(screen.getAllByText(PICKUP_PROMPT)).toHaveLength(1);
    expect(screen.getAllByRole('button', { name: /^Collected: / })).toHaveLength(2);
  });

  it('stays dismissed until the device has left the radius by 50 m', async () => {
    const { moveTo } = await renderLocatedApp({ records: PICKUP_RECORDS, position: LOCKER });
    await press('Dismiss: Locker 12');

    await moveTo(buildPosition(190));
    await moveTo(LOCKER);
    expect(screen.queryByText(PICKUP_PROMPT)).toBeNull();

    await moveTo(buildPosition(210));
    await moveTo(LOCKER);
    expect(screen.getByText(PICKUP_PROMPT)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderLocatedApp({ records: PICKUP_RECORDS, position: LOCKER });
    await press('Dismiss: Locker 12');

    await app.relaunch();

    expect(screen.queryByText(PICKUP_PROMPT)).toBeNull();
  });

  it('returns after a restart when it was not dismissed', async () => {
    const app = await renderLocatedApp({ records: PICKUP_RECORDS, position: LOCKER });

    await app.relaunch();

    expect(screen.getByText(PICKUP_PROMPT)).toBeOnTheScreen();
  });

  it('alerts once through jitter across the edge', async () => {
    const { moveTo, services } = await renderLocatedApp({ records: PICKUP_RECORDS });

    for (const distanceM of [145, 160, 140, 170, 149]) await moveTo(buildPosition(distanceM));

    expect(services.feedback.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('shows its code in a banner on another tab, and opens the pickup from there', async () => {
    const { moveTo } = await renderLocatedApp({ url: '/profile', records: PICKUP_RECORDS });

    await moveTo(LOCKER);
    expect(screen.getByText('A-4821')).toBeOnTheScreen();

    await press('Open');
    expect(screen.getByRole('button', { name: 'Copy A-4821' })).toBeOnTheScreen();
  });

  it('marks the pickup as collected from that banner', async () => {
    const { moveTo, getRecords } = await renderLocatedApp({ url: '/profile', records: PICKUP_RECORDS });
    await moveTo(LOCKER);

    await press('Collected');

    expect(getRecords('pickups')[0].status).toBe('collected');
  });

  it('replaces that banner when the user goes to Home', async () => {
    const { moveTo } = await renderLocatedApp({ url: '/profile', records: PICKUP_RECORDS });
    await moveTo(LOCKER);

    await press('Home', 'tab');

    expect(screen.getAllByText(PICKUP_PROMPT)).toHaveLength(1);
  });
});
