import type { ReactElement } from 'react';
import { TimerScreen } from '../../src/components/countdown/TimerScreen';
import { NotFoundScreen } from '../../src/components/shell/FailureScreens';
import { useRouteRecord } from '../../src/hooks/useRouteRecord';

export default function TimerRoute(): ReactElement {
  const countdown = useRouteRecord('countdowns');
  return countdown ? <TimerScreen countdown={countdown} /> : <NotFoundScreen />;
}
