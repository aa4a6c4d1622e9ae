import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppShell } from '../src/components/shell/AppShell';

export { CrashScreen as ErrorBoundary } from '../src/components/shell/FailureScreens';

// A screen that a link opens gets the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
