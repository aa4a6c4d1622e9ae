import { BRIEF_BANNER_DURATION_MS } from '../store/overlayStore';
import { useStores } from './useStores';
import { useTranslation } from './useTranslation';

/** Returns a function that runs `action` when online, and otherwise says "Needs internet". */
export function useOnlineGuard(): (action: () => void) => void {
  const t = useTranslation();
  const { device, overlay, services } = useStores();
  return (action) => {
    if (device.getState().isOnline) return action();
    services.feedback.playHaptic('warning');
    overlay.getState().showBanner({
      id: 'offline',
      icon: 'cloud-offline',
      tone: 'general',
      title: t('common.needsInternet'),
      body: t('common.needsInternetBody'),
      durationMs: BRIEF_BANNER_DURATION_MS,
    });
  };
}
