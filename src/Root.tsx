import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from './components/shell/AppProviders';
import type { Services } from './services/Services';

// AppShell hides the splash screen once the stored theme is known.
void preventAutoHideAsync();

const routes = require.context('../app', true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
