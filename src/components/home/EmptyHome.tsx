import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { useCapture } from '../capture/useCapture';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Emoji } from '../ui/Emoji';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

function CardFan(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.card, styles.leftCard]}>
        <IconTile tone="travel" size={48} />
      </View>
      <View style={[styles.card, styles.rightCard]}>
        <IconTile tone="pickup" size={48} />
      </View>
      <View style={styles.card}>
        <ProgressRing size={60} strokeWidth={6} fraction={0.72}>
          <Emoji emoji="🍵" size={22} />
        </ProgressRing>
      </View>
    </View>
  );
}

export function EmptyHome(): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const capture = useCapture();
  const isNarrow = useIsNarrowLayout();
  const isOnline = useDevice((state) => state.isOnline);
  return (
    <View style={styles.container}>
      {!isNarrow && <CardFan />}
      <Text variant="title" role="heading" align="center">
        {t('home.empty.title')}
      </Text>
      <Text color="textMuted" align="center" style={styles.body}>
        {t('home.empty.body')}
      </Text>
      <Button icon="camera" label={t('home.empty.photo')} onPress={capture.openCamera} />
      <ButtonRow>
        <Button variant="secondary" icon="mic" label={t('home.empty.voice')} onPress={capture.openVoice} />
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('home.empty.manual')}
          onPress={capture.openManual}
        />
      </ButtonRow>
      {!isOnline && <Notice icon="cloud-offline" message={t('home.empty.offline')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  fan: { flexGrow: 1, minHeight: 144, maxHeight: 180, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    width: 100,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 10px 24px -8px ${colors.shadow}`,
  },
  leftCard: { transform: [{ translateX: -80 }, { translateY: 8 }, { rotate: '-14deg' }, { scale: 0.94 }] },
  rightCard: { transform: [{ translateX: 80 }, { translateY: 8 }, { rotate: '14deg' }, { scale: 0.94 }] },
  body: { marginBottom: SPACING.md },
}));
