import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface DayHeadingProps {
  date: string;
  /** Shows a "Today" button that calls this. */
  onSelectToday?(): void;
}

export function DayHeading({ date, onSelectToday }: DayHeadingProps): ReactElement {
  const t = useTranslation();
  const { openNewForm } = useOpenForm();
  const title = useFormatter().formatDate(date, 'long');
  return (
    <View style={styles.heading}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {onSelectToday && (
        <Button
          variant="link"
          size="small"
          label={t('common.today')}
          onPress={onSelectToday}
          style={styles.today}
        />
      )}
      <IconButton
        variant="plain"
        icon="add-circle-outline"
        label={`${t('schedule.addReminder')}: ${title}`}
        onPress={() => openNewForm({ kind: 'reminder', fields: { date } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.md, paddingLeft: SPACING.xs },
  title: { flex: 1 },
  today: { paddingHorizontal: SPACING.xs },
});
