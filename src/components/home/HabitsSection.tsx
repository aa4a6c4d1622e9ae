import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDefaultDurationSec, listHabits } from '../../domain/countdown/types';
import { useCountdownActions } from '../../hooks/useCountdownActions';
import { useCountdownTypes } from '../../hooks/useCountdownTypes';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { Chip } from '../ui/Chip';
import { Emoji } from '../ui/Emoji';
import { Section } from '../ui/Section';

export function HabitsSection(): ReactElement | null {
  const t = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatter();
  const { startHabit } = useCountdownActions();
  const habits = listHabits(useCountdownTypes());
  if (habits.length === 0) return null;

  return (
    <Section title={t('home.habits')}>
      <View style={styles.chips}>
        {habits.map((type) => {
          const durationSec = getDefaultDurationSec(type);
          return (
            <Chip
              key={type.id}
              leading={<Emoji emoji={type.emoji} size={16} />}
              label={joinDetails(type.name, formatDuration(durationSec))}
              spokenLabel={t('home.startHabit', {
                name: type.name,
                duration: formatSpokenDuration(durationSec),
              })}
              onPress={() => startHabit(type)}
              style={styles.chip}
            />
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { maxWidth: '100%' },
});
