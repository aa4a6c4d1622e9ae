import type { ReactElement } from 'react';
import { PlaceDetailScreen } from '../../src/components/place/PlaceDetailScreen';
import { NotFoundScreen } from '../../src/components/shell/FailureScreens';
import { useRouteRecord } from '../../src/hooks/useRouteRecord';

export default function PlaceRoute(): ReactElement {
  const place = useRouteRecord('places');
  return place ? <PlaceDetailScreen place={place} /> : <NotFoundScreen />;
}
