import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './PhotoFiles';
import { scalePhoto } from './scalePhoto';

// The cache directories that Expo's camera, pickers and image manipulator, and the backup export, write to.
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Backup'];

function getSavedFile(photoUri: string): File {
  return new File(Paths.document, photoUri);
}

function prepareDestination(photoUri: string): File {
  const file = getSavedFile(photoUri);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

export const devicePhotoFiles: PhotoFiles = {
  prepareCapture: scalePhoto,

  sweepCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  async copyFromCache(cacheUri, photoUri) {
    await new File(cacheUri).copy(prepareDestination(photoUri), { overwrite: true });
  },

  resolveUri(photoUri) {
    const file = getSavedFile(photoUri);
    return file.exists ? file.uri : undefined;
  },

  readBytes: (photoUri) => getSavedFile(photoUri).bytes(),

  async writeBytes(photoUri, bytes) {
    prepareDestination(photoUri).write(bytes);
  },

  async remove(photoUri) {
    const file = getSavedFile(photoUri);
    if (file.exists) file.delete();
  },
};
