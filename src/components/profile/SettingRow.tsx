import type { ReactElement } from 'react';
import type { IconName } from '../../theme/icons';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

interface SettingRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress?(): void;
}

export function SettingRow({ icon, title, value, onPress }: SettingRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={title}
      subtitle={isNarrow ? value : undefined}
      leading={<Icon name={icon} size={22} />}
      trailing={
        <>
          {value && !isNarrow && (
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
