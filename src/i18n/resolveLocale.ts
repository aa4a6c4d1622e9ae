import type { Settings } from '../domain/settings';
import type { Language } from './createTranslator';

interface Locale {
  language: Language;
  /** The BCP 47 tag that dates are formatted with, and that the backend receives. */
  languageTag: string;
}

const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', 'zh-Hans': 'zh-CN' };

/** Keeps the system's regional tag (en-US, zh-SG) when it is in the language that the app shows. */
export function resolveLocale(setting: Settings['language'], systemLanguageTag: string): Locale {
  const systemLanguage: Language = systemLanguageTag.startsWith('zh') ? 'zh-Hans' : 'en';
  const language = setting === 'system' ? systemLanguage : setting;
  const isSystemLanguage = systemLanguageTag.split('-')[0] === language.split('-')[0];
  return { language, languageTag: isSystemLanguage ? systemLanguageTag : DEFAULT_LANGUAGE_TAGS[language] };
}
