import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakeMicrophone } from '../../../../test/fakes/createFakeMicrophone';
import { advanceTime, press } from '../../../../test/renderApp';
import { fireTouch, hold, openVoice, release, speak, SPEECH_DURATION_MS } from './voiceActions';

const SLIDE_DISTANCE = 150;

function countSentSamples({ transcriptions: [{ sendAudio }] }) {
  return sendAudio.mock.calls.reduce((total, [samples]) => total + samples.length, 0);
}

describe('while the button is held', () => {
  it('shows the transcript as it arrives', async () => {
    await openVoice();

    await hold(800);

    expect(screen.getByText('Remind me to pay')).toBeOnTheScreen();
  });

  it.each([
    ['remind me to pay the gas bill on friday at six', [/^Fri,? 12 Mar$/, '18:00', 'Bill']],
    ['tea three minutes', ['3 min', /. Tea$/u]],
    ['take my pills every day at eight pm', ['Daily', '20:00']],
  ])('shows what it understands of "%s"', async (transcript, labels) => {
    await openVoice({ transcript });

    await hold();

    labels.forEach((label) => expect(screen.getByText(label)).toBeOnTheScreen());
  });

  it('shows no repeat for one that a reminder cannot hold', async () => {
    await openVoice({ transcript: 'bins out every other week' });

    await hold();

    expect(screen.queryByText('Weekly')).toBeNull();
  });

  it('sends 16 kHz audio when the microphone delivers 48 kHz', async () => {
    const microphone = createFakeMicrophone({ sampleRateHz: 48_000 });
    const { transcriber } = await openVoice({ services: { microphone } });

    await hold(1000);

    expect(countSentSamples(transcriber)).toBe(16_000);
  });

  it('finishes by itself at the limit of 60 seconds of audio', async () => {
    const { transcriber, microphone } = await openVoice();

    await hold(61_000);

    expect(countSentSamples(transcriber)).toBe(60 * 16_000);
    expect(microphone.isRecording).toBe(false);
    expect(screen.getByText('Check and save')).toBeOnTheScreen();
  });
});

describe('the microphone stops', () => {
  it('on release, before the final text arrives', async () => {
    const { microphone } = await openVoice({ mode: 'slow' });
    await hold();
    expect(microphone.isRecording).toBe(true);

    await release();

    expect(microphone.isRecording).toBe(false);
    expect(screen.getByText('Finishing up…')).toBeOnTheScreen();
  });

  it('on a quick tap, which explains the hold', async () => {
    const { microphone, transcriber } = await openVoice();
    await hold(80);

    await release();

    expect(microphone.isRecording).toBe(false);
    expect(transcriber.transcriptions[0].close).toHaveBeenCalled();
    expect(screen.getByText('Keep holding while you speak')).toBeOnTheScreen();
  });

  it('on a release away from the button, which discards the speech', async () => {
    const { microphone, transcriber } = await openVoice();
    await hold();
    fireTouch('responderMove', SLIDE_DISTANCE);
    expect(screen.getByText('Release to cancel')).toBeOnTheScreen();

    await release(SLIDE_DISTANCE);

    expect(microphone.isRecording).toBe(false);
    expect(transcriber.transcriptions[0].endAudio).not.toHaveBeenCalled();
    expect(screen.getByText('Hold and speak')).toBeOnTheScreen();
  });

  it.each([
    ['the screen closes', () => press('Close')],
    ['another screen covers it', () => act(async () => router.push('/history'))],
    ['the app goes to the background', (services) => act(async () => services.setForeground(false))],
    ['the system takes the touch', () => fireTouch('responderTerminate')],
  ])('when %s', async (_, interrupt) => {
    const { microphone, transcriber, services } = await openVoice();
    await hold();

    await interrupt(services);

    expect(microphone.isRecording).toBe(false);
    expect(transcriber.transcriptions[0].close).toHaveBeenCalled();
  });
});

it('keeps the text of a recording that backgrounding interrupted', async () => {
  const { services } = await openVoice();
  await hold(800);

  act(() => services.setForeground(false));
  act(() => services.setForeground(true));

  expect(screen.getByText('Recording stopped')).toBeOnTheScreen();
  expect(screen.getByText('Remind me to pay')).toBeOnTheScreen();
});

it('does not cancel when the finger slides back to the button', async () => {
  await openVoice();
  await hold();
  fireTouch('responderMove', SLIDE_DISTANCE);
  fireTouch('responderMove', 10);

  await release(10);

  expect(screen.getByText('Check and save')).toBeOnTheScreen();
});

it('records a hold that follows a quick tap', async () => {
  await openVoice();
  await hold(80);
  await release();

  await speak();

  expect(screen.getByText('Check and save')).toBeOnTheScreen();
});

it('creates no draft from a final text that is due after the screen has closed', async () => {
  const { getRecords } = await openVoice();
  await hold();
  fireTouch('responderRelease');

  await press('Close');

  expect(getRecords('drafts')).toEqual([]);
});

it.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])('starts and stops with a %s double tap', async (_, eventName) => {
  await openVoice();

  fireEvent(screen.getByRole('button', { name: 'Start recording' }), eventName);
  await advanceTime(SPEECH_DURATION_MS);
  fireEvent(screen.getByRole('button', { name: 'Stop recording' }), eventName);
  await advanceTime(1000);

  expect(screen.getByText('Check and save')).toBeOnTheScreen();
});
