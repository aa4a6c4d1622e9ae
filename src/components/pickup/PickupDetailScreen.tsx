import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Pickup } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useSetPickupStatus } from '../../hooks/useSetPickupStatus';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { DetailHeading, DetailScreen } from '../detail/DetailScreen';
import { RecordLocationField } from '../location/RecordLocationField';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { ValueField } from '../ui/FieldRow';
import { PickupCode } from './PickupCode';

export function PickupDetailScreen({ pickup }: { pickup: Pickup }): ReactElement {
  const t = useTranslation();
  const today = useToday();
  const { formatInstant } = useFormatter();
  const setStatus = useSetPickupStatus();
  const { status, collectedAt } = pickup;

  const primaryAction =
    status === 'pending' ? (
      <Button icon="checkmark" label={t('pickup.collect')} onPress={() => setStatus(pickup, 'collected')} />
    ) : (
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('pickup.reopen')}
        onPress={() => setStatus(pickup, 'pending')}
      />
    );

  return (
    <DetailScreen kind="pickup" record={pickup} primaryAction={primaryAction}>
      <DetailHeading tone="pickup" title={pickup.pointName} subtitle={pickup.carrier} />
      <Card style={styles.codeCard}>
        <PickupCode code={pickup.code} />
      </Card>
      <RowGroup>
        <ValueField
          label={t('pickup.status')}
          value={joinDetails(
            t(`pickup.statuses.${status}`),
            collectedAt && formatInstant(new Date(collectedAt), today),
          )}
        />
        <ValueField label={t('pickup.added')} value={formatInstant(new Date(pickup.createdAt), today)} />
        {status === 'pending' && <RecordLocationField record={pickup} />}
      </RowGroup>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  codeCard: { padding: SPACING.sm },
});
