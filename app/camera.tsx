export { CameraScreen as default } from '../src/components/capture/CameraScreen';
