import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Replaces expo-camera in screen tests. A test changes this before it opens the camera. */
export const fakeCamera = { isGranted: true };

const requestPermission = async () => undefined;

export function useCameraPermissions() {
  const permission = { granted: fakeCamera.isGranted, status: fakeCamera.isGranted ? 'granted' : 'denied' };
  return [permission, requestPermission, requestPermission];
}

export function CameraView({ ref, onCameraReady, enableTorch }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: 'file:///cache/Camera/shot.jpg' }),
  }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the native camera reports readiness once
  useEffect(() => onCameraReady(), []);
  return <View testID={enableTorch ? 'camera-with-torch' : 'camera'} />;
}
