import type { ReactElement } from 'react';
import { useOverlay, useSetting, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { updateSettings } from '../../store/settings';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { SheetTitle } from '../ui/SheetTitle';
import { ToggleRow } from '../ui/ToggleRow';

function FilterToggle({
  setting,
}: {
  setting: 'hideCompletedCountdowns' | 'hideCompletedReminders';
}): ReactElement {
  const t = useTranslation();
  const stores = useStores();
  return (
    <ToggleRow
      label={t(`schedule.${setting}`)}
      value={useSetting(setting)}
      onChange={(value) => updateSettings(stores, { [setting]: value })}
    />
  );
}

export function FilterSheet(): ReactElement {
  const t = useTranslation();
  const { closeSheet } = useOverlay();
  return (
    <>
      <SheetTitle title={t('schedule.filters')} />
      <RowGroup>
        <FilterToggle setting="hideCompletedReminders" />
        <FilterToggle setting="hideCompletedCountdowns" />
      </RowGroup>
      <Button label={t('common.done')} onPress={closeSheet} />
    </>
  );
}
