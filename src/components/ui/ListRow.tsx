import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorToken;
  isCompleted?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls sit outside the row's own button, so that a screen reader reaches them. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  isCompleted,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  ...pressableProps
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const bodyStyle = [styles.body, !leadingControl && styles.insetStart, !trailingControl && styles.insetEnd];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant="label"
          color={isCompleted ? 'textMuted' : 'text'}
          numberOfLines={isNarrow ? 4 : 2}
          style={isCompleted && styles.completed}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={isNarrow ? 5 : 3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {leadingControl && <View style={styles.control}>{leadingControl}</View>}
      {pressableProps.onPress ? (
        <Touchable style={bodyStyle} {...pressableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailingControl && <View style={styles.control}>{trailingControl}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: SPACING.md,
  },
  insetStart: { paddingLeft: SPACING.lg },
  insetEnd: { paddingRight: SPACING.lg },
  control: { paddingHorizontal: SPACING.xs },
  texts: { flex: 1, gap: 1 },
  completed: { textDecorationLine: 'line-through' },
});
