import { fireEvent, screen } from '@testing-library/react-native';
import { buildCountdown, buildPickup } from '../../../../test/buildRecords';
import { createRecognizerAnswering } from '../../../../test/fakes/createFakeRecognizer';
import { recognizePhoto } from '../../../../test/photoFlow';
import { LOCKER } from '../../../../test/positions';
import { advanceTime, press, renderApp, typeText } from '../../../../test/renderApp';
import { renderLocatedApp } from '../../../../test/renderLocatedApp';
import { getRemainingSec } from '../../../domain/countdown/timer';

const buildPickupItem = (code) => ({ kind: 'pickup', fields: { code, pointName: 'Locker 12' } });
const washer = {
  kind: 'countdown',
  fields: { durationSec: 5100, typeId: 'laundry', isAlreadyRunning: true },
};

async function review(body, options = {}) {
  const app = await renderApp({ ...options, services: { recognizer: createRecognizerAnswering(body) } });
  await recognizePhoto();
  return app;
}

describe('saving', () => {
  it('acceptance 5: lists a recognised pickup under Pickups', async () => {
    await review(buildPickupItem('A-4821'));

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Pickups' })).toBeOnTheScreen();
    expect(screen.getByText('A-4821')).toBeOnTheScreen();
  });

  it('acceptance 12: shows the source photo in the detail after a restart', async () => {
    const app = await review(buildPickupItem('A-4821'));
    await press('Save');
    await app.relaunch({ url: '/pickups' });

    await press(/^Locker 12/);

    expect(screen.getByRole('button', { name: 'View the source photo' })).toBeOnTheScreen();
  });

  it('stores nothing before Save', async () => {
    const app = await review(buildPickupItem('A-4821'));

    expect([app.getRecords('pickups').length, app.services.photoFiles.files.size]).toEqual([0, 0]);
  });

  it('saves once on a double tap', async () => {
    const app = await review({ kind: 'reminder', fields: { title: 'Rent', date: '2027-04-01' } });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(300);

    expect(app.getRecords('reminders')).toHaveLength(1);
  });

  it('keeps one pickup for the same code and point', async () => {
    const app = await review(buildPickupItem('a-4821'), { records: { pickups: [buildPickup()] } });

    await press('Save');

    expect(app.getRecords('pickups')).toHaveLength(1);
  });

  it('asks for a missing pickup point', async () => {
    const app = await review({ kind: 'pickup', fields: { code: '007 915' } });

    await press('Save');

    expect(screen.getByText('Fill this in to save.')).toBeOnTheScreen();
    expect(app.getRecords('pickups')).toEqual([]);
  });

  it('keeps the item and tells the user when the photo cannot be copied', async () => {
    const app = await review(buildPickupItem('A-4821'));
    app.services.photoFiles.copyFromCache.mockRejectedValue(new Error('No space left on device'));

    await press('Save');

    expect(screen.getByText('Saved, but the photo couldn’t be kept.')).toBeOnTheScreen();
    expect(app.getRecords('pickups')).toHaveLength(1);
  });
});

describe('editing', () => {
  it('clears "Check this" when the field is corrected', async () => {
    await review({ ...buildPickupItem('A-482l'), uncertainFields: ['code'] });
    expect(screen.getByText('Check this')).toBeOnTheScreen();

    await typeText('Code', 'A-4821');

    expect(screen.queryByText('Check this')).toBeNull();
  });

  it('saves the item as the kind that the user chose', async () => {
    const app = await review(buildPickupItem('A-4821'));

    await press('Place', 'radio');
    await press('Save');

    expect(app.getRecords('places')).toEqual([expect.objectContaining({ name: 'Locker 12' })]);
  });

  it('opens the full form with the same draft', async () => {
    await review({ kind: 'reminder', fields: { title: 'Rent', date: '2027-04-01' } });
    await typeText('Title', 'April rent');

    await press('Edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('April rent');
    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });

  it('says that a recognised date has passed', async () => {
    await review({ kind: 'reminder', fields: { title: 'Gas bill', date: '2027-03-05' } });

    expect(screen.getByText('This day has passed')).toBeOnTheScreen();
  });

  it('replaces a line break that is pasted into a title', async () => {
    await review({ kind: 'reminder', fields: { title: 'Rent', date: '2027-04-01' } });

    await typeText('Title', 'April\r\nrent');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('April rent');
  });

  it('asks to check a medicine schedule against the label', async () => {
    const fields = {
      title: 'Amoxicillin',
      date: '2027-03-10',
      time: '14:00',
      category: 'medicine',
      repeat: 'daily',
    };

    await review({ kind: 'reminder', fields });

    expect(screen.getByText(/against the label/)).toBeOnTheScreen();
  });
});

describe('several items', () => {
  it('saves only the items that the user kept', async () => {
    const app = await review({
      ...buildPickupItem('111'),
      additionalItems: ['222', '333'].map(buildPickupItem),
    });

    await press('Remove: Item 2 of 3');
    await press('Save 2 items');

    expect(app.getRecords('pickups').map(({ code }) => code)).toEqual(['111', '333']);
  });

  it('lets the user change the location of each pickup without opening it', async () => {
    const body = { ...buildPickupItem('111'), additionalItems: [buildPickupItem('222')] };
    const services = { recognizer: createRecognizerAnswering(body) };
    const app = await renderLocatedApp({ position: LOCKER, services });
    await recognizePhoto();

    fireEvent.press(screen.getAllByRole('button', { name: 'Location: Where I am now' })[1]);
    await advanceTime(300);
    await press(/^No location/, 'radio');
    await press('Save 2 items');

    expect(app.getRecords('pickups').map(({ lat }) => lat)).toEqual([LOCKER.lat, undefined]);
  });

  it('says that an invalid item was left out', async () => {
    await review({ ...buildPickupItem('111'), additionalItems: [buildPickupItem('')] });

    expect(screen.getByText('1 more item couldn’t be read and was left out.')).toBeOnTheScreen();
  });
});

describe('a countdown from a display', () => {
  it('switches its units in one tap', async () => {
    const app = await review({ ...washer, uncertainFields: ['durationSec'] });

    await press('1 minute 25 seconds', 'radio');
    await press('Save');

    expect(app.getRecords('countdowns')[0].durationSec).toBe(85);
  });

  it('counts from the moment that the camera took it', async () => {
    const app = await renderApp({ services: { recognizer: createRecognizerAnswering(washer) } });
    await press('Photo');
    await press('Take a photo');
    await advanceTime(20_000);

    await press('Save');

    expect(getRemainingSec(app.getRecords('countdowns')[0], new Date())).toBe(5080);
  });

  it('counts from Save when the photo came from the library', async () => {
    const app = await review(washer);
    await advanceTime(20_000);

    await press('Save');

    expect(getRemainingSec(app.getRecords('countdowns')[0], new Date())).toBe(5100);
  });

  it('stays on the card when five timers are running', async () => {
    const app = await review(washer, {
      records: { countdowns: Array.from({ length: 5 }, () => buildCountdown()) },
    });

    await press('Save');

    expect(screen.getByText('Up to 5 timers at once')).toBeOnTheScreen();
    expect(screen.getByText('Check and save')).toBeOnTheScreen();
    expect(app.services.photoFiles.files.size).toBe(0);
  });
});

describe('the source photo', () => {
  it.each([
    ['shows a screenshot whole', { width: 720, height: 1600 }, 'contain'],
    ['fills the card with a camera photo', { width: 1200, height: 1600 }, 'cover'],
  ])('%s', async (_title, source, expectedFit) => {
    await review(buildPickupItem('A-4821'));

    fireEvent(screen.getByLabelText('Source photo'), 'load', { nativeEvent: { source } });

    expect(screen.getByLabelText('Source photo')).toHaveProp('contentFit', expectedFit);
  });
});
