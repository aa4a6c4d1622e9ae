import { BRIEF_BANNER_DURATION_MS } from '../store/overlayStore';
import { useOverlay, useServices, useSetting } from './useStores';
import { useTranslation } from './useTranslation';

/** Returns a function that tells the user why a timer did not start. */
export function useTimerLimitBanner(): () => void {
  const t = useTranslation();
  const { showBanner } = useOverlay();
  const { feedback } = useServices();
  const limit = useSetting('maxRunningTimers');

  return () => {
    feedback.playHaptic('warning');
    showBanner({
      id: 'timerLimit',
      icon: 'hourglass',
      tone: 'countdown',
      title: t('countdown.limit.title', { limit }),
      body: t('countdown.limit.body'),
      durationMs: BRIEF_BANNER_DURATION_MS,
    });
  };
}
