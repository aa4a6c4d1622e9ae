import type { CameraView as Camera } from 'expo-camera';
import { router, useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBottomOffset } from '../../constants/layout';
import { useOverlay, useServices, useStores } from '../../hooks/useStores';
import { useLanguageTag, useTranslation } from '../../hooks/useTranslation';
import { startAnalysis } from '../../store/analyses';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { MediaScreen } from '../photo/MediaScreen';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useCapture } from './useCapture';

const SHUTTER_SIZE = 76;
const SIDE_BUTTON_SIZE = 52;

export function Viewfinder({ onUnavailable }: { onUnavailable(): void }): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  const { CameraView, feedback } = useServices();
  const languageTag = useLanguageTag();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { showToast } = useOverlay();
  const { openLibrary, runIfUploadAllowed } = useCapture();
  const camera = useRef<Camera>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<void> {
    if (!camera.current) return;
    setIsReady(false);
    feedback.playHaptic('tap');
    try {
      const { uri } = await camera.current.takePictureAsync();
      // The user closed the camera while it was taking the photo.
      if (!camera.current) return;
      router.replace(
        `/analysis/${startAnalysis(stores, { photoUri: uri, photoSource: 'camera' }, languageTag)}`,
      );
    } catch {
      if (camera.current) showToast({ message: t('capture.camera.shotFailed') });
      setIsReady(true);
    }
  }

  return (
    <MediaScreen title={t('capture.sources.camera.title')}>
      <View style={styles.preview}>
        {isFocused && (
          <CameraView
            ref={camera}
            enableTorch={isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={onUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.hint}>
          <Text variant="captionStrong" color="onMedia" align="center">
            {t('capture.camera.hint')}
          </Text>
        </View>
      </View>
      <View style={[styles.controls, { paddingBottom: getBottomOffset(insets.bottom) + SPACING.sm }]}>
        <IconButton
          variant="media"
          size={SIDE_BUTTON_SIZE}
          icon="images-outline"
          label={t('capture.sources.library.title')}
          onPress={() => openLibrary('replace')}
        />
        <Touchable
          aria-label={t('capture.camera.shutter')}
          disabled={!isReady}
          onPress={() => runIfUploadAllowed(takePhoto)}
          style={styles.shutter}
        >
          <View style={styles.shutterCore} />
        </Touchable>
        <IconButton
          variant={isTorchOn ? 'accent' : 'media'}
          size={SIDE_BUTTON_SIZE}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'capture.camera.torchOff' : 'capture.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </MediaScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.lg,
    borderRadius: RADIUS.photo,
    overflow: 'hidden',
  },
  hint: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.mediaControl,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingTop: SPACING.xxl,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  shutterCore: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.onMedia },
}));
