import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { BackupOperation } from '../../store/backupStore';
import { SPACING } from '../../theme/spacing';
import { ProgressRing } from '../ui/ProgressRing';
import { ScrollScreen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface BackupProgressProps {
  operation: BackupOperation;
  fraction: number;
}

export function BackupProgress({ operation, fraction }: BackupProgressProps): ReactElement {
  const t = useTranslation();
  const services = useServices();
  const title = t(`backup.working.${operation}`);
  const percent = Math.floor(fraction * 100);
  useAnnouncement(title);
  // The system suspends the app when the screen locks.
  useEffect(() => services.keepScreenAwake(), [services]);

  return (
    <ScrollScreen title={t('backup.title')}>
      <View style={styles.content}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.ring}
        >
          <ProgressRing size={144} strokeWidth={10} fraction={fraction}>
            <Text variant="figure">{percent}%</Text>
          </ProgressRing>
        </View>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {t('backup.working.body')}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  ring: { marginBottom: SPACING.lg },
});
