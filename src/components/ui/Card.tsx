import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.top, styles.bottom, styles.padded, style]} {...props} />;
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card whose children are rows, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive cells look like a RowGroup. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  padded: { padding: SPACING.lg },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
