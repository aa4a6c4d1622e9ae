import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Button
          variant="link"
          size="small"
          label={action.label}
          spokenLabel={`${action.label}: ${title}`}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.xs },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
});
