import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pickup } from '../../domain/records';
import { openRecord } from '../../hooks/navigation';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useSetPickupStatus } from '../../hooks/useSetPickupStatus';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { RecordThumbnail } from '../photo/RecordThumbnail';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { PickupCode } from './PickupCode';
import { usePickupCaption } from './usePickupCaption';

/** A collected pickup takes one row, since its code has no further use. */
export const PickupCard = memo(function PickupCard({ pickup }: { pickup: Pickup }): ReactElement {
  const t = useTranslation();
  const caption = usePickupCaption(pickup);
  const setStatus = useSetPickupStatus();
  const deleteRecord = useDeleteRecord();
  const { id, code } = pickup;
  const isPending = pickup.status === 'pending';

  return (
    <Card style={styles.card}>
      <ListRow
        title={pickup.pointName}
        subtitle={joinDetails(!isPending && code, caption)}
        leading={<RecordThumbnail tone="pickup" photoUri={pickup.photoUri} />}
        onPress={() => openRecord({ collection: 'pickups', id })}
        trailingControl={
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('pickup.deleteCode', { code })}
            onPress={() => deleteRecord({ collection: 'pickups', id })}
          />
        }
      />
      {isPending && (
        <View style={styles.body}>
          <PickupCode code={code} />
          <Button
            variant="secondary"
            size="small"
            icon="checkmark"
            label={t('pickup.collect')}
            spokenLabel={t('pickup.collectCode', { code })}
            onPress={() => setStatus(pickup, 'collected')}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: SPACING.xs },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
