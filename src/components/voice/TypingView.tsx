import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_UTTERANCE_LENGTH } from '../../domain/utterance/normalizeText';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ScrollScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';
import { FieldChips } from './FieldChips';

interface TypingViewProps {
  /** The transcript to correct, or '' for a new request. */
  initialText: string;
  onSubmit(text: string): void;
  onCancel(): void;
}

export function TypingView({ initialText, onSubmit, onCancel }: TypingViewProps): ReactElement {
  const t = useTranslation();
  const [input, setInput] = useState(initialText);
  const text = input.trim();
  useDiscardGuard(text !== initialText);

  function submit(): void {
    if (text !== '') onSubmit(text);
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      <Button label={t('common.continue')} isDisabled={text === ''} onPress={submit} />
    </ButtonRow>
  );

  return (
    <ScrollScreen
      title={t(initialText ? 'voice.correct' : 'voice.typing.title')}
      exitIcon="close"
      footer={footer}
    >
      <Card>
        <Text variant="caption" color="textMuted">
          {t('voice.typing.label')}
        </Text>
        <TextInput
          autoFocus
          multiline
          variant="section"
          label={t('voice.typing.label')}
          placeholder={t('voice.typing.placeholder')}
          maxLength={MAX_UTTERANCE_LENGTH}
          returnKeyType="done"
          submitBehavior="submit"
          value={input}
          onChangeText={setInput}
          onSubmitEditing={submit}
          style={styles.input}
        />
      </Card>
      <FieldChips text={text} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96, marginTop: SPACING.xs, textAlignVertical: 'top' },
});
