import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { BackupFailureView } from '../src/components/backup/BackupFailureView';
import { BackupOverview } from '../src/components/backup/BackupOverview';
import { BackupProgress } from '../src/components/backup/BackupProgress';
import { ImportPreview } from '../src/components/backup/ImportPreview';
import { ImportResult } from '../src/components/backup/ImportResult';
import { useStores } from '../src/hooks/useStores';

export default function BackupScreen(): ReactElement {
  const { status, reset } = useStore(useStores().backup);
  useEffect(() => reset, [reset]);

  switch (status.step) {
    case 'idle':
      return <BackupOverview missingPhotoCount={status.missingPhotoCount} />;
    case 'picking':
      return <BackupOverview />;
    case 'working':
      return <BackupProgress operation={status.operation} fraction={status.fraction} />;
    case 'preview':
      return <ImportPreview summary={status.summary} />;
    case 'imported':
      return <ImportResult summary={status.summary} />;
    case 'failed':
      return <BackupFailureView failure={status.failure} />;
  }
}
