import type { ReactElement } from 'react';
import { useSetting } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';

export function EndedTimersNotice({ count }: { count: number }): ReactElement | null {
  const t = useTranslation();
  const limit = useSetting('maxRunningTimers');
  if (count === 0) return null;
  return <Notice variant="warning" icon="timer" message={t('backup.endedTimers', { count, limit })} />;
}
