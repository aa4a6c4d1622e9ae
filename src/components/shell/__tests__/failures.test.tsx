import { act, screen } from '@testing-library/react-native';
import { buildPickup } from '../../../../test/buildRecords';
import { buildReminder } from '../../../../test/buildReminder';
import { createFakePhotoFiles } from '../../../../test/fakes/createFakePhotoFiles';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';

const WRITE_FAILED_TITLE = 'Couldn’t save your changes';

function rewriteStoredItems(storage, rewrite) {
  for (const [key, value] of storage.items) storage.items.set(key, rewrite(value));
}

describe('stored records', () => {
  it('offers Retry after a failed read, and then opens them', async () => {
    const app = await renderApp({ records: { reminders: [buildReminder()] } });
    app.services.storage.faults.rejectsRead = () => true;
    await app.relaunch();
    expect(screen.getByText('Couldn’t open your records')).toBeOnTheScreen();

    app.services.storage.faults.rejectsRead = () => false;
    await press('Retry');

    expect(screen.getByRole('checkbox', { name: /Gas bill/ })).toBeOnTheScreen();
  });

  it('asks for an update when a newer version wrote them', async () => {
    const app = await renderApp();
    rewriteStoredItems(app.services.storage, (value) => value.replace('"version":1', '"version":2'));

    await app.relaunch();

    expect(screen.getByText('Update Snapdue')).toBeOnTheScreen();
  });

  it('reports an invalid record and shows the rest', async () => {
    const app = await renderApp({
      records: { pickups: [buildPickup(), buildPickup({ code: '2', status: 'collected' })] },
    });
    rewriteStoredItems(app.services.storage, (value) => value.replace('"collected"', '"vanished!"'));

    await app.relaunch();

    expect(screen.getByText('Some saved data couldn’t be read')).toBeOnTheScreen();
    expect(screen.getByText('A-4821')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function startTimerOnFullDisk() {
    const app = await renderApp();
    app.services.storage.faults.rejectsWrite = () => true;
    await press('Manual');
    await press('Start');
    return app;
  }

  it('is shown again when Retry fails too', async () => {
    await startTimerOnFullDisk();

    await press('Retry');

    expect(screen.getByText(WRITE_FAILED_TITLE)).toBeOnTheScreen();
  });

  it('is shown again when a later change fails after it was dismissed', async () => {
    await startTimerOnFullDisk();
    await press('Dismiss');
    expect(screen.queryByText(WRITE_FAILED_TITLE)).toBeNull();

    await press(/^Pause/);

    expect(screen.getByText(WRITE_FAILED_TITLE)).toBeOnTheScreen();
  });

  it('is stored by Retry once there is space', async () => {
    const app = await startTimerOnFullDisk();
    app.services.storage.faults.rejectsWrite = () => false;

    await press('Retry');

    expect((await app.relaunch()).getRecords('countdowns')).toHaveLength(1);
  });
});

describe('the photo of a record', () => {
  function renderDetail(photoUris) {
    const reminders = [buildReminder({ id: 'gas', date: '2027-04-01', photoUri: 'photos/gas.jpg' })];
    return renderApp({
      url: '/reminders/gas',
      records: { reminders },
      services: { photoFiles: createFakePhotoFiles(photoUris) },
    });
  }

  it('is reported when its file is missing', async () => {
    await renderDetail([]);

    expect(screen.getByText('This photo is no longer on your phone.')).toBeOnTheScreen();
  });

  it('is removed only when Undo expires', async () => {
    const { services } = await renderDetail(['photos/gas.jpg']);
    await press('Delete');
    expect(services.photoFiles.files.size).toBe(1);

    await advanceTime(10_000);

    expect(services.photoFiles.files.size).toBe(0);
  });

  it('is kept while a set-aside record references it', async () => {
    const { services } = await renderDetail(['photos/gas.jpg']);
    services.storage.items.set('snapdue/setAside/reminders/90', '[{"title":42,"photoUri":"photos/gas.jpg"}]');

    await press('Delete');
    await advanceTime(10_000);

    expect(services.photoFiles.files.size).toBe(1);
  });

  it('is removed when the app leaves the foreground before Undo expires', async () => {
    const { services } = await renderDetail(['photos/gas.jpg']);
    await press('Delete');

    act(() => services.setForeground(false));
    await advanceTime(0);

    expect(services.photoFiles.files.size).toBe(0);
  });

  it('is kept when the deletion could not be stored', async () => {
    const { services } = await renderDetail(['photos/gas.jpg']);
    services.storage.faults.rejectsWrite = () => true;

    await press('Delete');
    await advanceTime(10_000);

    expect(services.photoFiles.files.size).toBe(1);
  });
});

it('does not load an outside address that a link passes to the photo viewer', async () => {
  await renderApp({ url: '/photo?photoUri=https%3A%2F%2Fexample.com%2Fa.jpg' });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

describe('a screen that throws while rendering', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => consoleError.mockRestore());

  async function openFailingList() {
    const photoFiles = createFakePhotoFiles();
    photoFiles.resolveUri = () => {
      throw new Error('Native module failed');
    };
    const reminders = [buildReminder({ date: '2027-06-01', photoUri: 'photos/gas.jpg' })];
    await renderApp({ records: { reminders }, services: { photoFiles } });
    await press('See all: To do');
  }

  it('is replaced by a finished screen', async () => {
    await openFailingList();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('is left for Home by Retry, so that it cannot trap the user', async () => {
    await openFailingList();

    await press('Retry');

    expect(screen.getByText('Nothing left for today')).toBeOnTheScreen();
  });
});
