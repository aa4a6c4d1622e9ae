import { useEffect, useEffectEvent } from 'react';
import { openRecord } from '../../hooks/navigation';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { LocationState } from '../../store/locationStore';

const ACCESS_BANNER_ID = 'locationAccess';

/** Tells the user when a record got no fix, and when a change of access stops prompts that were working. */
export function useLocationBanners(expectsPrompts: boolean): void {
  const t = useTranslation();
  const { location } = useStores();
  const { showBanner, hideBanner } = useOverlay();

  const handleChange = useEffectEvent(({ access, unlocatedRef }: LocationState, previous: LocationState) => {
    if (unlocatedRef && unlocatedRef !== previous.unlocatedRef) {
      showBanner({
        id: 'locationNotFound',
        icon: 'locate',
        tone: 'general',
        title: t('location.notFound.title'),
        body: t('location.notFound.body'),
        actions: [{ label: t('common.open'), onPress: () => openRecord(unlocatedRef) }],
      });
    }
    if (access === previous.access) return;
    if (access === 'granted') return hideBanner(ACCESS_BANNER_ID);
    if (previous.access !== 'granted' || !expectsPrompts) return;
    showBanner({
      id: ACCESS_BANNER_ID,
      icon: 'location',
      tone: 'general',
      title: t('location.promptsPaused'),
      body: t(`location.explanations.${access === 'denied' ? 'revoked' : access}`),
    });
  });

  useEffect(() => location.subscribe((state, previous) => handleChange(state, previous)), [location]);
}
