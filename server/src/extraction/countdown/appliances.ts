import type { BuiltInTypeId } from '@snapdue/common/fields';
import { parseKeywordList } from '../text/keywordList';
import { countKeywords } from '../text/keywords';

/** The unit of the number before a display's colon: 3600 for h:mm, and 60 for m:ss. */
export type LeadingUnitSec = 3600 | 60;

export interface Appliance {
  label: { en: string; zh: string };
  typeId?: BuiltInTypeId;
  /** Undefined when models of this appliance differ. */
  leadingUnitSec?: LeadingUnitSec;
  /** Set when the idle display is a clock: a longer "m:ss" is taken for the time of day. */
  maxLeadingMinutes?: number;
  /** True when a three-digit number on the display is more likely a temperature than a time. */
  showsTemperature?: boolean;
  /** Imported appliances keep their panel's language, so the commonest European words are included. */
  keywords: readonly string[];
}

const APPLIANCES: Appliance[] = [
  {
    label: { en: 'Dishwasher', zh: '洗碗机' },
    leadingUnitSec: 3600,
    keywords: parseKeywordList(`
      dishwasher, dishes, rinse aid, salt, half load, glass, pots, heated dry, sanitize, extra dry, variospeed, tabs
      洗碗, 亮碟剂, 软水盐, 玻璃洗, 超净洗
    `),
  },
  {
    label: { en: 'Laundry', zh: '洗衣' },
    typeId: 'laundry',
    leadingUnitSec: 3600,
    keywords: parseKeywordList(`
      wash, washer, washing, dryer, drying, tumble, laundry, spin, rinse, rinsing, prewash, cotton, cottons, synthetics
      delicate, delicates, wool, easy care, drain, rpm, soil level, bedding, towels, perm press, cupboard dry, iron dry
      eco 40-60, drum, wrinkle, heavy duty, bulky, soil, whites, hand wash, add garment, rapid, tub clean, damp dry
      sensor dry, timed dry, baumwolle, pflegeleicht, schleudern, waschen, wolle, coton, essorage, lavage, algodon
      algodao, sinteticos, centrifuga, centrifugado, lavado, enxague, cotone, katoen, bomull
      洗衣, 洗涤, 漂洗, 脱水, 烘干, 转速, 棉麻, 羊毛, 快洗, 速洗, 混合洗, 筒自洁, 桶自洁, 水位, 浸泡, 大件
    `),
  },
  {
    label: { en: 'Microwave', zh: '微波炉' },
    leadingUnitSec: 60,
    maxLeadingMinutes: 9,
    keywords: parseKeywordList(`
      microwave, micro, defrost, popcorn, reheat, power level, beverage, potato, add 30, 30 sec, time cook, 700W, 800W
      900W, 1000W, 微波, 解冻, 火力, 高火, 中火, 光波
    `),
  },
  {
    label: { en: 'Rice', zh: '煮饭' },
    typeId: 'rice',
    leadingUnitSec: 3600,
    keywords: parseKeywordList(`
      rice cooker, white rice, brown rice, porridge, congee, sushi, 电饭煲, 电饭锅, 煮饭, 精煮, 快煮, 煮粥, 柴火饭, 杂粮
    `),
  },
  {
    label: { en: 'Cooker', zh: '炖煮' },
    leadingUnitSec: 3600,
    keywords: parseKeywordList(`
      pressure, instant pot, slow cook, saute, stew, broth, yogurt, knead, crust, loaf, 压力, 保压, 炖, 煲汤
    `),
  },
  {
    label: { en: 'Air fryer', zh: '空气炸锅' },
    leadingUnitSec: 60,
    showsTemperature: true,
    keywords: parseKeywordList('air fry, air fryer, crisp, dehydrate, fries, shake, 空气炸, 薯条, 鸡翅'),
  },
  {
    label: { en: 'Oven', zh: '烤箱' },
    showsTemperature: true,
    keywords: parseKeywordList(
      'oven, bake, broil, roast, convection, preheat, grill, self clean, 烤箱, 烘焙, 烧烤, 预热',
    ),
  },
  {
    label: { en: 'Timer', zh: '计时' },
    leadingUnitSec: 60,
    keywords: parseKeywordList('timer, countdown, count down, 计时器, 倒计时, 定时器'),
  },
];

// "1400" on a scale of spin speeds
const SPIN_SPEED = /(?<![\d.,])(?:[468]|1[0246])00(?![\d.,]| ?[A-Za-qs-z])/g;

function countEvidence(text: string, appliance: Appliance): number {
  const spinSpeedCount = appliance.typeId === 'laundry' ? new Set(text.match(SPIN_SPEED)).size : 0;
  return countKeywords(text, appliance.keywords) + (spinSpeedCount >= 2 ? 2 : 0);
}

/** Identifies the appliance with the most words on the panel; the earlier of `APPLIANCES` wins a tie. */
export function identifyAppliance(text: string): { appliance: Appliance; wordCount: number } | undefined {
  return APPLIANCES.map((appliance) => ({ appliance, wordCount: countEvidence(text, appliance) }))
    .filter(({ wordCount }) => wordCount > 0)
    .sort((first, second) => second.wordCount - first.wordCount)[0];
}
