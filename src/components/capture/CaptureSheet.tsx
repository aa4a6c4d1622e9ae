import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useDevice, useOverlay } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { SheetTitle } from '../ui/SheetTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';
import { useCapture } from './useCapture';

interface CaptureTileProps {
  source: 'camera' | 'library' | 'voice' | 'manual';
  icon: IconName;
  onChoose(): void;
}

function CaptureTile({ source, icon, onChoose }: CaptureTileProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const { closeSheet } = useOverlay();
  const runIfOnline = useOnlineGuard();
  const isNarrow = useIsNarrowLayout();
  const isOnline = useDevice((state) => state.isOnline);
  const isBlocked = !isOnline && source !== 'manual';
  const isPrimary = source === (isOnline ? 'camera' : 'manual');
  const regularColor = isBlocked ? 'textMuted' : 'text';
  const color = isPrimary ? 'onAccent' : regularColor;
  const choose = (): void => closeSheet(onChoose);

  return (
    <Touchable
      onPress={source === 'manual' ? choose : () => runIfOnline(choose)}
      style={[styles.tile, isNarrow ? styles.wideTile : styles.halfTile, isPrimary && styles.primaryTile]}
    >
      <Icon name={isBlocked ? 'cloud-offline-outline' : icon} size={26} color={color} />
      <View style={styles.texts}>
        <Text variant="button" color={color}>
          {t(`capture.sources.${source}.title`)}
        </Text>
        <Text variant="caption" color={isPrimary ? 'onAccent' : 'textMuted'}>
          {t(isBlocked ? 'common.needsInternet' : `capture.sources.${source}.hint`)}
        </Text>
      </View>
    </Touchable>
  );
}

function CaptureSheet(): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const capture = useCapture();
  const rowStyle = useIsNarrowLayout() ? styles.column : styles.row;
  return (
    <>
      <SheetTitle title={t('capture.title')} />
      <View style={rowStyle}>
        <CaptureTile source="camera" icon="camera" onChoose={capture.openCamera} />
        <CaptureTile source="library" icon="images-outline" onChoose={capture.openLibrary} />
      </View>
      <View style={rowStyle}>
        <CaptureTile source="voice" icon="mic-outline" onChoose={capture.openVoice} />
        <CaptureTile source="manual" icon="create-outline" onChoose={capture.openManual} />
      </View>
    </>
  );
}

/** Returns a function that shows the capture sheet. */
export function useCaptureSheet(): () => void {
  const t = useTranslation();
  const { showSheet } = useOverlay();
  return () => showSheet({ label: t('capture.title'), content: <CaptureSheet /> });
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.md },
  tile: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.fill },
  halfTile: { flex: 1 },
  wideTile: { flexDirection: 'row', alignItems: 'center' },
  primaryTile: { backgroundColor: colors.accent },
  texts: { flexShrink: 1 },
}));
