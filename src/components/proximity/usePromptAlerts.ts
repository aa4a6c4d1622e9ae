import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { listPrompts, type Prompt } from '../../domain/proximity/listPrompts';
import { usePrompts } from '../../hooks/usePrompts';
import { useSetPickupStatus } from '../../hooks/useSetPickupStatus';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ProximityState } from '../../store/proximityStore';
import { TONE_ICONS } from '../../theme/icons';
import { joinDetails } from '../../utils/joinDetails';
import { useHoursText } from '../place/useHoursText';
import { openPrompt } from './openPrompt';

const BANNER_ID = 'proximity';
// Long enough to read a code. The prompt itself stays on Home.
const BANNER_DURATION_MS = 10_000;

/** Draws attention to a new prompt: with haptics everywhere, and with a banner over screens other than Home. */
export function usePromptAlerts(): void {
  const t = useTranslation();
  const pathname = usePathname();
  const { proximity, places, pickups, services } = useStores();
  const { showBanner, hideBanner } = useOverlay();
  const { describeToday } = useHoursText();
  const setPickupStatus = useSetPickupStatus();
  const isHome = pathname === '/';
  const hasPrompts = usePrompts().length > 0;

  function alertUser(prompt: Prompt): void {
    const { collection, records, name } = prompt;
    const tone = collection === 'pickups' ? 'pickup' : 'place';
    const title = t('location.near', { name });
    const body =
      collection === 'pickups'
        ? joinDetails(...records.map(({ code }) => code))
        : describeToday(records[0].hours);
    const isRecordOpen = records.length === 1 && pathname === `/${collection}/${records[0].id}`;

    services.feedback.playHaptic('tap');
    if (isHome || isRecordOpen) return AccessibilityInfo.announceForAccessibility(joinDetails(title, body));
    const actions = [{ label: t('common.open'), onPress: () => openPrompt(prompt) }];
    if (collection === 'pickups' && records.length === 1) {
      actions.push({ label: t('pickup.collect'), onPress: () => setPickupStatus(records[0], 'collected') });
    }
    showBanner({
      id: BANNER_ID,
      icon: TONE_ICONS[tone],
      tone,
      title,
      body,
      isBodyProminent: collection === 'pickups',
      actions,
      durationMs: BANNER_DURATION_MS,
    });
  }

  const handleChange = useEffectEvent(({ fix, promptedIds }: ProximityState, previous: ProximityState) => {
    if (!fix) return;
    const previousIds = new Set(previous.promptedIds);
    const records = { places: places.getState().records, pickups: pickups.getState().records };
    const newPrompt = listPrompts(records, promptedIds, fix).find((prompt) =>
      prompt.records.some(({ id }) => !previousIds.has(id)),
    );
    if (newPrompt) alertUser(newPrompt);
  });

  useEffect(() => proximity.subscribe((state, previous) => handleChange(state, previous)), [proximity]);

  useEffect(() => {
    if (isHome || !hasPrompts) hideBanner(BANNER_ID);
  }, [isHome, hasPrompts, hideBanner]);
}
