import { screen } from '@testing-library/react-native';
import { buildPickup, buildPlace } from '../../../../test/buildRecords';
import { buildReminder } from '../../../../test/buildReminder';
import { FAR_AWAY, LOCKER } from '../../../../test/positions';
import { press } from '../../../../test/renderApp';
import { renderLocatedApp } from '../../../../test/renderLocatedApp';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.2.3', scheme: 'snapdue' } },
}));

const LOCATED_RECORDS = { places: [buildPlace(LOCKER)] };

function renderProfile(options = {}) {
  return renderLocatedApp({ url: '/profile', ...options });
}

describe('Profile', () => {
  it('acceptance 11: keeps Dark and Left after a relaunch', async () => {
    const app = await renderProfile();
    await press('Dark', 'radio');
    await press('Left', 'radio');

    await app.relaunch({ url: '/profile' });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
    expect(screen.getAllByLabelText(/^(Home|Capture)$/)[0]).toHaveAccessibleName('Capture');
    expect(app.services.applyNativeTheme).toHaveBeenLastCalledWith('dark');
  });

  it('changes the language at once', async () => {
    await renderProfile();

    await press(/^Language/);
    await press('简体中文', 'radio');

    expect(screen.getByRole('heading', { name: '外观' })).toBeOnTheScreen();
  });

  it('shows the timer limit without a way to change it', async () => {
    await renderProfile();

    expect(screen.getByText('Up to 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Timers at once/ })).toBeNull();
  });

  it('shows the app’s version', async () => {
    await renderProfile();

    expect(screen.getByText('1.2.3')).toBeOnTheScreen();
  });

  it('uses the plural for a count other than one', async () => {
    await renderProfile({ records: { places: [buildPlace(), buildPlace()] } });

    expect(screen.getByRole('button', { name: '2 Places' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '0 Pickups' })).toBeOnTheScreen();
  });

  it.each([
    ['1 Reminder', 'Reminders'],
    ['1 Pickup', 'Pickups'],
    ['1 Place', 'Places'],
    ['Session history', 'Session history'],
    ['Backup', 'Backup'],
    ['Privacy', 'What leaves your phone'],
    ['Licences', 'On the server'],
  ])('leads from "%s" to "%s"', async (name, heading) => {
    const reminders = [buildReminder(), buildReminder({ done: true })];
    const pickups = [buildPickup(), buildPickup({ status: 'collected' })];
    await renderProfile({ records: { reminders, pickups, places: [buildPlace()] } });

    await press(name);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('the location status', () => {
  it.each([
    ['Not asked yet', { access: 'notAsked' }],
    ['While using the app', { records: LOCATED_RECORDS, position: FAR_AWAY }],
    ['Allowed, no position yet', { records: LOCATED_RECORDS }],
    ['Approximate only', { access: 'approximate' }],
    ['Not allowed', { access: 'denied' }],
    ['Turned off since you allowed it', { access: 'denied', records: LOCATED_RECORDS }],
    ['Off on this phone', { access: 'servicesOff' }],
  ])('reads "%s"', async (expected, options) => {
    await renderProfile(options);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('notices a permission that was revoked while away', async () => {
    const { leaveAndReturn, locator } = await renderProfile();

    await leaveAndReturn(() => (locator.access = 'denied'));

    expect(screen.getByText('Turned off since you allowed it')).toBeOnTheScreen();
  });

  it.each(['notAsked', 'servicesOff'])('goes from %s to granted in one press', async (access) => {
    await renderProfile({ access });

    await press(/^Location/);

    expect(screen.getByText('While using the app')).toBeOnTheScreen();
  });

  it.each(['granted', 'approximate', 'denied'])('opens Settings when %s', async (access) => {
    const { services } = await renderProfile({ access });

    await press(/^Location/);

    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});
