import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { BackupFailure } from '../../store/backupStore';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { StateView } from '../ui/StateView';

export function BackupFailureView({ failure }: { failure: BackupFailure }): ReactElement {
  const t = useTranslation();
  const { startExport, startImport, reset } = useStores().backup.getState();
  const isExportFailure = failure === 'exportFailed' || failure === 'exportTooLarge';
  const title = t(`backup.failures.${failure}.title`);
  useAnnouncement(title);

  return (
    <ScrollScreen
      title={t('backup.title')}
      footer={
        <>
          {isExportFailure ? (
            <Button label={t('common.retry')} onPress={startExport} />
          ) : (
            <Button label={t('backup.chooseFile')} onPress={startImport} />
          )}
          <Button label={t('common.cancel')} variant="secondary" onPress={reset} />
        </>
      }
    >
      <StateView tone="bill" icon="warning" title={title} body={t(`backup.failures.${failure}.body`)} />
    </ScrollScreen>
  );
}
