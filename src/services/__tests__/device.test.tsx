import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getNetworkStateAsync } from 'expo-network';
import { Appearance, AppState, Platform } from 'react-native';
import { createDeviceServices } from '../createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false, timeZone: 'America/New_York' }],
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

const services = createDeviceServices('https://api.example');

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reports the network state %j as online: %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await new Promise((resolve) => services.watchNetwork(resolve))).toBe(expected);
});

it('counts only the background state as leaving the foreground', () => {
  const onChange = jest.fn();
  services.watchForeground(onChange);
  const [, listener] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => listener(state));

  expect(onChange.mock.calls.flat()).toEqual([true, false, true]);
});

it('reads a week that starts on Sunday and a 12-hour clock', () => {
  expect(services.getRegion()).toEqual({
    languageTag: 'en-US',
    firstWeekdayIndex: 0,
    uses24HourClock: false,
    timeZone: 'America/New_York',
  });
});

it('releases the wake lock that it took', () => {
  services.keepScreenAwake()();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

it('hands the theme back to the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => undefined);

  services.applyNativeTheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it('plays the chime from its start each time', async () => {
  const calls = [];
  createAudioPlayer.mockReturnValue({
    seekTo: async (second) => calls.push(second),
    play: () => calls.push('play'),
  });

  await services.feedback.playChime();
  await services.feedback.playChime();

  expect(calls).toEqual([0, 'play', 0, 'play']);
});

it('shows one native picker however often its parent renders', () => {
  const renderPicker = () => (
    <services.DateTimePicker mode="date" label="Date" value={new Date()} onChange={jest.fn()} />
  );
  render(renderPicker());

  screen.rerender(renderPicker());

  const pickers =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.calls : screen.getAllByLabelText('Date');
  expect(pickers).toHaveLength(1);
});
