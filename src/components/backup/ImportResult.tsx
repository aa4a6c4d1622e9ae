import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { goBack } from '../../hooks/navigation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportSummary } from '../../store/backupImport';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { BackupHeader } from './BackupHeader';
import { ContentList } from './ContentList';
import { EndedTimersNotice } from './EndedTimersNotice';

export function ImportResult({ summary }: { summary: ImportSummary }): ReactElement {
  const t = useTranslation();
  const hasWriteFailed = useStore(useStores().persistence, (state) => state.failedWriteCount > 0);
  const outcome = hasWriteFailed ? 'notSaved' : 'imported';
  const title = t(`backup.${outcome}.title`);
  useAnnouncement(title);

  return (
    <ScrollScreen title={t('backup.title')} footer={<Button label={t('common.done')} onPress={goBack} />}>
      <BackupHeader
        tone={hasWriteFailed ? 'bill' : 'food'}
        icon={hasWriteFailed ? 'warning' : 'checkmark-circle'}
        title={title}
        body={t(`backup.${outcome}.body`)}
      />
      <EndedTimersNotice count={summary.endedTimerCount} />
      <ContentList title={t('backup.imported.added')} counts={summary.counts} />
    </ScrollScreen>
  );
}
