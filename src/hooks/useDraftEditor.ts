import {
  changeDraftValues,
  type Draft,
  type DraftField,
  type DraftValues,
  type FieldStatus,
} from '../domain/draft/Draft';
import { findPastField } from '../domain/draft/findPastField';
import { validateDraft } from '../domain/draft/validateDraft';
import { useNow } from './useClock';
import { useRecords } from './useRecords';
import { useStores } from './useStores';
import { useTranslation } from './useTranslation';

type TextFieldName = { [Field in DraftField]: string extends DraftValues[Field] ? Field : never }[DraftField];

export interface DraftEditor {
  draft: Draft;
  values: DraftValues;
  change(changes: Partial<DraftValues>): void;
  getStatus(field: DraftField): FieldStatus;
  bindText(
    field: TextFieldName,
  ): FieldStatus & { value: string | undefined; onChangeText(text: string): void };
}

export function useDraftEditor(draft: Draft): DraftEditor {
  const t = useTranslation();
  const { drafts } = useStores();
  const errors = validateDraft(draft, useRecords('pickups'));
  const pastField = findPastField(draft, useNow());

  // Reads the store, because a sheet calls this later, when `draft` may be out of date.
  function change(changes: Partial<DraftValues>): void {
    const { records, put } = drafts.getState();
    const current = records.find(({ id }) => id === draft.id);
    if (current) put(changeDraftValues(current, changes));
  }

  function getErrorMessage(field: DraftField): string | undefined {
    const error = errors[field];
    // An empty field is not an error until the user tries to save.
    if (!error || (error.type === 'required' && draft.status !== 'rejected')) return undefined;
    return t(`form.errors.${error.type}`, error);
  }

  function getWarning(field: DraftField): string | undefined {
    if (field === pastField) return t(`form.alreadyPassed.${field}`);
    return draft.uncertainFields.includes(field) ? t('form.checkThis') : undefined;
  }

  function getStatus(field: DraftField): FieldStatus {
    return { error: getErrorMessage(field), warning: getWarning(field) };
  }

  return {
    draft,
    values: draft.values,
    change,
    getStatus,
    bindText: (field) => ({
      ...getStatus(field),
      value: draft.values[field],
      onChangeText: (text) => change({ [field]: text }),
    }),
  };
}
