import { useState, type ReactElement } from 'react';
import {
  buildCountdownType,
  findLastEmoji,
  MAX_TYPE_NAME_LENGTH,
  NEW_TYPE_DRAFT,
  type TypeDraft,
} from '../../domain/countdown/typeDraft';
import type { CountdownType } from '../../domain/records';
import { goBack } from '../../hooks/navigation';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { TextField } from '../ui/FieldRow';
import { IconButton } from '../ui/IconButton';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { EmojiPicker } from './EmojiPicker';
import { QuickDurationsEditor } from './QuickDurationsEditor';

export function TypeFormScreen({ editedType }: { editedType?: CountdownType }): ReactElement {
  const t = useTranslation();
  const { countdownTypes, services } = useStores();
  const { showToast } = useOverlay();
  const { put, remove } = countdownTypes.getInitialState();
  const initialDraft = editedType ?? NEW_TYPE_DRAFT;
  // The id is fixed here, so that a double tap on Save writes the same type twice.
  const [id] = useState(() => editedType?.id ?? services.createId());
  const [draft, setDraft] = useState<TypeDraft>(initialDraft);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'closing'>('editing');
  const change = (changes: Partial<TypeDraft>): void => setDraft({ ...draft, ...changes });
  useDiscardGuard(status !== 'closing' && draft !== initialDraft);

  function close(): void {
    if (status !== 'closing') goBack();
    setStatus('closing');
  }

  function save(): void {
    const type = buildCountdownType(id, draft, editedType);
    services.feedback.playHaptic(type ? 'success' : 'warning');
    if (!type) return setStatus('rejected');
    put(type);
    close();
  }

  function deleteType(type: CountdownType): void {
    remove(type.id);
    showToast({
      message: t('countdown.typeDeleted'),
      action: { label: t('common.undo'), onPress: () => put(type) },
    });
    close();
  }

  return (
    <ScrollScreen
      title={t(editedType ? 'countdown.editType' : 'countdown.newType')}
      exitIcon="close"
      action={
        editedType && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => deleteType(editedType)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <RowGroup>
        <TextField
          label={t('form.name')}
          placeholder={t('countdown.typeNameHint')}
          value={draft.name}
          maxLength={MAX_TYPE_NAME_LENGTH}
          error={status === 'rejected' && !draft.name.trim() ? t('form.errors.required') : undefined}
          onChangeText={(name) => change({ name })}
        />
        <TextField
          variant="heading"
          label={t('countdown.emoji')}
          value={draft.emoji}
          selectTextOnFocus
          onChangeText={(text) => change({ emoji: findLastEmoji(text) ?? draft.emoji })}
        />
        <EmojiPicker selectedEmoji={draft.emoji} onSelect={(emoji) => change({ emoji })} />
      </RowGroup>
      <Section title={t('countdown.quickDurations')}>
        <QuickDurationsEditor
          durationsSec={draft.quickDurationsSec}
          onChange={(quickDurationsSec) => change({ quickDurationsSec })}
        />
      </Section>
    </ScrollScreen>
  );
}
