import type { ReactElement } from 'react';
import type { DraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { LocationField } from '../location/LocationField';
import { RowGroup } from '../ui/Card';
import { TextField, WrappingTextField } from '../ui/FieldRow';

export function PickupFields({ editor }: { editor: DraftEditor }): ReactElement {
  const t = useTranslation();
  const { bindText, values } = editor;
  return (
    <RowGroup>
      <TextField
        {...bindText('code')}
        variant={values.code ? 'heading' : 'label'}
        label={t('form.code')}
        placeholder={t('form.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <WrappingTextField
        {...bindText('title')}
        label={t('form.pointName')}
        placeholder={t('form.pointNameHint')}
        autoCapitalize="words"
      />
      <TextField
        {...bindText('carrier')}
        label={t('form.carrier')}
        placeholder={t('form.optional')}
        autoCapitalize="words"
      />
      <LocationField editor={editor} />
    </RowGroup>
  );
}
