import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBottomOffset } from '../../constants/layout';
import { useToastClearance } from '../../hooks/useToastClearance';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { TopAppBar, type TopAppBarProps } from './TopAppBar';

interface ScreenProps extends TopAppBarProps {
  children: ReactNode;
}

/** A stack screen that leaves scrolling to its child, such as a virtualized list. */
export function Screen({ children, ...topAppBar }: ScreenProps): ReactElement {
  return (
    <View style={useStyles().screen}>
      <TopAppBar {...topAppBar} />
      {children}
    </View>
  );
}

/** Returns the content style for a list that fills a Screen. */
export function useListContentStyle(): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  return [useStyles().content, { paddingBottom: getBottomOffset(insets.bottom) + SPACING.lg }];
}

interface ScrollScreenProps extends ScreenProps {
  /** The screen's main actions. They stay at the bottom, and above the keyboard. */
  footer?: ReactNode;
}

export function ScrollScreen({ children, footer, ...topAppBar }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const bottomOffset = getBottomOffset(useSafeAreaInsets().bottom);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useToastClearance(footerHeight);

  return (
    <Screen {...topAppBar}>
      <KeyboardAwareScrollView
        enabled={useIsFocused()}
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, styles.stack, !footer && { paddingBottom: bottomOffset }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomOffset - SPACING.md }}>
          <View
            style={[styles.footer, { paddingBottom: bottomOffset }]}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  stack: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.background,
  },
}));
