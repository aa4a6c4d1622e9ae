import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormScreen } from '../../src/components/form/FormScreen';
import { NotFoundScreen } from '../../src/components/shell/FailureScreens';
import { useStores } from '../../src/hooks/useStores';

export default function FormRoute(): ReactElement {
  const { id, from } = useLocalSearchParams<{ id: string; from?: 'review' }>();
  const draft = useStore(useStores().drafts, ({ records }) => records.find((record) => record.id === id));
  return draft ? <FormScreen draft={draft} isOverReview={from === 'review'} /> : <NotFoundScreen />;
}
