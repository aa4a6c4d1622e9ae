import type { ReactElement } from 'react';
import { useAccessRefreshOnFocus, useLocationStatus } from '../../hooks/useLocationStatus';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function LocationStatusRow(): ReactElement {
  const t = useTranslation();
  const { status, accessAction, runAccessAction } = useLocationStatus();
  useAccessRefreshOnFocus();
  return (
    <ListRow
      title={t('location.label')}
      subtitle={t(`location.statuses.${status}`)}
      leading={<Icon name="location-outline" size={22} />}
      trailing={
        <Text variant="label" color="accent">
          {t(`location.actions.${accessAction}`)}
        </Text>
      }
      onPress={runAccessAction}
    />
  );
}
