import type { ReactElement } from 'react';
import type { ItemCollection } from '../../domain/recordRef';
import type { RecordOf } from '../../domain/records';
import { resolveOccurrence } from '../../domain/reminder/groups';
import { openRecord } from '../../hooks/navigation';
import { useNow } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/joinDetails';
import { CountdownRow } from '../countdown/CountdownRow';
import { RecordThumbnail } from '../photo/RecordThumbnail';
import { useHoursText } from '../place/useHoursText';
import { OccurrenceRow } from '../reminder/OccurrenceRow';
import { ListRow } from '../ui/ListRow';

export function SearchResultRow({ record }: { record: RecordOf<ItemCollection> }): ReactElement {
  const t = useTranslation();
  const now = useNow();
  const { describeToday } = useHoursText();
  const { id, photoUri } = record;

  if ('title' in record) return <OccurrenceRow occurrence={resolveOccurrence(record, undefined, now)} />;
  if ('label' in record) return <CountdownRow countdown={record} />;
  if ('code' in record) {
    return (
      <ListRow
        title={record.code}
        subtitle={joinDetails(
          record.pointName,
          record.carrier,
          record.status === 'collected' && t('search.collected'),
        )}
        trailing={<RecordThumbnail tone="pickup" photoUri={photoUri} />}
        onPress={() => openRecord({ collection: 'pickups', id })}
      />
    );
  }
  return (
    <ListRow
      title={record.name}
      subtitle={joinDetails(describeToday(record.hours), record.features)}
      trailing={<RecordThumbnail tone="place" photoUri={photoUri} />}
      onPress={() => openRecord({ collection: 'places', id })}
    />
  );
}
