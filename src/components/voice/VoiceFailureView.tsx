import type { ReactElement } from 'react';
import { readKnownFields } from '../../domain/voice/readKnownFields';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useLanguageTag, useTranslation } from '../../hooks/useTranslation';
import type { VoiceFailure } from '../../store/voiceStore';
import type { IconName } from '../../theme/icons';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { TranscriptCard } from './TranscriptCard';

const FAILURE_ICONS: Record<VoiceFailure, IconName> = {
  notEnoughDetail: 'chatbubble-ellipses',
  silence: 'volume-mute',
  interrupted: 'pause',
  microphoneError: 'mic-off',
  unreachable: 'cloud-offline',
  dropped: 'cloud-offline',
  unavailable: 'cloud-offline',
  timeout: 'hourglass',
  busy: 'hourglass',
};

interface VoiceFailureViewProps {
  failure: VoiceFailure;
  /** What was transcribed or typed before the failure. May be empty. */
  text: string;
  onCorrect(): void;
  onRetry(): void;
}

export function VoiceFailureView({ failure, text, onCorrect, onRetry }: VoiceFailureViewProps): ReactElement {
  const t = useTranslation();
  const languageTag = useLanguageTag();
  const { openManualFallback } = useOpenForm();
  const hasText = text !== '';
  const title = t(`voice.failures.${failure}.title`);
  useAnnouncement(title);

  // Always a reminder, because no other kind has a note to hold the text.
  function fillInManually(): void {
    const { fields, uncertainFields } = readKnownFields(text, new Date(), languageTag);

    openManualFallback({ kind: 'reminder', fields: { ...fields, note: text }, uncertainFields });
  }

  const manualAction = {
    label: t('voice.fillInManually'),
    icon: 'create-outline',
    onPress: fillInManually,
  } as const;
  const retryAction = { label: t('voice.tryAgain'), icon: 'mic-outline', onPress: onRetry } as const;
  const footer = (
    <>
      <Button {...(hasText ? manualAction : retryAction)} />
      <Button variant="secondary" {...(hasText ? retryAction : manualAction)} />
    </>
  );

  return (
    <ScrollScreen title={t('capture.sources.voice.title')} exitIcon="close" footer={footer}>
      {hasText && <TranscriptCard text={text} onCorrect={onCorrect} />}
      <StateView icon={FAILURE_ICONS[failure]} title={title} body={t(`voice.failures.${failure}.body`)} />
    </ScrollScreen>
  );
}
