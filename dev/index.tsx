import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { LogBox } from 'react-native';
import { Root } from '../src/Root';
import { createDevServices } from './createDevServices';

// Both come from react-native-modal.
LogBox.ignoreLogs(['InteractionManager has been deprecated', 'BackHandler is not supported on web']);

const pendingServices = createDevServices();

function DevRoot(): ReactElement {
  return <Root services={use(pendingServices)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
