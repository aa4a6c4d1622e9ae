import { act, screen } from '@testing-library/react-native';
import { fakeCamera } from '../../../../test/fakes/fakeCamera';
import { RECOGNITION_DELAY_MS } from '../../../../test/fakes/createFakeRecognizer';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';

afterEach(() => {
  fakeCamera.isGranted = true;
});

async function openCamera() {
  await press('Capture', 'tab');
  await press(/Camera/);
}

describe('the capture sheet', () => {
  it('says that the photo is sent and not kept before the first capture', async () => {
    const { services } = await renderApp({ settings: { hasSeenPhotoNotice: false } });

    await press('Capture', 'tab');
    await press(/Photo Library/);

    expect(screen.getByText(/sent to Snapdue’s server to be read, and is not kept/)).toBeOnTheScreen();
    expect(services.pickPhoto).not.toHaveBeenCalled();
  });

  it('shows the photo notice only once', async () => {
    await renderApp({ settings: { hasSeenPhotoNotice: false } });
    await press('Photo');
    await press('Continue');
    await press('Close');

    await press('Photo');

    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  it('stays on the current screen when the user cancels the picker', async () => {
    const { services } = await renderApp({ services: { pickPhoto: async () => undefined } });

    await press('Capture', 'tab');
    await press(/Photo Library/);

    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
    expect(services.recognizer.recognize).not.toHaveBeenCalled();
  });

  it('reports a photo that the picker cannot deliver', async () => {
    await renderApp({ services: { pickPhoto: () => Promise.reject(new Error('iCloud download failed')) } });

    await press('Capture', 'tab');
    await press(/Photo Library/);

    expect(screen.getByText('Couldn’t open that photo. Try another one.')).toBeOnTheScreen();
  });

  it.each([/Camera/, /Photo Library/, /Hold to Talk/])(
    'answers %s with "Needs internet" offline',
    async (name) => {
      const { services } = await renderApp();
      await press('Capture', 'tab');
      await act(() => services.setOnline(false));

      await press(name);

      expect(screen.getByText(/You can still add things manually/)).toBeOnTheScreen();
      expect(screen.getByText('Add something')).toBeOnTheScreen();
    },
  );
});

describe('the camera', () => {
  it('uploads the scaled copy with the locale and the time of capture', async () => {
    const { services } = await renderApp();
    await openCamera();

    await press('Take a photo');
    await advanceTime(RECOGNITION_DELAY_MS);

    expect(services.recognizer.recognize).toHaveBeenCalledWith(
      expect.objectContaining({
        imageUri: 'file:///cache/Camera/shot.jpg.scaled.jpg',
        locale: 'en-GB',
        capturedAt: '2027-03-10T10:00',
      }),
    );
  });

  it('shows the photo notice before uploading when a link opened it', async () => {
    const { services } = await renderApp({ url: '/camera', settings: { hasSeenPhotoNotice: false } });

    await press('Take a photo');

    expect(screen.getByText('How your photo is read')).toBeOnTheScreen();
    expect(services.recognizer.recognize).not.toHaveBeenCalled();
  });

  it('turns the torch on', async () => {
    await renderApp();
    await openCamera();

    await press('Turn the torch on');

    expect(screen.getByTestId('camera-with-torch')).toBeOnTheScreen();
  });

  it('keeps the library available when the permission is denied', async () => {
    fakeCamera.isGranted = false;
    await renderApp();
    await openCamera();

    await press('Photo Library');

    expect(screen.getByText('Reading your photo')).toBeOnTheScreen();
  });

  it('links to Settings when the permission is denied', async () => {
    fakeCamera.isGranted = false;
    const { services } = await renderApp();
    await openCamera();

    await press('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});
