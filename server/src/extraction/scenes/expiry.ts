import type { TextPage } from '../../ocr/TextLine';
import { buildReminder } from '../buildReminder';
import { classifyPackage } from '../expiry/classifyPackage';
import { findExpiry, type Expiry, type ExpiryKind } from '../expiry/findExpiry';
import { findProductName } from '../food/findProductName';
import { findDrugName } from '../medicine/findDrugName';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage } from '../text/formatText';
import { getPageText } from '../text/layout';

const ENGLISH_PREFIXES: Record<ExpiryKind, string> = {
  useBy: 'Use by',
  bestBefore: 'Best before',
  expires: 'Expires',
  sellBy: 'Sell by',
};
const DEFAULT_NAMES = {
  en: { food: 'Food', medicine: 'Medicine' },
  zh: { food: '食品', medicine: '药品' },
};
/** Without vocabulary, a bare date is an expiry stamp only when little else is legible, as on a lid. */
const MAX_BARE_STAMP_LINE_COUNT = 15;

/** Food is rarely marked "EXP" with only a month and year, and medicine nearly always is. */
function guessCategory({ kind, hasDay }: Expiry): 'food' | 'medicine' {
  return kind === 'expires' && !hasDay ? 'medicine' : 'food';
}

function getScore({ source }: Expiry, hasVocabulary: boolean): number {
  if (source === 'stamp') return hasVocabulary ? 0.4 : 0.2;
  if (source === 'distantLabel') return hasVocabulary ? 0.86 : 0.5;
  return hasVocabulary ? 0.9 : 0.6;
}

/** The date by which food or a medicine must be used. */
export default function extractExpiry(page: TextPage, context: CaptureContext): SceneMatch | undefined {
  const packageClass = classifyPackage(getPageText(page));
  if (packageClass === 'nonPerishable') return undefined;
  const expiry = findExpiry(page, context, packageClass);
  if (!expiry) return undefined;
  const hasVocabulary = packageClass !== 'unknown';
  if (expiry.source === 'stamp' && !hasVocabulary && page.lines.length > MAX_BARE_STAMP_LINE_COUNT)
    return undefined;

  const category = hasVocabulary ? packageClass : guessCategory(expiry);
  const language = getLanguage(context.locale);
  const product = category === 'food' ? findProductName(page) : findDrugName(page);
  const name = product?.name ?? DEFAULT_NAMES[language][category];
  const title = language === 'zh' ? `${name}到期` : `${ENGLISH_PREFIXES[expiry.kind]}: ${name}`;
  const item = buildReminder(
    { title, date: expiry.date, category },
    {
      title: product?.isUncertain,
      date: expiry.isUncertain,
      category: !hasVocabulary && expiry.kind === 'expires',
    },
  );
  return { items: [item], score: getScore(expiry, hasVocabulary) };
}
