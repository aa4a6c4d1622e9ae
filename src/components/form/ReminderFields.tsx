import { categorySchema, repeatSchema } from '@snapdue/common/fields';
import { useState, type ReactElement } from 'react';
import { addDaysToDate, addMonthsToDate } from '../../domain/localDate';
import type { DraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { RowGroup } from '../ui/Card';
import { TextField, ValueField, WrappingTextField } from '../ui/FieldRow';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ToggleRow } from '../ui/ToggleRow';
import { useOptionSheet } from '../ui/useOptionSheet';
import { DateTimeField } from './DateTimeField';

interface FieldProps {
  editor: DraftEditor;
}

function CategoryField({ editor: { values, change, getStatus } }: FieldProps): ReactElement {
  const t = useTranslation();
  const showOptions = useOptionSheet();
  const options = categorySchema.options.map((category) => ({
    key: category,
    title: t(`common.categories.${category}`),
    leading: <IconTile tone={category} size={32} />,
    isSelected: category === values.category,
    onSelect: () => change({ category }),
  }));
  return (
    <ValueField
      {...getStatus('category')}
      label={t('form.category')}
      value={t(`common.categories.${values.category}`)}
      onPress={() => showOptions(t('form.category'), options)}
    />
  );
}

function RepeatField({ editor: { values, change, getStatus } }: FieldProps): ReactElement {
  const t = useTranslation();
  const showOptions = useOptionSheet();
  const options = repeatSchema.options.map((repeat) => ({
    key: repeat,
    title: t(`common.repeats.${repeat}`),
    isSelected: repeat === values.repeat,
    onSelect: () => change({ repeat }),
  }));
  return (
    <ValueField
      {...getStatus('repeat')}
      label={t('form.repeat')}
      value={t(`common.repeats.${values.repeat}`)}
      onPress={() => showOptions(t('form.repeat'), options)}
    />
  );
}

function RepeatUntilField({ editor: { values, change, getStatus } }: FieldProps): ReactElement {
  const t = useTranslation();
  const label = t('form.repeatUntil');

  if (values.repeatUntil === undefined) {
    const suggestedDate =
      values.repeat === 'daily' ? addDaysToDate(values.date, 6) : addMonthsToDate(values.date, 3);
    return (
      <ValueField
        {...getStatus('repeatUntil')}
        label={label}
        value={t('form.noEndDate')}
        onPress={() => change({ repeatUntil: suggestedDate })}
      />
    );
  }
  return (
    <DateTimeField
      {...getStatus('repeatUntil')}
      mode="date"
      label={label}
      value={values.repeatUntil}
      onChange={(repeatUntil) => change({ repeatUntil })}
      trailing={
        <IconButton
          variant="plain"
          icon="close-circle-outline"
          label={t('form.removeEndDate')}
          onPress={() => change({ repeatUntil: undefined })}
        />
      }
    />
  );
}

/** The compact form, for the review card, leaves out the optional fields that have no value. */
export function ReminderFields({ editor, isCompact }: FieldProps & { isCompact: boolean }): ReactElement {
  const t = useTranslation();
  const { draft, values, change, getStatus, bindText } = editor;
  // A field stays while the user clears it.
  const [initialValues] = useState(values);
  const isShown = (field: 'placeName' | 'note'): boolean =>
    !isCompact || !!(values[field] || initialValues[field]);
  const timeStatus = getStatus('time');

  return (
    <RowGroup>
      <WrappingTextField
        {...bindText('title')}
        label={t('form.title')}
        placeholder={t('form.titleHint')}
        autoFocus={!isCompact && !draft.recordId && values.title === ''}
      />
      <DateTimeField
        {...getStatus('date')}
        mode="date"
        label={t('form.date')}
        value={values.date}
        onChange={(date) => change({ date })}
      />
      {(!isCompact || values.allDay || initialValues.allDay) && (
        <ToggleRow
          isField
          label={t('common.allDay')}
          value={values.allDay}
          onChange={(allDay) => change({ allDay })}
        />
      )}
      {values.allDay ? (
        timeStatus.warning && <ValueField {...timeStatus} label={t('form.time')} value={t('common.allDay')} />
      ) : (
        <DateTimeField
          {...timeStatus}
          mode="time"
          label={t('form.time')}
          value={values.time}
          onChange={(time) => change({ time })}
        />
      )}
      <CategoryField editor={editor} />
      <RepeatField editor={editor} />
      {values.repeat !== 'none' && <RepeatUntilField editor={editor} />}
      {isShown('placeName') && (
        <WrappingTextField
          {...bindText('placeName')}
          label={t('form.placeName')}
          placeholder={t('form.optional')}
        />
      )}
      {isShown('note') && (
        <TextField {...bindText('note')} multiline label={t('form.note')} placeholder={t('form.optional')} />
      )}
    </RowGroup>
  );
}
