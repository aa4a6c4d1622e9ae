import type { ReactElement } from 'react';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { Tone } from '../../theme/colors';
import { IconTile, TILE_RADIUS_RATIO, TILE_SIZE } from '../ui/IconTile';
import { Photo } from './Photo';

interface RecordThumbnailProps {
  tone: Tone;
  photoUri: string | undefined;
  size?: number;
}

/** A record's source photo, or the tile of its category when it has none. */
export function RecordThumbnail({ tone, photoUri, size = TILE_SIZE }: RecordThumbnailProps): ReactElement {
  const uri = usePhotoUri(photoUri);
  if (!uri) return <IconTile tone={tone} size={size} />;
  return <Photo uri={uri} style={{ width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO }} />;
}
