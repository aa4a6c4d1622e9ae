import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

const WRITE_FAILED_BANNER_ID = 'writeFailed';

/** Tells the user about a failed write, and about records that were set aside at launch. */
export function StorageWatcher(): null {
  const t = useTranslation();
  const { showBanner, hideBanner } = useOverlay();
  const { hasWriteFailed, setAsideCount, flush } = useStore(useStores().persistence);

  useEffect(() => {
    if (!hasWriteFailed) return;
    function showWriteFailure(): void {
      showBanner({
        id: WRITE_FAILED_BANNER_ID,
        icon: 'warning',
        tone: 'bill',
        title: t('storage.writeFailed.title'),
        body: t('storage.writeFailed.body'),
        actions: [{ label: t('common.retry'), onPress: retryWrite }],
      });
    }
    async function retryWrite(): Promise<void> {
      if (!(await flush())) showWriteFailure();
    }
    showWriteFailure();
    return () => hideBanner(WRITE_FAILED_BANNER_ID);
  }, [hasWriteFailed, flush, showBanner, hideBanner, t]);

  useEffect(() => {
    if (setAsideCount === 0) return;
    showBanner({
      id: 'setAside',
      icon: 'archive',
      tone: 'bill',
      title: t('storage.setAside.title', { count: setAsideCount }),
      body: t('storage.setAside.body'),
    });
  }, [setAsideCount, showBanner, t]);

  return null;
}
