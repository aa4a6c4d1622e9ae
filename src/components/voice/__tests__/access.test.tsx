import { act, screen } from '@testing-library/react-native';
import { createFakeMicrophone } from '../../../../test/fakes/createFakeMicrophone';
import { advanceTime, press } from '../../../../test/renderApp';
import { hold, openVoice, speak } from './voiceActions';

const NOTICE = /sent to Snapdue’s server to be turned into text, and is not kept/;

function openFirstTime() {
  const microphone = createFakeMicrophone({ isGranted: false });
  return openVoice({ settings: { hasSeenSpeechNotice: false }, services: { microphone } });
}

function openDenied() {
  const microphone = createFakeMicrophone({ isGranted: false, grantsOnRequest: false });
  return openVoice({ services: { microphone } });
}

describe('the first use', () => {
  it('says that speech is sent and not kept, before the system prompt', async () => {
    const { microphone } = await openFirstTime();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(microphone.requestPermission).not.toHaveBeenCalled();
  });

  it('leaves the microphone off until the first hold, which records', async () => {
    const { microphone } = await openFirstTime();
    await press('Continue');
    expect(microphone.record).not.toHaveBeenCalled();

    await speak();

    expect(screen.getByText('Check and save')).toBeOnTheScreen();
  });

  it('offers the notice again in place of the microphone after Cancel', async () => {
    await openFirstTime();
    await press('Cancel');
    expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();

    await press('Set up voice');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('is the only one that shows the notice', async () => {
    await openFirstTime();
    await press('Continue');
    await press('Close');

    await press('Voice');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

it('disables the button while the system prompt is open', async () => {
  const microphone = { ...createFakeMicrophone(), requestPermission: () => new Promise(() => undefined) };

  await openVoice({ services: { microphone } });

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
});

describe('a denied microphone', () => {
  it('is explained, with a link to Settings', async () => {
    const { services } = await openDenied();
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();

    await press('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('leaves typing available', async () => {
    await openDenied();

    await press('Type instead');

    expect(screen.getByLabelText('What and when')).toBeOnTheScreen();
  });

  it('becomes usable on return from Settings, without another prompt', async () => {
    const { services, microphone } = await openDenied();
    act(() => services.setForeground(false));
    microphone.isGranted = true;

    act(() => services.setForeground(true));
    await advanceTime(0);

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
    expect(microphone.requestPermission).toHaveBeenCalledTimes(1);
  });
});

it('says "Needs internet" and records nothing when the device has gone offline', async () => {
  const { services, microphone } = await openVoice();
  act(() => services.setOnline(false));

  await hold(500);

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(microphone.record).not.toHaveBeenCalled();
});
