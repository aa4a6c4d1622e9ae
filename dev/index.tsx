import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { LogBox, Platform } from 'react-native';
import { Root } from '../src/Root';
import { enableGrowingInputs } from './browser/enableGrowingInputs';
import { createDevServices } from './createDevServices';

// Both come from react-native-modal.
LogBox.ignoreLogs(['InteractionManager has been deprecated', 'BackHandler is not supported on web']);

if (Platform.OS === 'web') enableGrowingInputs();

const pendingServices = createDevServices();

function DevRoot(): ReactElement {
  return <Root services={use(pendingServices)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
