import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOverlay } from '../../hooks/useStores';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SheetTitle } from './SheetTitle';

export interface SheetOption {
  key: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

/** Returns a function that shows a single-choice list in a sheet. */
export function useOptionSheet(): (title: string, options: SheetOption[]) => void {
  const { showSheet, closeSheet } = useOverlay();
  return (title, options) =>
    showSheet({
      label: title,
      content: (
        <>
          <SheetTitle title={title} />
          <View role="radiogroup" aria-label={title}>
            <RowGroup>
              {options.map(({ key, isSelected, onSelect, ...row }) => (
                <ListRow
                  key={key}
                  {...row}
                  role="radio"
                  aria-checked={isSelected}
                  trailing={isSelected && <Icon name="checkmark" color="accent" />}
                  onPress={() => {
                    onSelect();
                    closeSheet();
                  }}
                />
              ))}
            </RowGroup>
          </View>
        </>
      ),
    });
}
