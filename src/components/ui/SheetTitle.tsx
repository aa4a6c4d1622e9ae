import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { Text } from './Text';

interface SheetTitleProps {
  title: string;
  body?: string;
}

export function SheetTitle({ title, body }: SheetTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {body && <Text color="textMuted">{body}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
