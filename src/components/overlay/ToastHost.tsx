import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getBottomOffset } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import type { Toast } from '../../store/overlayStore';
import { MOTION_DURATION_MS, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const pressToastAction = useStore(useStores().overlay, (state) => state.pressToastAction);
  useAnnouncement(toast.message);
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={styles.bar}
    >
      <Text color="onInverse" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable onPress={pressToastAction} style={styles.action}>
          <Text variant="button" color="onInverse">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { overlay } = useStores();
  const toast = useStore(overlay, (state) => state.toast);
  const clearance = useStore(overlay, (state) => state.toastClearance);
  const bottom = Math.max(clearance, getBottomOffset(useSafeAreaInsets().bottom));
  return (
    <KeyboardStickyView style={[styles.anchor, { bottom }]}>
      {toast && <ToastBar toast={toast} />}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', borderRadius: SPACING.lg, backgroundColor: colors.inverse },
  message: { flex: 1, padding: SPACING.lg },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
