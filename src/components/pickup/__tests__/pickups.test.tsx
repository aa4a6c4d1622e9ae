import { screen } from '@testing-library/react-native';
import { buildPickup, buildPlace } from '../../../../test/buildRecords';
import { createFakePhotoFiles } from '../../../../test/fakes/createFakePhotoFiles';
import { LOCKER } from '../../../../test/positions';
import { advanceTime, press, renderApp, typeText } from '../../../../test/renderApp';

const UNDO_TIMEOUT_MS = 6000;
const PHOTO_URI = 'photos/notice.jpg';

function renderList(pickups, options = {}) {
  return renderApp({ url: '/pickups', records: { pickups }, ...options });
}

describe('the pickup list', () => {
  it.each([
    ['SF Express · since today', new Date(2027, 2, 10, 0, 5), LOCKER],
    ['SF Express · since yesterday', new Date(2027, 2, 9, 23, 55), LOCKER],
    [/SF Express · since Fri,? 5 Mar/, new Date(2027, 2, 5), LOCKER],
    ['SF Express · no location saved', new Date(2027, 2, 9), {}],
  ])('captions a pending pickup with "%s"', async (expected, createdAt, coordinates) => {
    await renderList([
      buildPickup({ carrier: 'SF Express', createdAt: createdAt.toISOString(), ...coordinates }),
    ]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('copies a code with its leading zeros', async () => {
    const { services } = await renderList([buildPickup({ code: '007 915' })]);

    await press('Copy 007 915');

    expect(services.copyText).toHaveBeenCalledWith('007 915');
  });

  it('moves a collected pickup to Collected', async () => {
    await renderList([buildPickup()]);

    await press('Collected: A-4821');
    expect(screen.getByText('No parcels waiting')).toBeOnTheScreen();

    await press('Collected', 'radio');
    expect(screen.getByText('A-4821 · Collected · Today')).toBeOnTheScreen();
  });

  it.each(['Collected: A-4821', 'Delete A-4821'])('restores the pickup on Undo after "%s"', async (name) => {
    const pickup = buildPickup();
    const { getRecords } = await renderList([pickup]);

    await press(name);
    await press('Undo');

    expect(getRecords('pickups')).toEqual([pickup]);
  });

  it('keeps one pickup when the same code and point are saved again', async () => {
    await renderList([buildPickup()]);

    await press('Add a pickup');
    await typeText('Code', 'a-4821');
    await typeText('Pickup point', 'locker 12');
    await press('Save');

    expect(screen.getByRole('radio', { name: 'Waiting · 1' })).toBeOnTheScreen();
  });
});

describe('a pickup’s detail', () => {
  it('shows the source photo', async () => {
    await renderList([buildPickup({ photoUri: PHOTO_URI })], {
      services: { photoFiles: createFakePhotoFiles([PHOTO_URI]) },
    });

    await press(/^Locker 12/);

    expect(screen.getByText('Source photo')).toBeOnTheScreen();
  });

  it('shows an edited code', async () => {
    await renderList([buildPickup()]);
    await press(/^Locker 12/);

    await press('Edit');
    await typeText('Code', 'B-100');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Copy B-100' })).toBeOnTheScreen();
  });

  it('returns a collected pickup to Waiting', async () => {
    const pickup = buildPickup({ status: 'collected', collectedAt: '2027-03-09T10:00:00.000Z' });
    const { getRecords } = await renderList([pickup], { url: `/pickups/${pickup.id}` });

    await press('Not collected yet');

    expect(getRecords('pickups')).toMatchObject([{ status: 'pending', collectedAt: undefined }]);
  });
});

describe('pickups on Home', () => {
  it('shows five codes and counts the other pending ones', async () => {
    const pending = Array.from({ length: 7 }, (_, index) => buildPickup({ code: `C-${index}` }));

    await renderApp({ records: { pickups: [buildPickup({ status: 'collected' }), ...pending] } });

    expect(screen.getAllByText(/^C-\d$/)).toHaveLength(5);
    expect(screen.getByRole('button', { name: '2 more' })).toBeOnTheScreen();
  });
});

describe('a photo that several records share', () => {
  async function renderSharedPhoto(places = []) {
    const photoFiles = createFakePhotoFiles([PHOTO_URI]);
    const pickups = ['1', '2'].map((code) => buildPickup({ code, photoUri: PHOTO_URI }));
    await renderApp({ url: '/pickups', records: { pickups, places }, services: { photoFiles } });
    return photoFiles.files;
  }

  it('stays until the last of them is deleted and Undo has expired', async () => {
    const files = await renderSharedPhoto();

    await press('Delete 1');
    await advanceTime(UNDO_TIMEOUT_MS);
    await press('Delete 2');
    expect(files.has(PHOTO_URI)).toBe(true);

    await advanceTime(UNDO_TIMEOUT_MS);
    expect(files.has(PHOTO_URI)).toBe(false);
  });

  it('stays when the second of two quick deletions is undone', async () => {
    const files = await renderSharedPhoto();

    await press('Delete 1');
    await press('Delete 2');
    await press('Undo');
    await advanceTime(UNDO_TIMEOUT_MS);

    expect(files.has(PHOTO_URI)).toBe(true);
  });

  it('stays while a record of another kind has it', async () => {
    const files = await renderSharedPhoto([buildPlace({ photoUri: PHOTO_URI })]);

    await press('Delete 1');
    await press('Delete 2');
    await advanceTime(UNDO_TIMEOUT_MS);

    expect(files.has(PHOTO_URI)).toBe(true);
  });
});
