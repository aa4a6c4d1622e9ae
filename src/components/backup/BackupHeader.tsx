import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface BackupHeaderProps extends ComponentProps<typeof IconTile> {
  title: string;
  body: string;
}

export function BackupHeader({ title, body, ...tile }: BackupHeaderProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile {...tile} size={48} />
      <View style={styles.texts}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {body}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
