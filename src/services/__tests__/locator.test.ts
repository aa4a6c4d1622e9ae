import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { deviceLocator } from '../locator';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { granted: true, status: 'granted' };

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

async function startWatch() {
  const [onFix, onError, remove] = [jest.fn(), jest.fn(), jest.fn()];
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stopWatch = await deviceLocator.watchFixes(onFix, onError);
  const [options, onUpdate, onNativeError] = Location.watchPositionAsync.mock.calls[0];
  const sendUpdate = ({ accuracy = 12, timestamp = Date.now() } = {}) =>
    onUpdate({ coords: { latitude: 51.5, longitude: -0.12, accuracy }, timestamp });
  return { onFix, onError, remove, stopWatch, options, sendUpdate, onNativeError };
}

describe('location access', () => {
  it.each([
    ['notAsked', { granted: false, status: 'undetermined' }],
    ['denied', { granted: false, status: 'denied', android: { accuracy: 'none' } }],
    ['granted', { ...GRANTED, android: { accuracy: 'fine' } }],
    ['granted', { ...GRANTED, ios: { accuracy: 'full' } }],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ])('is %s for %j', async (expected, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await deviceLocator.getAccess()).toBe(expected);
  });

  it('is servicesOff whatever the permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await deviceLocator.getAccess()).toBe('servicesOff');
  });

  it('follows the answer to the permission prompt', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await deviceLocator.requestAccess()).toBe('granted');
  });

  it('is turned on through a dialog that can be declined on Android, and through Settings on iOS', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    Location.enableNetworkProviderAsync.mockRejectedValue(new Error('LocationSettingsUnsatisfied'));

    await deviceLocator.enableServices();

    const callCounts = [Location.enableNetworkProviderAsync, openSettings].map(
      ({ mock }) => mock.calls.length,
    );
    expect(callCounts).toEqual(Platform.OS === 'android' ? [1, 0] : [0, 1]);
  });
});

describe('a location watch', () => {
  it('never raises Android’s "turn on location" dialog', async () => {
    expect((await startWatch()).options.mayShowUserSettingsDialog).toBe(false);
  });

  it('asks for updates while the device stands still', async () => {
    expect((await startWatch()).options.distanceInterval).toBe(0);
  });

  it('reports an update as a fix', async () => {
    const { onFix, sendUpdate } = await startWatch();
    const timestamp = Date.now();

    sendUpdate({ timestamp });

    expect(onFix).toHaveBeenCalledWith({ lat: 51.5, lng: -0.12, accuracyM: 12, timestampMs: timestamp });
  });

  it.each([null, -1])('takes an accuracy of %s as unusable', async (accuracy) => {
    const { onFix, sendUpdate } = await startWatch();

    sendUpdate({ accuracy });

    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: Infinity }));
  });

  it('skips an old first update, and trusts later ones in case the clock is wrong', async () => {
    const { onFix, sendUpdate } = await startWatch();

    sendUpdate({ timestamp: 1000 });
    sendUpdate({ timestamp: 2000 });

    expect(onFix.mock.calls.map(([fix]) => fix.timestampMs)).toEqual([2000]);
  });

  it('reports a native error', async () => {
    const { onError, onNativeError } = await startWatch();

    onNativeError('Location services are disabled');

    expect(onError).toHaveBeenCalled();
  });

  it('removes its subscription when stopped', async () => {
    const { stopWatch, remove } = await startWatch();

    stopWatch();

    expect(remove).toHaveBeenCalled();
  });
});
