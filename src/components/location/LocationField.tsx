import type { ReactElement } from 'react';
import type { DraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { ValueField } from '../ui/FieldRow';
import { useOptionSheet } from '../ui/useOptionSheet';

export function LocationField({ editor: { values, change } }: { editor: DraftEditor }): ReactElement {
  const t = useTranslation();
  const showOptions = useOptionSheet();
  const options = (['current', 'none'] as const).map((type) => ({
    key: type,
    title: t(`location.choices.${type}`),
    isSelected: values.location.type === type,
    onSelect: () => change({ location: { type } }),
  }));
  return (
    <ValueField
      label={t('location.label')}
      value={t(`location.choices.${values.location.type}`)}
      onPress={() => showOptions(t('location.label'), options)}
    />
  );
}
