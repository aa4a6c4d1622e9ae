import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { getBottomOffset, TAB_BAR_HEIGHT } from '../../constants/layout';
import { useSetting } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { useCaptureSheet } from '../capture/CaptureSheet';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: 'home' },
  { routeName: 'schedule', labelKey: 'common.tabs.schedule', icon: 'calendar-clear' },
  { routeName: 'profile', labelKey: 'common.tabs.profile', icon: 'person' },
] as const;

// iOS has no trait for a tab, so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const CAPTURE_SLOT_INDEXES = { left: 0, centre: 2, right: 3 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const showCaptureSheet = useCaptureSheet();
  const captureSlotIndex = CAPTURE_SLOT_INDEXES[useSetting('captureTabPosition')];

  const tabs = TABS.map(({ routeName, labelKey, icon }) => {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'accent' : 'textMuted';
    return (
      <Touchable
        key={routeName}
        role={TAB_ROLE}
        aria-selected={isSelected}
        aria-label={t(labelKey)}
        onPress={() => navigation.navigate(routeName)}
        style={styles.slot}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
        <Text variant="micro" color={color} numberOfLines={1}>
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="tablist" style={[styles.bar, { bottom: getBottomOffset(insets.bottom) }]}>
      {tabs.slice(0, captureSlotIndex)}
      <Touchable
        role={TAB_ROLE}
        aria-selected={false}
        aria-label={t('common.tabs.capture')}
        onPress={showCaptureSheet}
        style={styles.slot}
      >
        <View style={styles.captureButton}>
          <Icon name="camera" size={25} color="onAccent" />
        </View>
      </Touchable>
      {tabs.slice(captureSlotIndex)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  captureButton: {
    width: '100%',
    maxWidth: 68,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
