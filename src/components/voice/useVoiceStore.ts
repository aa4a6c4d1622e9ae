import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { useLanguageTag } from '../../hooks/useTranslation';
import { createVoiceStore, type VoiceState } from '../../store/voiceStore';

/** Creates the screen's store. Its microphone stops when the screen is covered, closed or backgrounded. */
export function useVoiceStore(): StoreApi<VoiceState> {
  const stores = useStores();
  const languageTag = useLanguageTag();
  const [store] = useState(() => createVoiceStore(stores, languageTag));
  const { interruptListening, reset } = store.getInitialState();

  useEffect(() => reset, [reset]);
  useFocusEffect(useCallback(() => interruptListening, [interruptListening]));
  // A subscription, because rendering may be suspended in the background.
  useEffect(
    () =>
      stores.device.subscribe(({ isForeground }) => {
        if (!isForeground) interruptListening();
      }),
    [stores, interruptListening],
  );
  return store;
}
