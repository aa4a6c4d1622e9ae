import { createContext, use } from 'react';
import type { Translate } from '../i18n/createTranslator';
import type { Formatter } from '../utils/createFormatter';

export interface Localization {
  languageTag: string;
  t: Translate;
  formatter: Formatter;
}

export const LocalizationContext = createContext<Localization | undefined>(undefined);

function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error('useLocalization must be called inside AppProviders');
  return localization;
}

export function useTranslation(): Translate {
  return useLocalization().t;
}

export function useFormatter(): Formatter {
  return useLocalization().formatter;
}

export function useLanguageTag(): string {
  return useLocalization().languageTag;
}
