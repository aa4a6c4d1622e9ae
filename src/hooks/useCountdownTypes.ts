import { useMemo } from 'react';
import { GENERAL_EMOJI, isBuiltInTypeId, listCountdownTypes } from '../domain/countdown/types';
import type { CountdownType } from '../domain/records';
import { useRecords } from './useRecords';
import { useTranslation } from './useTranslation';

/** Every countdown type, with the built-in ones named in the app's language. */
export function useCountdownTypes(): CountdownType[] {
  const t = useTranslation();
  const storedTypes = useRecords('countdownTypes');
  return useMemo(
    () =>
      listCountdownTypes(storedTypes).map((type) =>
        isBuiltInTypeId(type.id) ? { ...type, name: t(`countdown.types.${type.id}`) } : type,
      ),
    [storedTypes, t],
  );
}

/** Falls back to the general timer's name and emoji when the type is `general` or was deleted. */
export function useTypeIdentity(typeId: string): Pick<CountdownType, 'name' | 'emoji'> {
  const t = useTranslation();
  const type = useCountdownTypes().find(({ id }) => id === typeId);
  return type ?? { name: t('countdown.types.general'), emoji: GENERAL_EMOJI };
}
