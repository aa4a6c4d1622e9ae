import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '../../src/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  // A hidden tab does not render, so a change of records recomputes only the one on screen.
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}
