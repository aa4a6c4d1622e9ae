import type { ReactElement } from 'react';
import type { DraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { LocationField } from '../location/LocationField';
import { RowGroup } from '../ui/Card';
import { TextField, WrappingTextField } from '../ui/FieldRow';

export function PlaceFields({ editor }: { editor: DraftEditor }): ReactElement {
  const t = useTranslation();
  const { bindText } = editor;
  return (
    <RowGroup>
      <WrappingTextField
        {...bindText('title')}
        label={t('form.name')}
        placeholder={t('form.placeNameHint')}
        autoCapitalize="words"
      />
      <TextField {...bindText('hours')} multiline label={t('form.hours')} placeholder={t('form.hoursHint')} />
      <TextField
        {...bindText('features')}
        multiline
        label={t('form.features')}
        placeholder={t('form.featuresHint')}
      />
      <LocationField editor={editor} />
    </RowGroup>
  );
}
