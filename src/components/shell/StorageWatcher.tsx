import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

const WRITE_FAILED_BANNER_ID = 'writeFailed';

/** Tells the user about a failed write, and about data that was set aside at launch. */
export function StorageWatcher(): null {
  const t = useTranslation();
  const { showBanner, hideBanner } = useOverlay();
  const { failedWriteCount, hasSetAsideData, flush } = useStore(useStores().persistence);

  // Each failure shows the banner again, so dismissing it does not hide the loss of a later change.
  useEffect(() => {
    if (failedWriteCount === 0) return;
    showBanner({
      id: WRITE_FAILED_BANNER_ID,
      icon: 'warning',
      tone: 'bill',
      title: t('storage.writeFailed.title'),
      body: t('storage.writeFailed.body'),
      actions: [{ label: t('common.retry'), onPress: () => void flush() }],
    });
    return () => hideBanner(WRITE_FAILED_BANNER_ID);
  }, [failedWriteCount, flush, showBanner, hideBanner, t]);

  useEffect(() => {
    if (!hasSetAsideData) return;
    showBanner({
      id: 'setAside',
      icon: 'archive',
      tone: 'bill',
      title: t('storage.setAside.title'),
      body: t('storage.setAside.body'),
    });
  }, [hasSetAsideData, showBanner, t]);

  return null;
}
