import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { StateView } from '../ui/StateView';

export function MicrophoneDeniedView({ onType }: { onType(): void }): ReactElement {
  const t = useTranslation();
  const { openSystemSettings } = useServices();
  const footer = (
    <>
      <Button label={t('common.openSettings')} onPress={openSystemSettings} />
      <Button variant="secondary" label={t('voice.typeInstead')} onPress={onType} />
    </>
  );
  return (
    <ScrollScreen title={t('capture.sources.voice.title')} exitIcon="close" footer={footer}>
      <StateView icon="mic-off" title={t('voice.denied.title')} body={t('voice.denied.body')} />
    </ScrollScreen>
  );
}
