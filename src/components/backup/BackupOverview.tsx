import type { ReactElement } from 'react';
import { countContents, hasContents } from '../../domain/backup/countContents';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { getCollections, listExportablePhotoUris } from '../../store/backupExport';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScrollScreen } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { BackupHeader } from './BackupHeader';
import { ContentList } from './ContentList';

export function BackupOverview({ missingPhotoCount = 0 }: { missingPhotoCount?: number }): ReactElement {
  const t = useTranslation();
  const stores = useStores();
  const { startExport, startImport } = stores.backup.getState();
  const counts = countContents(getCollections(stores), listExportablePhotoUris(stores).length);
  const importButton = { label: t('backup.import'), icon: 'download-outline', onPress: startImport } as const;

  if (!hasContents(counts)) {
    return (
      <ScrollScreen title={t('backup.title')} footer={<Button {...importButton} />}>
        <StateView icon="archive" title={t('backup.empty.title')} body={t('backup.empty.body')} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={t('backup.title')}
      footer={
        <>
          <Button label={t('backup.export')} icon="share-outline" onPress={startExport} />
          <Button {...importButton} variant="secondary" />
        </>
      }
    >
      {missingPhotoCount > 0 && (
        <Notice variant="warning" message={t('backup.missingPhotos', { count: missingPhotoCount })} />
      )}
      <BackupHeader tone="pickup" icon="archive" title={t('backup.heading')} body={t('backup.intro')} />
      <ContentList title={t('backup.onThisPhone')} counts={counts} />
      <Notice icon="lock-open" message={t('backup.privacy')} />
    </ScrollScreen>
  );
}
