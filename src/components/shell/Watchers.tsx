import type { ReactElement } from 'react';
import { CountdownWatcher } from '../countdown/CountdownWatcher';
import { ProximityWatcher } from '../proximity/ProximityWatcher';
import { DueReminderWatcher } from '../reminder/DueReminderWatcher';
import { StorageWatcher } from './StorageWatcher';

/** Components that draw nothing themselves, and raise a banner or sheet over any screen. */
export function Watchers(): ReactElement {
  return (
    <>
      <StorageWatcher />
      <CountdownWatcher />
      <DueReminderWatcher />
      <ProximityWatcher />
    </>
  );
}
