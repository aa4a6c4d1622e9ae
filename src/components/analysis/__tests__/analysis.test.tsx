import { screen } from '@testing-library/react-native';
import { createFakeRecognizer, createRecognizerAnswering } from '../../../../test/fakes/createFakeRecognizer';
import { pickLibraryPhoto, recognizePhoto } from '../../../../test/photoFlow';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';
import { RecognitionError } from '../../../api/Recognizer';

const FAILURE_TITLE = 'Couldn’t recognise this';

describe('the bubble', () => {
  it('acceptance 6: is visible on Schedule and reopens the result', async () => {
    await renderApp();
    await pickLibraryPhoto();
    await press('Minimise');
    await press('Schedule', 'tab');
    await advanceTime(2000);

    await press('Your photo is ready to review');

    expect(screen.getByDisplayValue('A-4821')).toBeOnTheScreen();
  });

  it('counts the analyses that are running', async () => {
    await renderApp({ services: { recognizer: createFakeRecognizer('slow') } });

    for (let count = 0; count < 2; count += 1) {
      await pickLibraryPhoto();
      await press('Minimise');
    }

    expect(screen.getByRole('button', { name: 'Reading 2 photos' })).toBeOnTheScreen();
  });

  it('goes once the outcome has been seen', async () => {
    await renderApp();
    await recognizePhoto();

    await press('Close');

    expect(screen.queryByRole('button', { name: 'Your photo is ready to review' })).toBeNull();
  });
});

describe('a failed analysis', () => {
  it.each([
    [new RecognitionError('unreachable'), /couldn’t be reached/],
    [new RecognitionError('refused'), /couldn’t accept this photo/],
    [new RecognitionError('busy'), /server is busy/],
    [new RecognitionError('serverError'), /went wrong on Snapdue’s server/],
    ['<html>', /didn’t make sense/],
    [{ kind: 'countdown', fields: { durationSec: 0 } }, /didn’t make sense/],
    [{ kind: 'none', fields: {} }, /No date, timer, code or opening hours/],
  ])('names the cause of outcome %#', async (outcome, expectedCause) => {
    await renderApp({ services: { recognizer: createRecognizerAnswering(outcome) } });

    await recognizePhoto();

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('times out at 30 s', async () => {
    await renderApp({ services: { recognizer: createFakeRecognizer('slow') } });
    await pickLibraryPhoto();

    await advanceTime(29_000);
    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText(/more than 30 seconds/)).toBeOnTheScreen();
  });

  it('is sent again only by Retry', async () => {
    const { services } = await renderApp({ services: { recognizer: createFakeRecognizer('refusing') } });
    await recognizePhoto();
    await advanceTime(120_000);
    expect(services.recognizer.recognize).toHaveBeenCalledTimes(1);

    await press('Retry');

    expect(services.recognizer.recognize).toHaveBeenCalledTimes(2);
  });

  it('saves through Manual with the known fields and the photo', async () => {
    const app = await renderApp({ services: { recognizer: createFakeRecognizer('invalid') } });
    await recognizePhoto();

    await press('Manual');
    await press('Save');

    const [photoUri] = app.services.photoFiles.files.keys();
    expect(app.getRecords('reminders')).toEqual([
      expect.objectContaining({ title: 'Gas bill', category: 'bill', photoUri }),
    ]);
  });

  it('uploads nothing when the photo cannot be prepared', async () => {
    const { services } = await renderApp();
    services.photoFiles.prepareCapture.mockRejectedValue(new Error('Unsupported image'));

    await recognizePhoto();

    expect(screen.getByText('This file couldn’t be opened as a photo.')).toBeOnTheScreen();
    expect(services.recognizer.recognize).not.toHaveBeenCalled();
  });
});

it('aborts the request when the user closes a running analysis', async () => {
  const { services } = await renderApp({ services: { recognizer: createFakeRecognizer('slow') } });
  await pickLibraryPhoto();

  await press('Close');

  expect(services.recognizer.recognize.mock.lastCall[0].signal.aborted).toBe(true);
});

describe('session history', () => {
  it('reopens the review card', async () => {
    await renderApp();
    await recognizePhoto();
    await press('Close');
    await press('Session history');

    await press(/10:00 · Ready to review/);

    expect(screen.getByDisplayValue('A-4821')).toBeOnTheScreen();
  });

  it('links a saved analysis to its item and offers no second Save', async () => {
    await renderApp();
    await recognizePhoto();
    await press('Save');
    await press('Back');
    await press('Session history');

    await press(/Saved/);

    expect(screen.getByRole('button', { name: /Locker 12/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('is empty after a cold start', async () => {
    const app = await renderApp();
    await recognizePhoto();

    await app.relaunch({ url: '/history' });

    expect(screen.getByText('No photos read yet')).toBeOnTheScreen();
  });
});
