import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useDevice, useServices } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { MediaScreen } from '../photo/MediaScreen';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { useCapture } from './useCapture';
import { Viewfinder } from './Viewfinder';

export function CameraScreen(): ReactElement {
  const t = useTranslation();
  const { openSystemSettings } = useServices();
  const { openLibrary } = useCapture();
  const isForeground = useDevice((state) => state.isForeground);
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isDenied = permission?.status === 'denied';
  const title = t('capture.sources.camera.title');

  // The user may return from Settings with the permission granted.
  useEffect(() => {
    if (isForeground && isDenied) void refreshPermission();
  }, [isForeground, isDenied, refreshPermission]);

  if (!permission) return <MediaScreen title={title} />;
  if (permission.granted && !isUnavailable)
    return <Viewfinder onUnavailable={() => setIsUnavailable(true)} />;

  const cause = isUnavailable ? 'unavailable' : 'denied';
  const footer = (
    <>
      <Button
        icon="images-outline"
        label={t('capture.sources.library.title')}
        onPress={() => openLibrary('replace')}
      />
      {cause === 'denied' && (
        <Button variant="secondary" label={t('common.openSettings')} onPress={openSystemSettings} />
      )}
    </>
  );
  return (
    <ScrollScreen title={title} exitIcon="close" footer={footer}>
      <StateView
        icon="camera"
        title={t(`capture.camera.${cause}.title`)}
        body={t(`capture.camera.${cause}.body`)}
      />
    </ScrollScreen>
  );
}
