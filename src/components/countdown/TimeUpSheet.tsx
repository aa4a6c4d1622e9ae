import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getEndInstant } from '../../domain/countdown/timer';
import { MINUTES_PER_DAY } from '../../domain/minuteOfDay';
import type { Countdown } from '../../domain/records';
import { useNow, useToday } from '../../hooks/useClock';
import { useCountdownActions } from '../../hooks/useCountdownActions';
import { useTypeIdentity } from '../../hooks/useCountdownTypes';
import { useRecords } from '../../hooks/useRecords';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Emoji } from '../ui/Emoji';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SheetTitle } from '../ui/SheetTitle';

function useFinishedText(countdown: Countdown): string {
  const t = useTranslation();
  const today = useToday();
  const { formatDuration, formatInstant } = useFormatter();
  const endInstant = getEndInstant(countdown);
  const elapsedMinutes = Math.floor((useNow().getTime() - endInstant.getTime()) / 60_000);

  if (countdown.state === 'running') return t('countdown.timeUp.restarted');
  if (elapsedMinutes < 1) return t('countdown.timeUp.justNow');
  if (elapsedMinutes >= MINUTES_PER_DAY)
    return t('countdown.timeUp.at', { time: formatInstant(endInstant, today) });
  return t('countdown.timeUp.ago', { duration: formatDuration(elapsedMinutes * 60) });
}

function FinishedRow({ countdown, onRestart }: { countdown: Countdown; onRestart(): void }): ReactElement {
  const t = useTranslation();
  const { emoji } = useTypeIdentity(countdown.typeId);
  const finishedText = useFinishedText(countdown);
  return (
    <ListRow
      title={countdown.label}
      subtitle={finishedText}
      leading={<Emoji emoji={emoji} size={30} />}
      trailing={
        countdown.state === 'finished' && (
          <IconButton
            variant="filled"
            icon="refresh"
            label={`${t('countdown.restart')}: ${countdown.label}`}
            onPress={onRestart}
          />
        )
      }
    />
  );
}

export function TimeUpSheet(): ReactElement {
  const t = useTranslation();
  const { closeSheet } = useOverlay();
  const { restart } = useCountdownActions();
  const countdownIds = useStore(useStores().timeUp, (state) => state.countdownIds);
  const countdowns = useRecords('countdowns').filter(({ id }) => countdownIds.includes(id));

  function restartListed(countdown: Countdown): void {
    if (restart(countdown) && countdowns.length === 1) closeSheet();
  }

  return (
    <>
      <SheetTitle title={t('countdown.timeUp.title')} />
      <RowGroup>
        {countdowns.map((countdown) => (
          <FinishedRow key={countdown.id} countdown={countdown} onRestart={() => restartListed(countdown)} />
        ))}
      </RowGroup>
      <Button label={t('common.ok')} onPress={closeSheet} />
    </>
  );
}
