import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PhotoViewerScreen } from '../src/components/photo/PhotoViewerScreen';
import { NotFoundScreen } from '../src/components/shell/FailureScreens';
import { photoUriSchema } from '../src/domain/records';
import { useAnalysis } from '../src/hooks/useAnalyses';
import { usePhotoUri } from '../src/hooks/usePhotoUri';

export default function PhotoRoute(): ReactElement {
  const { photoUri, analysisId } = useLocalSearchParams<{ photoUri?: string; analysisId?: string }>();
  // Any app can open this route by a link, so it takes no arbitrary URI.
  const savedUri = usePhotoUri(photoUriSchema.safeParse(photoUri).data);
  const analysis = useAnalysis(analysisId);
  const uri = savedUri ?? analysis?.preparedPhotoUri ?? analysis?.photoUri;
  return uri ? <PhotoViewerScreen uri={uri} /> : <NotFoundScreen />;
}
