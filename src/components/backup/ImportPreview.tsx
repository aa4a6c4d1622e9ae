import type { ReactElement } from 'react';
import { hasContents } from '../../domain/backup/countContents';
import { toLocalDate } from '../../domain/localDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import type { ImportSummary } from '../../store/backupImport';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScrollScreen } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { BackupHeader } from './BackupHeader';
import { ContentList } from './ContentList';
import { EndedTimersNotice } from './EndedTimersNotice';

export function ImportPreview({ summary }: { summary: ImportSummary }): ReactElement {
  const t = useTranslation();
  const { confirmImport, reset } = useStores().backup.getState();
  const date = useFormatter().formatDate(toLocalDate(new Date(summary.exportedAt)), 'withYear');
  const hasAdditions = hasContents(summary.counts);
  const title = t(hasAdditions ? 'backup.preview.title' : 'backup.nothingNew.title');
  useAnnouncement(title);

  if (!hasAdditions) {
    return (
      <ScrollScreen title={t('backup.title')} footer={<Button label={t('common.done')} onPress={reset} />}>
        <StateView tone="food" icon="checkmark-done" title={title} body={t('backup.nothingNew.body')} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={t('backup.title')}
      footer={
        <>
          <Button label={t('backup.preview.confirm')} onPress={confirmImport} />
          <Button label={t('common.cancel')} variant="secondary" onPress={reset} />
        </>
      }
    >
      <BackupHeader tone="travel" icon="download" title={title} body={t('backup.preview.body', { date })} />
      <EndedTimersNotice count={summary.endedTimerCount} />
      <ContentList title={t('backup.preview.willAdd')} counts={summary.counts} />
      {summary.existingCount > 0 && (
        <Notice message={t('backup.preview.existing', { count: summary.existingCount })} />
      )}
    </ScrollScreen>
  );
}
