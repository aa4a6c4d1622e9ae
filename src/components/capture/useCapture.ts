import { router } from 'expo-router';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useLanguageTag, useTranslation } from '../../hooks/useTranslation';
import { useOpenForm } from '../../hooks/useOpenForm';
import { startAnalysis } from '../../store/analyses';
import { getSettings, updateSettings } from '../../store/settings';
import { useConfirmSheet } from '../ui/useConfirmSheet';

interface Capture {
  /** Runs `action` when the device is online and the user has seen what happens to a photo. */
  runIfUploadAllowed(action: () => void): void;
  openCamera(): void;
  /** `navigation` is "replace" when the analysis takes the current screen's position in the stack. */
  openLibrary(navigation?: 'push' | 'replace'): void;
  openVoice(): void;
  openManual(): void;
}

export function useCapture(): Capture {
  const t = useTranslation();
  const stores = useStores();
  const languageTag = useLanguageTag();
  const runIfOnline = useOnlineGuard();
  const showConfirmSheet = useConfirmSheet();
  const { showToast } = useOverlay();
  const { openNewForm } = useOpenForm();

  function runAfterPhotoNotice(action: () => void): void {
    if (getSettings(stores).hasSeenPhotoNotice) return action();
    showConfirmSheet({
      title: t('capture.photoNotice.title'),
      body: t('capture.photoNotice.body'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.cancel'),
      onConfirm: () => {
        updateSettings(stores, { hasSeenPhotoNotice: true });
        action();
      },
    });
  }

  async function analyseLibraryPhoto(navigation: 'push' | 'replace'): Promise<void> {
    try {
      const photoUri = await stores.services.pickPhoto();
      if (!photoUri) return;
      router[navigation](
        `/analysis/${startAnalysis(stores, { photoUri, photoSource: 'library' }, languageTag)}`,
      );
    } catch {
      showToast({ message: t('capture.pickFailed') });
    }
  }

  const runIfUploadAllowed = (action: () => void): void => runIfOnline(() => runAfterPhotoNotice(action));

  return {
    runIfUploadAllowed,
    openCamera: () => runIfUploadAllowed(() => router.push('/camera')),
    openLibrary: (navigation = 'push') => runIfUploadAllowed(() => analyseLibraryPhoto(navigation)),
    openVoice: () => runIfOnline(() => router.push('/voice')),
    openManual: () => openNewForm({ kind: 'countdown' }),
  };
}
