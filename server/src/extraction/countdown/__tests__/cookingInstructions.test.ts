import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { extractLayout } from '../../__tests__/buildPage';
import { testDoubtfulDurations, testPagesWithoutCountdown } from './countdownCases';

// Title, layout, durationSec, typeId.
// prettier-ignore
const PACKETS = [
  ['a wait on a cup of noodles', 'CUP NOODLES\nPour boiling water to the line.\nClose lid and let stand for 3 minutes.', 180, 'noodles'],
  ['a time in the product name', '# 4-Minute\n# Ramen', 240, 'noodles'],
  ['a numeral in its own box', '# 5    MIN\nUdon noodles', 300, 'noodles'],
  ['a sentence that wraps before its unit', 'Add the rice and simmer for 12\nminutes. Drain and serve.', 720, 'rice'],
  ['the cooking and not the standing time', 'Pierce film. Microwave for 4 mins.\nStand for 1 min before serving.', 240, undefined],
  ['the baking and not the preheating time', 'Preheat oven for 10 minutes.\nBake at 200°C for 25 minutes.\nCool for 5 minutes.', 1500, undefined],
  ['the cooking and not the preparation time', 'Prep time    10 min\nCook time    35 min', 2100, undefined],
  ['a steeping time', 'Green Tea\nSteep 2 minutes at 80°C', 120, 'tea'],
  ['an Italian pasta packet', 'SPAGHETTI n.5\nCOTTURA 9 MINUTI', 540, undefined],
  ['a time beside an icon', '# Penne Rigate\n500 g\n\n11 min', 660, undefined],
  ['a fraction', 'Microwave on high for 2½ minutes', 150, undefined],
  ['minutes and seconds', 'Directions\nMicrowave on HIGH 3:30 minutes', 210, undefined],
  ['seconds', 'Basmati\nHeat for 90 seconds', 90, 'rice'],
  ['hours and minutes', 'Roast for 1 hour 20 minutes', 4800, undefined],
  ['a number in words', 'Boil for seven minutes', 420, undefined],
  ['text that lost its spaces', 'Cookfor6minutesanddrain', 360, undefined],
  ['the cooking and not the storage time', 'Once opened consume within 2 hours.\nSteam for 8 minutes.', 480, undefined],
  ['Chinese noodles', '食用方法\n放入面饼，加入沸水，盖上盖子等待3分钟即可', 180, 'noodles'],
  ['Chinese numerals', '速冻水饺\n水开后下锅煮八分钟', 480, undefined],
  ['a Chinese half minute', '微波炉高火加热2分半', 150, undefined],
  ['Chinese minutes and seconds', '拉面 煮4分30秒', 270, 'noodles'],
  ['a Chinese half hour', '小火炖半小时', 1800, undefined],
];

// prettier-ignore
const DOUBTFUL_PACKETS = [
  ['a range', 'Boil for 10-12 minutes', 600],
  ['a Chinese range', '沸水冲泡3~5分钟', 180],
  ['two wattages', 'MICROWAVE\n800W    3 mins\n900W    2½ mins', 180],
  ['two methods', 'Cooking instructions\n\nOven         25 mins\n\nMicrowave    6 mins', 1500],
];

// prettier-ignore
const OTHER_PAGES = [
  ['a dose', 'Directions: take one tablet 30 minutes before meals'],
  ['a parking limit', 'Waiting limited to 20 minutes'],
  ['a boarding pass', 'Gate closes 15 minutes before departure'],
  ['a storage instruction', 'Ingredients: rice. Once cooked, eat within 2 days'],
  ['a login code', '验证码482913，5分钟内有效'],
];

describe('cooking instructions', () => {
  for (const [title, layout, durationSec, typeId] of PACKETS) {
    it(`reads ${title}`, () => {
      const { fields, uncertainFields } = extractLayout(layout);

      assert.deepEqual(
        [fields.durationSec, fields.typeId, uncertainFields],
        [durationSec, typeId, undefined],
      );
    });
  }

  testDoubtfulDurations(DOUBTFUL_PACKETS);
  testPagesWithoutCountdown(OTHER_PAGES);

  it('does not mark a packet as already running', () => {
    assert.deepEqual(extractLayout('Boil for 7 minutes').fields, { durationSec: 420, label: 'Cooking' });
  });
});
