import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';
import { getBottomOffset } from '../../constants/layout';
import { useToastClearance } from '../../hooks/useToastClearance';
import { useTranslation } from '../../hooks/useTranslation';
import type { VoiceState } from '../../store/voiceStore';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { LiveTranscript } from './LiveTranscript';
import { RecordingControls } from './RecordingControls';
import type { MicrophoneAccess } from './useMicrophoneAccess';
import { VoicePrompt } from './VoicePrompt';

interface RecordingViewProps {
  store: StoreApi<VoiceState>;
  access: MicrophoneAccess;
  onType(): void;
}

export function RecordingView({ store, access, onType }: RecordingViewProps): ReactElement {
  const t = useTranslation();
  const paddingBottom = getBottomOffset(useSafeAreaInsets().bottom);
  const text = useStore(store, (state) => state.text);
  const isTranscribing = useStore(
    store,
    ({ step }) => step.name === 'listening' || step.name === 'finishing',
  );
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footerHeight);

  return (
    <Screen title={t('capture.sources.voice.title')} exitIcon="close">
      {isTranscribing ? <LiveTranscript text={text} /> : <VoicePrompt />}
      <View
        style={[styles.footer, { paddingBottom }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {access.status === 'needsNotice' ? (
          <>
            <Button icon="mic" label={t('voice.setUp')} onPress={access.showNotice} />
            <Button variant="secondary" label={t('voice.typeInstead')} onPress={onType} />
          </>
        ) : (
          <RecordingControls store={store} isDisabled={access.status !== 'granted'} onType={onType} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
