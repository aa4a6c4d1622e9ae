import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReminderListScreen } from '../../src/components/reminder/ReminderListScreen';

// From iOS 26 a swipe to the right anywhere goes back, which would take the rows' swipe for done.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function RemindersRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ReminderListScreen />
    </>
  );
}
