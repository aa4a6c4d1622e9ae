import type { ReactElement } from 'react';
import { PickupDetailScreen } from '../../src/components/pickup/PickupDetailScreen';
import { NotFoundScreen } from '../../src/components/shell/FailureScreens';
import { useRouteRecord } from '../../src/hooks/useRouteRecord';

export default function PickupRoute(): ReactElement {
  const pickup = useRouteRecord('pickups');
  return pickup ? <PickupDetailScreen pickup={pickup} /> : <NotFoundScreen />;
}
