import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ReviewScreen } from '../review/ReviewScreen';
import { MicrophoneDeniedView } from './MicrophoneDeniedView';
import { RecordingView } from './RecordingView';
import { TranscriptCard } from './TranscriptCard';
import { TypingView } from './TypingView';
import { useMicrophoneAccess } from './useMicrophoneAccess';
import { useVoiceStore } from './useVoiceStore';
import { VoiceFailureView } from './VoiceFailureView';

export function VoiceScreen(): ReactElement {
  const store = useVoiceStore();
  const access = useMicrophoneAccess();
  const step = useStore(store, (state) => state.step);
  const text = useStore(store, (state) => state.text);
  const { submitText, reset } = store.getInitialState();
  const [isTyping, setIsTyping] = useState(false);
  const startTyping = (): void => setIsTyping(true);

  function submitTypedText(typedText: string): void {
    setIsTyping(false);
    // Parsing the same text again would discard the edits on the review card.
    if (step.name !== 'review' || typedText !== text) submitText(typedText);
  }

  if (isTyping) {
    return <TypingView initialText={text} onSubmit={submitTypedText} onCancel={() => setIsTyping(false)} />;
  }
  if (step.name === 'review') {
    return (
      <ReviewScreen reviewId={step.reviewId}>
        <TranscriptCard text={text} onCorrect={startTyping} />
      </ReviewScreen>
    );
  }
  if (step.name === 'failed') {
    return <VoiceFailureView failure={step.failure} text={text} onCorrect={startTyping} onRetry={reset} />;
  }
  if (access.status === 'denied') return <MicrophoneDeniedView onType={startTyping} />;
  return <RecordingView store={store} access={access} onType={startTyping} />;
}
