import type { Pickup } from '../domain/records';
import { useOverlay, useStores } from './useStores';
import { useTranslation } from './useTranslation';

/** Returns a function that marks a pickup as collected or pending, and offers Undo. */
export function useSetPickupStatus(): (pickup: Pickup, status: Pickup['status']) => void {
  const { pickups, services } = useStores();
  const t = useTranslation();
  const { showToast } = useOverlay();

  return (pickup, status) => {
    const { update } = pickups.getState();
    const isCollected = status === 'collected';
    update(pickup.id, { status, collectedAt: isCollected ? new Date().toISOString() : undefined });
    services.feedback.playHaptic(isCollected ? 'success' : 'tap');
    showToast({
      message: t(`pickup.marked.${status}`),
      action: {
        label: t('common.undo'),
        onPress: () => update(pickup.id, { status: pickup.status, collectedAt: pickup.collectedAt }),
      },
    });
  };
}
