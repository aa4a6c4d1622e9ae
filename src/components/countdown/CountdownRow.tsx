import type { ReactElement, ReactNode } from 'react';
import { isActive } from '../../domain/countdown/timer';
import type { Countdown } from '../../domain/records';
import { openRecord } from '../../hooks/navigation';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/joinDetails';
import { RecordThumbnail } from '../photo/RecordThumbnail';
import { ListRow } from '../ui/ListRow';
import { useCountdownStatus } from './useCountdownStatus';

interface CountdownRowProps {
  countdown: Countdown;
  /** A time column. The subtitle then leaves the time out. */
  leading?: ReactNode;
}

export function CountdownRow({ countdown, leading }: CountdownRowProps): ReactElement {
  const t = useTranslation();
  const { formatDuration } = useFormatter();
  const status = useCountdownStatus(countdown);
  return (
    <ListRow
      title={countdown.label}
      subtitle={joinDetails(
        formatDuration(countdown.durationSec),
        leading ? t(`countdown.states.${countdown.state}`) : status,
      )}
      isCompleted={!isActive(countdown)}
      leading={leading}
      trailing={<RecordThumbnail tone="countdown" photoUri={countdown.photoUri} />}
      onPress={() => openRecord({ collection: 'countdowns', id: countdown.id })}
    />
  );
}
