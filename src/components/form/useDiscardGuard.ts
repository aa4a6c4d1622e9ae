import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from '../../hooks/useTranslation';
import { useConfirmSheet } from '../ui/useConfirmSheet';

/** Asks before the screen closes by its button, the back gesture or Android's back button. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const t = useTranslation();
  const navigation = useNavigation();
  const showConfirmSheet = useConfirmSheet();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    showConfirmSheet({
      title: t('form.discard.title'),
      body: t('form.discard.body'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
