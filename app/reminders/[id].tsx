import { localDateSchema } from '@snapdue/common/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReminderDetailScreen } from '../../src/components/reminder/ReminderDetailScreen';
import { NotFoundScreen } from '../../src/components/shell/FailureScreens';
import { useRouteRecord } from '../../src/hooks/useRouteRecord';

export default function ReminderRoute(): ReactElement {
  const reminder = useRouteRecord('reminders');
  const date = localDateSchema.safeParse(useLocalSearchParams().date).data;
  return reminder ? <ReminderDetailScreen reminder={reminder} date={date} /> : <NotFoundScreen />;
}
