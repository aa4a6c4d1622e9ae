import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';
import { useTheme } from '../../theme/useTheme';

interface PhotoProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  uri: string;
  /** Without a label the photo is decorative. */
  label?: string;
  style: StyleProp<ImageStyle>;
}

/** Decodes at the size of the view, so a list holds only thumbnails. Nothing is copied to a disk cache. */
export function Photo({ uri, label = '', contentFit = 'cover', onLoad, style }: PhotoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit={contentFit}
      onLoad={onLoad}
      accessibilityLabel={label}
      style={[{ backgroundColor: colors.fill }, style]}
    />
  );
}
