import type { ReactElement } from 'react';
import { parseHours } from '../../domain/place/parseHours';
import type { Place } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { DetailHeading, DetailScreen } from '../detail/DetailScreen';
import { RecordLocationField } from '../location/RecordLocationField';
import { RowGroup } from '../ui/Card';
import { ValueField } from '../ui/FieldRow';
import { useHoursText } from './useHoursText';
import { WeeklyHoursTable } from './WeeklyHoursTable';

export function PlaceDetailScreen({ place }: { place: Place }): ReactElement {
  const t = useTranslation();
  const { describeToday } = useHoursText();
  const { hours, features } = place;
  const weeklyHours = hours ? parseHours(hours) : undefined;

  return (
    <DetailScreen kind="place" record={place}>
      <DetailHeading tone="place" title={place.name} subtitle={weeklyHours && describeToday(hours)} />
      {weeklyHours && <WeeklyHoursTable hours={weeklyHours} />}
      <RowGroup>
        {hours && !weeklyHours ? <ValueField label={t('form.hours')} value={hours} /> : null}
        {features ? <ValueField label={t('form.features')} value={features} /> : null}
        <RecordLocationField record={place} />
      </RowGroup>
    </DetailScreen>
  );
}
