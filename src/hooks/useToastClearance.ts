import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStores } from './useStores';

/** Keeps the toast `height` points above the screen's bottom edge while the calling screen has focus. */
export function useToastClearance(height: number): void {
  const { overlay } = useStores();
  useFocusEffect(
    useCallback(() => {
      overlay.setState({ toastClearance: height });
      return () => overlay.setState({ toastClearance: 0 });
    }, [overlay, height]),
  );
}
