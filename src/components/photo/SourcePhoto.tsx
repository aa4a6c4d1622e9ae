import type { ReactElement } from 'react';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';
import { PhotoCard } from './PhotoCard';

export function SourcePhoto({ photoUri }: { photoUri: string }): ReactElement {
  const t = useTranslation();
  const uri = usePhotoUri(photoUri);
  if (!uri) return <Notice icon="image-outline" message={t('common.photoMissing')} />;
  return (
    <PhotoCard
      uri={uri}
      badge={{ icon: 'image', label: t('common.sourcePhoto') }}
      viewerParams={{ photoUri }}
    />
  );
}
