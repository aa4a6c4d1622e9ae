import { CameraView } from 'expo-camera';
import type { ComponentProps, ReactElement } from 'react';
import type { Services } from '../../src/services/Services';

/**
 * In a browser, expo-camera calls `onCameraReady` before its video has a frame, while
 * `takePictureAsync` still rejects. This calls it once a photo can be taken, as a phone does.
 */
export function BrowserCameraView({
  onCameraReady,
  ...props
}: ComponentProps<Services['CameraView']>): ReactElement {
  return (
    <div style={{ display: 'contents' }} onCanPlayThroughCapture={onCameraReady}>
      <CameraView {...props} />
    </div>
  );
}
