import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { buildBackup } from '../../../../test/buildBackup';
import { buildCountdown, buildCountdownType, buildPickup, buildPlace } from '../../../../test/buildRecords';
import { buildReminder } from '../../../../test/buildReminder';
import { createFakePhotoFiles } from '../../../../test/fakes/createFakePhotoFiles';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';

const PHOTO_URI = 'photos/door.jpg';
const PHOTO_BYTES = strToU8('door photo');
const PLACE = buildPlace({ photoUri: PHOTO_URI });
const BACKUP = buildBackup({ records: { places: [PLACE] }, photos: { [PHOTO_URI]: PHOTO_BYTES } });

function openBackup(records = {}, photoUris = []) {
  return renderApp({ url: '/backup', records, services: { photoFiles: createFakePhotoFiles(photoUris) } });
}

async function pickFile(app, bytes) {
  app.services.backupFiles.pickedBytes = bytes;
  await press('Import backup');
}

function expectEmptyPhone(app) {
  expect(app.getRecords('places')).toEqual([]);
  expect(app.services.photoFiles.files.size).toBe(0);
  expect(app.services.backupFiles.openSourceCount).toBe(0);
}

describe('export', () => {
  it('moves every kind of record and its photo to another phone', async () => {
    const records = {
      countdowns: [buildCountdown({ durationSec: 3600 })],
      countdownTypes: [buildCountdownType()],
      reminders: [buildReminder({ photoUri: PHOTO_URI })],
      places: [PLACE],
      pickups: [buildPickup()],
    };
    const oldPhone = await openBackup(records, [PHOTO_URI]);
    await press('Export backup');
    const [{ fileName, bytes }] = oldPhone.services.backupFiles.sharedFiles;
    screen.unmount();

    const newPhone = await openBackup();
    await pickFile(newPhone, bytes);
    await press('Add to this phone');

    expect(fileName).toBe('Snapdue-backup-2027-03-10.zip');
    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
    expect(newPhone.services.photoFiles.files).toEqual(oldPhone.services.photoFiles.files);
    const restartedPhone = await newPhone.relaunch({ url: '/backup' });
    for (const name of Object.keys(records)) expect(restartedPhone.getRecords(name)).toEqual(records[name]);
  });

  it('is not offered when there is nothing to back up', async () => {
    await openBackup();

    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
    expect(screen.queryByText('Export backup')).toBeNull();
  });

  it('leaves out a missing photo file and says so', async () => {
    const app = await openBackup({ places: [PLACE] });

    await press('Export backup');

    expect(app.services.backupFiles.sharedFiles).toHaveLength(1);
    expect(screen.getByText(/1 photo is no longer on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Photos')).toBeNull();
  });

  it('shows its progress and keeps the screen awake', async () => {
    const photoUris = [PHOTO_URI, 'photos/second.jpg'];
    const app = await openBackup(
      { places: photoUris.map((photoUri) => buildPlace({ photoUri })) },
      photoUris,
    );
    jest
      .spyOn(app.services.photoFiles, 'readBytes')
      .mockResolvedValueOnce(PHOTO_BYTES)
      .mockReturnValueOnce(new Promise(jest.fn()));

    await press('Export backup');

    expect(screen.getByRole('progressbar', { name: 'Making your backup' })).toHaveAccessibilityValue({
      now: 50,
    });
    expect(app.services.keepScreenAwake).toHaveBeenCalledTimes(1);
  });

  it('offers Retry after a failure', async () => {
    const app = await openBackup({ pickups: [buildPickup()] });
    jest.spyOn(app.services.backupFiles, 'share').mockRejectedValueOnce(new Error('Disk is full'));

    await press('Export backup');
    expect(screen.getByText('Couldn’t make the backup')).toBeOnTheScreen();
    await press('Retry');

    expect(app.services.backupFiles.sharedFiles).toHaveLength(1);
  });
});

describe('import', () => {
  it('shows what it will add, and changes nothing on Cancel', async () => {
    const app = await openBackup();

    await pickFile(app, BACKUP);
    expect(screen.getByText(/Backup from 8 Mar 2027/)).toBeOnTheScreen();
    expect(screen.getByText('Places')).toBeOnTheScreen();
    expect(screen.getByText('Photos')).toBeOnTheScreen();
    await press('Cancel');

    expectEmptyPhone(app);
  });

  it('releases the file when the user leaves the preview', async () => {
    const app = await openBackup();
    await pickFile(app, BACKUP);

    await press('Back');

    expectEmptyPhone(app);
  });

  it('opens one picker for a double tap, and stays on the overview when it is cancelled', async () => {
    const app = await openBackup();
    const pick = jest.spyOn(app.services.backupFiles, 'pick');

    fireEvent.press(screen.getByText('Import backup'));
    fireEvent.press(screen.getByText('Import backup'));
    await advanceTime(0);

    expect(pick).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  });

  it('has nothing to add when the phone holds everything', async () => {
    await pickFile(await openBackup({ places: [PLACE] }, [PHOTO_URI]), BACKUP);

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  });

  it('restores a photo file that the phone has lost', async () => {
    const app = await openBackup({ places: [PLACE] });

    await pickFile(app, BACKUP);
    await press('Add to this phone');

    expect(app.services.photoFiles.files.get(PHOTO_URI)).toEqual(PHOTO_BYTES);
  });

  it('replaces the partial photo of an interrupted import', async () => {
    const app = await openBackup({}, [PHOTO_URI]);

    await pickFile(app, BACKUP);
    await press('Add to this phone');

    expect(app.services.photoFiles.files.get(PHOTO_URI)).toEqual(PHOTO_BYTES);
  });

  it('keeps the limit on running timers and says so first', async () => {
    const buildCountdowns = () => [buildCountdown(), buildCountdown(), buildCountdown()];
    const app = await openBackup({ countdowns: buildCountdowns() });

    await pickFile(app, buildBackup({ records: { countdowns: buildCountdowns() } }));
    expect(
      screen.getByText('Up to 5 timers can run at once, so 1 timer is added as ended.'),
    ).toBeOnTheScreen();
    await press('Add to this phone');

    expect(app.getRecords('countdowns').filter(({ state }) => state === 'running')).toHaveLength(5);
  });

  const corruptPhotoBackup = Buffer.from(BACKUP);
  corruptPhotoBackup.write('DOOR', corruptPhotoBackup.indexOf('door photo'));

  it.each([
    ['another kind of file', PHOTO_BYTES, 'This isn’t a Snapdue backup'],
    ['a truncated file', BACKUP.subarray(0, 200), 'This backup is damaged'],
    ['a corrupt photo', corruptPhotoBackup, 'This backup is damaged'],
    ['a newer version', buildBackup({ records: { places: [PLACE] }, version: 2 }), 'Update Snapdue first'],
    ['a file over 2 GB', { length: 2_000_000_001 }, 'This file is too large'],
  ])('refuses %s and changes nothing', async (_, bytes, expectedTitle) => {
    const app = await openBackup();

    await pickFile(app, bytes);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expectEmptyPhone(app);
  });

  it('says so when the picked file cannot be read', async () => {
    const app = await openBackup();
    jest.spyOn(app.services.backupFiles, 'pick').mockRejectedValue(new Error('Copy failed'));

    await press('Import backup');

    expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
  });

  it('removes the photos that it wrote when a later one cannot be written', async () => {
    const app = await openBackup();
    const { files } = app.services.photoFiles;
    app.services.photoFiles.writeBytes = async (photoUri, bytes) => {
      if (files.size > 0) throw new Error('Disk is full');
      files.set(photoUri, bytes);
    };
    const photos = { [PHOTO_URI]: PHOTO_BYTES, 'photos/second.jpg': PHOTO_BYTES };
    const places = Object.keys(photos).map((photoUri) => buildPlace({ photoUri }));

    await pickFile(app, buildBackup({ records: { places }, photos }));
    await press('Add to this phone');

    expect(screen.getByText('Couldn’t import the backup')).toBeOnTheScreen();
    expectEmptyPhone(app);
  });

  it('keeps a photo that was already on the phone when it fails', async () => {
    const app = await openBackup({}, [PHOTO_URI]);
    app.services.photoFiles.writeBytes = () => Promise.reject(new Error('Disk is full'));

    await pickFile(app, BACKUP);
    await press('Add to this phone');

    expect(screen.getByText('Couldn’t import the backup')).toBeOnTheScreen();
    expect([...app.services.photoFiles.files.keys()]).toEqual([PHOTO_URI]);
  });

  it('reports success only once the records are stored', async () => {
    const app = await openBackup();
    await pickFile(app, BACKUP);
    app.services.storage.faults.rejectsWrite = () => true;

    await press('Add to this phone');
    expect(screen.getByText('Imported, but not saved yet')).toBeOnTheScreen();
    app.services.storage.faults.rejectsWrite = undefined;
    await press('Retry');

    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  });
});
