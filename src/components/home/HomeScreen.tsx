import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isActive } from '../../domain/countdown/timer';
import { listHabits } from '../../domain/countdown/types';
import { useToday } from '../../hooks/useClock';
import { useCountdownTypes } from '../../hooks/useCountdownTypes';
import { useRecords } from '../../hooks/useRecords';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { PickupsSection } from '../pickup/PickupsSection';
import { PlacesSection } from '../place/PlacesSection';
import { ProximityPrompts } from '../proximity/ProximityPrompts';
import { TodoSection } from '../reminder/TodoSection';
import { UpcomingSection } from '../reminder/UpcomingSection';
import { IconButton } from '../ui/IconButton';
import { TabScreen, useTabContentStyle } from '../ui/TabScreen';
import { EmptyHome } from './EmptyHome';
import { HabitsSection } from './HabitsSection';
import { RunningCountdowns } from './RunningCountdowns';

function useHasContent(): boolean {
  const hasTimers = useRecords('countdowns').some(isActive);
  const hasHabits = listHabits(useCountdownTypes()).length > 0;
  const hasReminders = useRecords('reminders').length > 0;
  const hasPickups = useRecords('pickups').some(({ status }) => status === 'pending');
  const hasPlaces = useRecords('places').length > 0;
  return hasTimers || hasHabits || hasReminders || hasPickups || hasPlaces;
}

export function HomeScreen(): ReactElement {
  const t = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatter();
  const contentStyle = useTabContentStyle();
  const hasContent = useHasContent();

  const actions = (
    <>
      <IconButton icon="search" label={t('home.search')} onPress={() => router.push('/search')} />
      <IconButton
        icon="time-outline"
        label={t('capture.history.title')}
        onPress={() => router.push('/history')}
      />
    </>
  );

  return (
    <TabScreen overline={formatDate(today, 'long')} title={t('common.today')} actions={actions}>
      <ScrollView contentContainerStyle={[contentStyle, styles.sections]}>
        {hasContent ? (
          <>
            <ProximityPrompts />
            <RunningCountdowns />
            <TodoSection />
            <PickupsSection />
            <UpcomingSection />
            <HabitsSection />
            <PlacesSection />
          </>
        ) : (
          <EmptyHome />
        )}
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
});
