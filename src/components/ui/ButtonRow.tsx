import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { useIsNarrowLayout } from './useIsNarrowLayout';

/** Lays its children out side by side at equal widths. In a narrow layout they keep their own widths and wrap. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const cellStyle = isNarrow ? styles.wrappingCell : styles.cell;
  return (
    <View style={[styles.row, isNarrow && styles.wrappingRow]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingCell: { flexGrow: 1, maxWidth: '100%' },
});
