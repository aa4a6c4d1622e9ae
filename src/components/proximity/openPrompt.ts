import { router } from 'expo-router';
import type { Prompt } from '../../domain/proximity/listPrompts';
import { openRecord } from '../../hooks/navigation';

/** Opens the prompt's record, or the list when several pickups share it. */
export function openPrompt({ collection, records }: Prompt): void {
  if (records.length > 1) router.navigate('/pickups');
  else openRecord({ collection, id: records[0].id });
}
