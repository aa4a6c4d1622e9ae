import { RECOGNITION_DELAY_MS } from './fakes/createFakeRecognizer';
import { advanceTime, press } from './renderApp';

export async function pickLibraryPhoto() {
  await press('Capture', 'tab');
  await press(/Photo Library/);
}

/** Picks a photo and waits for the fake recognizer's answer. */
export async function recognizePhoto() {
  await pickLibraryPhoto();
  await advanceTime(RECOGNITION_DELAY_MS);
}
