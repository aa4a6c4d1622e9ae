import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isActive } from '../../domain/countdown/timer';
import type { Countdown } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useCountdownActions } from '../../hooks/useCountdownActions';
import { useTypeIdentity } from '../../hooks/useCountdownTypes';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { DetailHeading, DetailScreen } from '../detail/DetailScreen';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldRow, ValueField } from '../ui/FieldRow';
import { RemainingTime } from './LiveCountdown';
import { useCountdownStatus } from './useCountdownStatus';

export function CountdownDetailScreen({ countdown }: { countdown: Countdown }): ReactElement {
  const t = useTranslation();
  const today = useToday();
  const { formatDuration, formatInstant } = useFormatter();
  const { restart } = useCountdownActions();
  const type = useTypeIdentity(countdown.typeId);
  const status = useCountdownStatus(countdown);
  // Returns to the timer when this screen was opened from it.
  const showTimer = (): void => router.dismissTo(`/timer/${encodeURIComponent(countdown.id)}`);

  const primaryAction = isActive(countdown) ? (
    <Button icon="timer-outline" label={t('countdown.openTimer')} onPress={showTimer} />
  ) : (
    <Button icon="refresh" label={t('countdown.restart')} onPress={() => restart(countdown) && showTimer()} />
  );

  return (
    <DetailScreen kind="countdown" record={countdown} primaryAction={primaryAction}>
      <DetailHeading tone="countdown" title={countdown.label} subtitle={status} />
      <RowGroup>
        {isActive(countdown) && (
          <FieldRow label={t('countdown.remainingLabel')}>
            <RemainingTime countdown={countdown} variant="figure" />
          </FieldRow>
        )}
        <ValueField label={t('countdown.duration')} value={formatDuration(countdown.durationSec)} />
        <ValueField label={t('countdown.type')} value={`${type.emoji} ${type.name}`} />
        <ValueField
          label={t('countdown.created')}
          value={formatInstant(new Date(countdown.createdAt), today)}
        />
      </RowGroup>
    </DetailScreen>
  );
}
