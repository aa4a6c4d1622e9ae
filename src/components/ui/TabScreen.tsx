import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTabBarClearance } from '../../constants/layout';
import { useToastClearance } from '../../hooks/useToastClearance';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { CONFINED_TEXT_MAX_FONT_SCALE } from '../../theme/typography';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Text } from './Text';

interface TabScreenProps {
  overline: string;
  title: string;
  /** IconButtons, at the right of the title. */
  actions?: ReactNode;
  /** A scroll view or list whose content style comes from `useTabContentStyle`. */
  children: ReactNode;
}

export function TabScreen({ overline, title, actions, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const tabBarClearance = getTabBarClearance(insets.bottom);
  useToastClearance(tabBarClearance);
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
        <View style={styles.titles}>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
          >
            {overline}
          </Text>
          <Text variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
      <LinearGradient
        colors={[colors.backgroundClear, colors.background]}
        locations={[0, 0.4]}
        style={[styles.fade, { height: tabBarClearance + SPACING.md }]}
      />
    </View>
  );
}

export function useTabContentStyle(): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  return [useStyles().content, { paddingBottom: getTabBarClearance(insets.bottom) + SPACING.sm }];
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
  },
  // Content that scrolls behind the floating tab bar fades out, so that none shows around it.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
}));
