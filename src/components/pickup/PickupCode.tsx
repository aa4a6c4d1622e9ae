import type { ReactElement } from 'react';
import { useOverlay, useServices } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// The longest code that fits on one line of a 320-point screen at the large size.
const MAX_LARGE_CODE_LENGTH = 9;

/** A code in type that reads at arm's length. A press anywhere on it copies the code. */
export function PickupCode({ code }: { code: string }): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { showToast } = useOverlay();

  async function copyCode(): Promise<void> {
    await services.copyText(code);
    services.feedback.playHaptic('tap');
    showToast({ message: t('pickup.copied') });
  }

  return (
    <Touchable aria-label={t('pickup.copyCode', { code })} onPress={() => void copyCode()} style={styles.box}>
      <Text variant="figure" style={[styles.code, code.length <= MAX_LARGE_CODE_LENGTH && styles.large]}>
        {code}
      </Text>
      <Icon name="copy-outline" size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 64,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.background,
  },
  code: { flex: 1, minWidth: 0, fontSize: 24, lineHeight: 32, letterSpacing: 0.5 },
  large: { fontSize: 36, lineHeight: 46 },
}));
