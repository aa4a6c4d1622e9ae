import { useMemo } from 'react';
import { useServices } from './useStores';

/** Resolves a record's `photoUri` for an image view. Returns undefined when the file is missing. */
export function usePhotoUri(photoUri: string | undefined): string | undefined {
  const { photoFiles } = useServices();
  return useMemo(() => photoUri && photoFiles.resolveUri(photoUri), [photoFiles, photoUri]);
}
