import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { MediaScreen } from './MediaScreen';

export function PhotoViewerScreen({ uri }: { uri: string }): ReactElement {
  const t = useTranslation();
  return (
    <MediaScreen title={t('common.sourcePhoto')}>
      <Zoomable isDoubleTapEnabled style={styles.fill}>
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit="contain"
          // Zooming needs every pixel.
          allowDownscaling={false}
          accessibilityLabel={t('common.sourcePhoto')}
          style={styles.fill}
        />
      </Zoomable>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
