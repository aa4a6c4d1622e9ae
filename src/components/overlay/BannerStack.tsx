import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Banner } from '../../store/overlayStore';
import { MOTION_DURATION_MS, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

function BannerCard({ banner }: { banner: Banner }): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const { hideBanner } = useOverlay();
  const isNarrow = useIsNarrowLayout();
  const { id, icon, tone, title, body, isBodyProminent, actions } = banner;
  useAnnouncement(body ? `${title}. ${body}` : title);

  useEffect(() => {
    if (banner.durationMs === undefined) return;
    const timer = setTimeout(() => hideBanner(banner.id), banner.durationMs);
    return () => clearTimeout(timer);
  }, [banner, hideBanner]);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      exiting={FadeOutUp.duration(MOTION_DURATION_MS)}
      style={styles.card}
    >
      <View style={styles.summary}>
        {!isNarrow && <IconTile tone={tone} icon={icon} />}
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          {body && (
            <Text
              variant={isBodyProminent ? 'heading' : 'caption'}
              color={isBodyProminent ? 'text' : 'textMuted'}
              numberOfLines={6}
            >
              {body}
            </Text>
          )}
        </View>
        <IconButton variant="plain" icon="close" label={t('common.dismiss')} onPress={() => hideBanner(id)} />
      </View>
      {actions && (
        <ButtonRow>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              size="small"
              variant={index === actions.length - 1 ? 'primary' : 'secondary'}
              label={action.label}
              onPress={() => {
                hideBanner(id);
                action.onPress();
              }}
            />
          ))}
        </ButtonRow>
      )}
    </Animated.View>
  );
}

/** Shows the newest banner. The one before it returns when that is hidden. */
export function BannerStack(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useStore(useStores().overlay, (state) => state.banners[0]);
  return (
    <View style={[styles.anchor, { top: insets.top + SPACING.sm }]}>
      {banner && <BannerCard key={banner.id} banner={banner} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // react-native-modal gives a sheet a zIndex of 2.
  anchor: {
    zIndex: 3,
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  },
  summary: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, marginLeft: SPACING.md },
}));
