import type { ReactElement } from 'react';
import { CountdownDetailScreen } from '../../src/components/countdown/CountdownDetailScreen';
import { NotFoundScreen } from '../../src/components/shell/FailureScreens';
import { useRouteRecord } from '../../src/hooks/useRouteRecord';

export default function CountdownRoute(): ReactElement {
  const countdown = useRouteRecord('countdowns');
  return countdown ? <CountdownDetailScreen countdown={countdown} /> : <NotFoundScreen />;
}
