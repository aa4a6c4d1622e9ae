import type { ReactElement } from 'react';
import { openReminderList } from '../../hooks/useOccurrenceActions';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';

/** Ends a section of Home that has more occurrences than it shows, and leads to the full list. */
export function OverflowRow({ hiddenCount }: { hiddenCount: number }): ReactElement {
  const t = useTranslation();
  const label = t('reminder.more', { count: hiddenCount });
  return <Button variant="link" size="small" label={label} onPress={openReminderList} />;
}
