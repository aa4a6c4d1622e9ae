import { createHttpRecognizer } from '../../src/api/createHttpRecognizer';
import type { Services } from '../../src/services/Services';
import { BrowserCameraView } from './BrowserCameraView';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserLocator } from './browserLocator';
import { createBrowserBackupFiles } from './createBrowserBackupFiles';
import { createBrowserMicrophone } from './createBrowserMicrophone';
import { createBrowserPhotoFiles, fetchBlob } from './createBrowserPhotoFiles';

/** Stand-ins for what a browser lacks. Every other service is the phone's own. */
export async function createBrowserServices(backendUrl: string): Promise<Partial<Services>> {
  return {
    photoFiles: await createBrowserPhotoFiles(),
    backupFiles: createBrowserBackupFiles(),
    recognizer: createHttpRecognizer(backendUrl, fetchBlob),
    microphone: createBrowserMicrophone(),
    locator: browserLocator,
    CameraView: BrowserCameraView,
    DateTimePicker: BrowserDateTimePicker,
    applyNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    // A browser grants a wake lock only to a visible page on a secure origin.
    keepScreenAwake: () => () => undefined,
    async openSystemSettings() {
      alert('On a phone, this opens Snapdue’s page in Settings.');
    },
  };
}
