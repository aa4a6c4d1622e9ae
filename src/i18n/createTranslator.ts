import { I18n } from 'i18n-js';
import { en } from './locales/en';
import { zhHans } from './locales/zh-Hans';

type Catalogue = typeof en;

type MessagePaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessagePaths<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = MessagePaths<Catalogue>;
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const CATALOGUES = { en, 'zh-Hans': zhHans } satisfies Record<string, Catalogue>;
export type Language = keyof typeof CATALOGUES;

const i18n = new I18n(CATALOGUES);

export function createTranslator(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
