import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useTranslation } from '../../hooks/useTranslation';
import type { VoiceState } from '../../store/voiceStore';
import { SPACING } from '../../theme/spacing';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { LEVEL_METER_HEIGHT, LevelMeter } from './LevelMeter';
import { MicrophoneButton, type MicrophoneButtonState } from './MicrophoneButton';
import { useHoldGesture } from './useHoldGesture';

interface RecordingControlsProps {
  store: StoreApi<VoiceState>;
  isDisabled: boolean;
  onType(): void;
}

export function RecordingControls({ store, isDisabled, onType }: RecordingControlsProps): ReactElement {
  const t = useTranslation();
  const runIfOnline = useOnlineGuard();
  const { step, levels, startListening, finishListening, interruptListening, reset } = useStore(store);
  const isListening = step.name === 'listening';
  const start = (): void => runIfOnline(startListening);
  const { isCancelPending, handlers } = useHoldGesture({
    onStart: start,
    onRelease: finishListening,
    onCancel: reset,
    onInterrupt: interruptListening,
  });

  function getButtonState(): MicrophoneButtonState {
    if (isListening) return isCancelPending ? 'cancelPending' : 'listening';
    if (step.name === 'finishing') return 'finishing';
    return isDisabled ? 'disabled' : 'ready';
  }
  const state = getButtonState();
  const hint = step.name === 'releasedEarly' ? step.name : state;

  return (
    <View style={styles.controls}>
      <View style={styles.meterSlot}>
        {isListening || state === 'finishing' ? (
          <LevelMeter levels={levels} isMuted={state !== 'listening'} />
        ) : (
          <Button
            variant="secondary"
            size="small"
            icon="text"
            label={t('voice.typeInstead')}
            onPress={onType}
          />
        )}
      </View>
      <MicrophoneButton
        state={state}
        holdHandlers={handlers}
        onActivate={isListening ? finishListening : start}
      />
      <View>
        <Text variant="label" color={hint === 'releasedEarly' ? 'accent' : 'text'} align="center">
          {t(`voice.hints.${hint}.action`)}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t(`voice.hints.${hint}.detail`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: SPACING.sm, userSelect: 'none' },
  meterSlot: { minHeight: LEVEL_METER_HEIGHT, justifyContent: 'center' },
});
