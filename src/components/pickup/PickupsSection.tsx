import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listPickups } from '../../domain/pickup/listPickups';
import type { Pickup } from '../../domain/records';
import { openRecord } from '../../hooks/navigation';
import { usePrompts } from '../../hooks/usePrompts';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/joinDetails';
import { RecordThumbnail } from '../photo/RecordThumbnail';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

const MAX_ROW_COUNT = 5;

function openPickupList(): void {
  router.navigate('/pickups');
}

function PickupRow({ pickup }: { pickup: Pickup }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={isNarrow ? pickup.code : pickup.pointName}
      subtitle={joinDetails(isNarrow && pickup.pointName, pickup.carrier)}
      leading={<RecordThumbnail tone="pickup" photoUri={pickup.photoUri} />}
      trailing={
        !isNarrow && (
          <Text variant="section" align="right" style={styles.code}>
            {pickup.code}
          </Text>
        )
      }
      onPress={() => openRecord({ collection: 'pickups', id: pickup.id })}
    />
  );
}

export function PickupsSection(): ReactElement | null {
  const t = useTranslation();
  // A pickup that has a prompt already shows its code at the top of Home.
  const promptedIds = usePrompts().flatMap(({ records }) => records.map(({ id }) => id));
  const pickups = listPickups(useRecords('pickups'), 'pending').filter(({ id }) => !promptedIds.includes(id));
  if (pickups.length === 0) return null;
  const hiddenCount = pickups.length - MAX_ROW_COUNT;

  return (
    <Section title={t('pickup.title')} action={{ label: t('common.seeAll'), onPress: openPickupList }}>
      <RowGroup>
        {pickups.slice(0, MAX_ROW_COUNT).map((pickup) => (
          <PickupRow key={pickup.id} pickup={pickup} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            size="small"
            label={t('reminder.more', { count: hiddenCount })}
            onPress={openPickupList}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  code: { maxWidth: '45%', letterSpacing: 0.5, fontVariant: ['tabular-nums'] },
});
