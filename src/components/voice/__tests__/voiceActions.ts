import { fireEvent, screen } from '@testing-library/react-native';
import { WORD_INTERVAL_MS } from '../../../../dev/fakes/createFakeTranscriber';
import { createFakeTranscriber } from '../../../../test/fakes/createFakeTranscriber';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';

export const BILL_COMMAND = 'remind me to pay the gas bill on friday at six';
/** Long enough for the fake transcriber to deliver every word of BILL_COMMAND. */
export const SPEECH_DURATION_MS = 12 * WORD_INTERVAL_MS;

/** Opens the voice screen from Home's empty state. */
export async function openVoice({
  mode = 'canned',
  transcript = BILL_COMMAND,
  services = {},
  ...options
} = {}) {
  const transcriber = createFakeTranscriber(mode, transcript);
  const app = await renderApp({ ...options, services: { transcriber, ...services } });
  await press('Voice');
  return { ...app, ...app.services };
}

/** `distance` is how far the finger is from where it landed. */
export function fireTouch(eventName, distance = 0) {
  const button = screen.getByRole('button', { name: /^(Start|Stop) recording$/ });
  fireEvent(button, eventName, { nativeEvent: { pageX: 200, pageY: 700 - distance } });
}

export async function hold(durationMs = SPEECH_DURATION_MS) {
  fireTouch('responderGrant');
  await advanceTime(durationMs);
}

export async function release(distance = 0) {
  fireTouch('responderRelease', distance);
  await advanceTime(WORD_INTERVAL_MS);
}

export async function speak() {
  await hold();
  await release();
}
