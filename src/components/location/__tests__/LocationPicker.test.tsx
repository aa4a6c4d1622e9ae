import { screen } from '@testing-library/react-native';
import { buildPickup, buildPlace } from '../../../../test/buildRecords';
import { FAR_AWAY, LOCKER } from '../../../../test/positions';
import { advanceTime, press, typeText } from '../../../../test/renderApp';
import { renderLocatedApp } from '../../../../test/renderLocatedApp';

const FIX_TIMEOUT_MS = 30_000;

async function fillNewPickup(options = {}) {
  const app = await renderLocatedApp({ url: '/pickups', ...options });
  await press('Add a pickup');
  await typeText('Code', 'B-77');
  await typeText('Pickup point', 'Locker 12');
  return { ...app, getSavedPickup: () => app.getRecords('pickups').at(-1) };
}

async function openDetail(overrides, options = {}) {
  const records = { pickups: [buildPickup({ id: 'parcel', ...overrides })], places: [buildPlace(FAR_AWAY)] };
  const app = await renderLocatedApp({ url: '/pickups/parcel', records, ...options });
  return { ...app, getPickup: () => app.getRecords('pickups')[0] };
}

describe('the location of a new pickup', () => {
  it.each([
    ['granted', 'Where I am now'],
    ['notAsked', 'Here, if you allow location'],
    ['approximate', 'No location'],
    ['denied', 'No location'],
    ['servicesOff', 'No location'],
  ])('with access %s reads "%s"', async (access, expected) => {
    await fillNewPickup({ access });

    expect(screen.getByRole('button', { name: `Location: ${expected}` })).toBeOnTheScreen();
  });

  it('cannot be set to the current position without access', async () => {
    await fillNewPickup({ access: 'denied' });

    await press(/^Location:/);

    expect(screen.queryByText('Where I am now')).toBeNull();
  });

  it('returns to the current position once the user turns location on', async () => {
    await fillNewPickup({ access: 'servicesOff' });

    await press('Turn on location');

    expect(screen.getByRole('button', { name: 'Location: Where I am now' })).toBeOnTheScreen();
  });

  it('asks for permission at Save, and then takes the position', async () => {
    const { locator, getSavedPickup } = await fillNewPickup({ access: 'notAsked', position: LOCKER });
    expect(locator.requestAccess).not.toHaveBeenCalled();

    await press('Save');

    expect(getSavedPickup()).toMatchObject(LOCKER);
  });

  it('stays empty when the user refuses permission', async () => {
    const options = { access: 'notAsked', accessAfterRequest: 'denied', position: LOCKER };
    const { getSavedPickup } = await fillNewPickup(options);

    await press('Save');

    expect(getSavedPickup()).toMatchObject({ code: 'B-77', lat: undefined });
  });

  it('is attached after saving, from the first accurate fix', async () => {
    const { reportFix, getSavedPickup } = await fillNewPickup({ position: { ...FAR_AWAY, accuracyM: 900 } });
    await press('Save');
    expect(getSavedPickup()).toMatchObject({ code: 'B-77', lat: undefined });

    await advanceTime(FIX_TIMEOUT_MS - 1000);
    await reportFix(LOCKER);

    expect(getSavedPickup()).toMatchObject(LOCKER);
  });

  it('stays empty and is reported when no fix arrives within 30 s', async () => {
    const { reportFix, getSavedPickup } = await fillNewPickup();
    await press('Save');

    await advanceTime(FIX_TIMEOUT_MS);
    await reportFix(LOCKER);

    expect(getSavedPickup().lat).toBeUndefined();
    expect(screen.getByText('Couldn’t find your position')).toBeOnTheScreen();
  });

  it('prompts at the update after the one that it was saved with', async () => {
    const { moveTo } = await fillNewPickup({ position: LOCKER });
    await press('Save');
    expect(screen.queryByText('You’re near Locker 12')).toBeNull();

    await moveTo(LOCKER);

    expect(screen.getByText('You’re near Locker 12')).toBeOnTheScreen();
  });

  it('takes an earlier point of the same name in one press', async () => {
    const records = { pickups: [buildPickup({ ...LOCKER, status: 'collected' })] };
    const { getSavedPickup } = await fillNewPickup({ records, position: FAR_AWAY });

    await press('Use the saved location of Locker 12');
    await press('Save');

    expect(getSavedPickup()).toMatchObject({ code: 'B-77', ...LOCKER });
  });

  it('stays empty when the user chooses no location', async () => {
    const { getSavedPickup } = await fillNewPickup({ position: LOCKER });

    await press(/^Location:/);
    await press(/No location/, 'radio');
    await press('Save');

    expect(getSavedPickup()).toMatchObject({ code: 'B-77', lat: undefined });
  });
});

describe('the location on a detail screen', () => {
  it('can be set to the current position', async () => {
    const { getPickup } = await openDetail({}, { position: LOCKER });

    await press('Location: No location');
    await press(/Where I am now/, 'radio');

    expect(getPickup()).toMatchObject(LOCKER);
  });

  it('can be set to a saved place, whose name it then shows', async () => {
    await openDetail({});

    await press('Location: No location');
    await press(/Elm Pharmacy/, 'radio');

    expect(screen.getByRole('button', { name: 'Location: Elm Pharmacy' })).toBeOnTheScreen();
  });

  it('is kept when no fix arrives to replace it', async () => {
    const { getPickup } = await openDetail(LOCKER);
    await press('Location: Saved location');
    await press(/Where I am now/, 'radio');
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();

    await advanceTime(FIX_TIMEOUT_MS);

    expect(getPickup()).toMatchObject(LOCKER);
  });

  it('ignores a late fix after the user has chosen no location', async () => {
    const { getPickup, reportFix } = await openDetail({});
    await press(/^Location:/);
    await press(/Where I am now/, 'radio');
    await press(/^Location:/);
    await press(/No location/, 'radio');

    await reportFix(LOCKER);

    expect(getPickup().lat).toBeUndefined();
  });
});
