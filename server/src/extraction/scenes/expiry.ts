import type { TextPage } from '../../ocr/TextLine';
import { buildReminder } from '../buildReminder';
import { classifyPackage } from '../expiry/classifyPackage';
import { findExpiry, type Expiry, type ExpiryKind } from '../expiry/findExpiry';
import { isNotice } from '../expiry/isNotice';
import { BATCH_CAPTIONS } from '../expiry/keywords';
import { findProductName } from '../food/findProductName';
import { findDrugName } from '../medicine/findDrugName';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage } from '../text/formatText';
import { hasKeyword } from '../text/keywords';
import { getPageText } from '../text/layout';

const ENGLISH_PREFIXES: Record<ExpiryKind, string> = {
  useBy: 'Use by',
  bestBefore: 'Best before',
  expires: 'Expires',
  sellBy: 'Sell by',
};
const DEFAULT_NAMES = {
  en: { food: 'Food', medicine: 'Medicine', unknown: 'Item' },
  zh: { food: '食品', medicine: '药品', unknown: '物品' },
};

/** Food is rarely marked "EXP" with a batch caption or without a day, and medicine nearly always is. */
function guessCategory({ kind, hasDay }: Expiry, pageText: string): 'food' | 'medicine' {
  return kind === 'expires' && (!hasDay || hasKeyword(pageText, BATCH_CAPTIONS)) ? 'medicine' : 'food';
}

function getScore({ source }: Expiry, hasVocabulary: boolean): number {
  if (source === 'stamp') return hasVocabulary ? 0.4 : 0.2;
  if (source === 'distantLabel') return hasVocabulary ? 0.86 : 0.5;
  return hasVocabulary ? 0.9 : 0.6;
}

/** The date by which food or a medicine must be used. */
export default function extractExpiry(page: TextPage, context: CaptureContext): SceneMatch | undefined {
  const pageText = getPageText(page);
  const packageClass = classifyPackage(pageText);
  if (packageClass === 'nonPerishable') return undefined;
  const expiry = findExpiry(page, context, packageClass);
  if (!expiry) return undefined;
  const hasVocabulary = packageClass !== 'unknown';
  if (expiry.source === 'stamp' && !hasVocabulary && isNotice(page)) return undefined;

  const category = hasVocabulary ? packageClass : guessCategory(expiry, pageText);
  const language = getLanguage(context.locale);
  const product = category === 'food' ? findProductName(page) : findDrugName(page);
  const isCategoryUncertain = !hasVocabulary && expiry.kind === 'expires';
  const name = product?.name ?? DEFAULT_NAMES[language][isCategoryUncertain ? 'unknown' : category];
  const title = language === 'zh' ? `${name}到期` : `${ENGLISH_PREFIXES[expiry.kind]}: ${name}`;
  const item = buildReminder(
    { title, date: expiry.date, category },
    {
      title: product?.isUncertain,
      date: expiry.isUncertain,
      category: isCategoryUncertain,
    },
  );
  return { items: [item], score: getScore(expiry, hasVocabulary) };
}
