import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/spacing';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateViewProps {
  title: string;
  body: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons that lead out of this state. */
  children?: ReactNode;
}

/** An empty, error or permission state, centred in the space that it is given. */
export function StateView({ title, body, tone = 'general', icon, children }: StateViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile tone={tone} icon={icon} size={72} />
      <Text variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.body}>
        {body}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xxl },
  title: { marginTop: SPACING.xl },
  body: { marginTop: SPACING.sm, maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.xxl },
});
