import { en } from '../locales/en';
import { zhHans } from '../locales/zh-Hans';
import { resolveLocale } from '../resolveLocale';

function flattenMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, `${path}.${key}`));
}

function getPlaceholders(catalogue) {
  // A singular form may spell its count out in one language and not in the other.
  const messages = flattenMessages(catalogue).filter(([path]) => !path.endsWith('.one'));
  return Object.fromEntries(messages.map(([path, message]) => [path, message.match(/%\{\w+\}/g)?.sort()]));
}

it('has the same keys in English and Chinese', () => {
  const listKeys = (catalogue) =>
    flattenMessages(catalogue)
      .map(([path]) => path)
      .sort();

  expect(listKeys(zhHans)).toEqual(listKeys(en));
});

it('has the same placeholders in English and Chinese', () => {
  expect(getPlaceholders(zhHans)).toEqual(getPlaceholders(en));
});

it.each([
  ['system', 'en-US', { language: 'en', languageTag: 'en-US' }],
  ['system', 'zh-Hans-CN', { language: 'zh-Hans', languageTag: 'zh-Hans-CN' }],
  ['system', 'de-DE', { language: 'en', languageTag: 'en-GB' }],
  ['zh-Hans', 'en-US', { language: 'zh-Hans', languageTag: 'zh-CN' }],
  ['en', 'zh-CN', { language: 'en', languageTag: 'en-GB' }],
])('resolves the setting %s on a %s device', (setting, systemLanguageTag, expected) => {
  expect(resolveLocale(setting, systemLanguageTag)).toEqual(expected);
});
