import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBottomOffset } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { MOTION_DURATION_MS, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Touchable } from './Touchable';

const CLOSING_DRAG_DISTANCE = 60;

interface SheetProps {
  label: string;
  isVisible: boolean;
  onRequestClose(): void;
  onHidden(): void;
  children: ReactNode;
}

export function Sheet({ label, isVisible, onRequestClose, onHidden, children }: SheetProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(label);

  // Only the handle drags. The modal's own swipe would claim the touches that scroll the content.
  const dragOffset = useSharedValue(0);
  const dragPosition = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG_DISTANCE) onRequestClose();
      else dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <Modal
      // Drawn in the view tree: a native modal would cover banners, and iOS presents nothing over one.
      coverScreen={false}
      isVisible={isVisible}
      deviceWidth={width}
      deviceHeight={height}
      backdropColor={colors.backdrop}
      backdropOpacity={0.5}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={MOTION_DURATION_MS}
      animationOutTiming={MOTION_DURATION_MS}
      backdropTransitionInTiming={MOTION_DURATION_MS}
      backdropTransitionOutTiming={MOTION_DURATION_MS}

      onBackdropPress={onRequestClose}
      onBackButtonPress={onRequestClose}
      onModalHide={onHidden}
      style={styles.container}
    >
      <Animated.View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={[styles.sheet, { maxHeight: height - insets.top - SPACING.xxl }, dragPosition]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <Touchable aria-label={t('common.close')} onPress={onRequestClose} style={styles.handleArea}>
              <View style={styles.handle} />
            </Touchable>
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: getBottomOffset(insets.bottom) }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', height: SPACING.xxxl, paddingTop: SPACING.sm },
  handle: {
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
    opacity: 0.35,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
}));
