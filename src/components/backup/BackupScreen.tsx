import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { BackupFailureView } from './BackupFailureView';
import { BackupOverview } from './BackupOverview';
import { BackupProgress } from './BackupProgress';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { useStores } from '../../hooks/useStores';

export function BackupScreen(): ReactElement {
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
