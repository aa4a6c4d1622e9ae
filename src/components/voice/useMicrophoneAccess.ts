import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice, useSetting, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { updateSettings } from '../../store/settings';
import { useConfirmSheet } from '../ui/useConfirmSheet';

export interface MicrophoneAccess {
  status: 'needsNotice' | 'requesting' | 'granted' | 'denied';
  showNotice(): void;
}

/** Shows the first-use notice and then the system prompt as the screen opens, so neither interrupts a hold. */
export function useMicrophoneAccess(): MicrophoneAccess {
  const t = useTranslation();
  const stores = useStores();
  const showConfirmSheet = useConfirmSheet();
  const hasSeenNotice = useSetting('hasSeenSpeechNotice');
  const isForeground = useDevice((state) => state.isForeground);
  const [isGranted, setIsGranted] = useState<boolean>();
  const { microphone } = stores.services;

  function showNotice(): void {
    showConfirmSheet({
      title: t('voice.notice.title'),
      body: t('voice.notice.body'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.cancel'),
      onConfirm: () => updateSettings(stores, { hasSeenSpeechNotice: true }),
    });
  }
  const showFirstNotice = useEffectEvent(showNotice);

  useEffect(() => {
    if (hasSeenNotice) void microphone.requestPermission().then(setIsGranted);
    else showFirstNotice();
  }, [hasSeenNotice, microphone]);

  // The user may return from Settings with the permission granted.
  useEffect(() => {
    if (isForeground && isGranted === false) void microphone.hasPermission().then(setIsGranted);
  }, [isForeground, isGranted, microphone]);

  if (!hasSeenNotice) return { status: 'needsNotice', showNotice };
  if (isGranted === undefined) return { status: 'requesting', showNotice };
  return { status: isGranted ? 'granted' : 'denied', showNotice };
}
