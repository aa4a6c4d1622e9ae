import type { ReactElement } from 'react';
import type { IconName } from '../../theme/icons';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface SettingRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress?(): void;
}

export function SettingRow({ icon, title, value, onPress }: SettingRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      leading={<Icon name={icon} size={22} />}
      trailing={
        <>
          {value && (
            <Text variant="caption" color="textMuted">
              {value}
            </Text>
          )}
          {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </>
      }
      onPress={onPress}
    />
  );
}
