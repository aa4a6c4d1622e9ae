import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { extractLayout } from '../../__tests__/buildPage';
import { testDoubtfulDurations, testPagesWithoutCountdown } from './countdownCases';

// Title, layout, durationSec, label.
// prettier-ignore
const DISPLAYS = [
  ['a washer as h:mm', '# 1:25\nCotton   Spin   Rinse', 5100, 'Laundry'],
  ['a washer by its spin speeds', '# 2:10\n1400\n800\n400', 7800, 'Laundry'],
  ['a time between a temperature and a speed', 'Cottons\n40°C 0:58 1200\nStart/Pause', 3480, 'Laundry'],
  ['a washer with a German panel', '# 2:39\nBaumwolle   Pflegeleicht', 9540, 'Laundry'],
  ['minutes on a dryer', 'Tumble dry\n\n# 47\nEst. Time Remaining', 2820, 'Laundry'],
  ['minutes beside their unit', 'Wash   Rinse   Spin\n# 38      min', 2280, 'Laundry'],
  ['the display and not a programme name', 'Quick 15 min\nWool\n# 0:42\nSpin', 2520, 'Laundry'],
  ['the remaining time and not the clock', 'Washer   14:20\n\n\nTime left 1:05', 3900, 'Laundry'],
  ['a duration in an app', 'Dryer\nRunning\n1 hr 12 min remaining', 4320, 'Laundry'],
  ['seven-segment digits read as letters', '# I:2S\nSpin   Rinse', 5100, 'Laundry'],
  ['a time with a gap before its 1', '# 2:2 1\nSpin   Rinse', 8460, 'Laundry'],
  ['minutes with a gap before their 1', 'Dryer\n# 6 1\nMinutes remaining', 3660, 'Laundry'],
  ['hours beside their unit', 'Slow cooker\n# 12\nHours remaining', 43200, 'Cooker'],
  ['a dishwasher as h:mm', '# 3:15\nEco 50°   Half load   Rinse aid', 11700, 'Dishwasher'],
  ['a microwave as m:ss', '# 2:30\nPopcorn   Defrost   Reheat\nStart   Add 30 Sec', 150, 'Microwave'],
  ['a microwave in its last minute', '# :45\nPower Level   Defrost', 45, 'Microwave'],
  ['the time and not the temperature of an air fryer', '# 200°C    12:30\nAir Fry   Dehydrate', 750, 'Air fryer'],
  ['an oven that prints its units', 'Bake   180°C\n# 1:10\nHR   MIN', 4200, 'Oven'],
  ['a pressure cooker as h:mm', '# 00:25\nPressure Cook   Saute   Keep Warm', 1500, 'Cooker'],
  ['a kitchen timer as m:ss', '# 15:00\nMIN   SEC   START/STOP', 900, undefined],
  ['a phone timer with hours', 'Timer\n# 1:29:58\nCancel   Pause', 5398, 'Timer'],
  ['a Chinese washer', '剩余时间\n# 0:48\n洗涤  漂洗  脱水', 2880, 'Laundry'],
  ['Chinese minutes', '电饭煲 精煮\n剩余35分钟', 2100, 'Rice'],
  ['Chinese hours and minutes', '洗碗机\n预计还需1小时20分钟', 4800, 'Dishwasher'],
  ['a Chinese microwave', '# 03:20\n微波  解冻  火力', 200, 'Microwave'],
];

// prettier-ignore
const DOUBTFUL_DISPLAYS = [
  ['a time with its unit and no appliance', '# 08:40 min', 520],
  ['a time with no words', '# 1:25', 5100],
  ['a padded time with no words', '# 04:30', 270],
  ['a label that gives no units', 'Time remaining\n# 0:45', 2700],
  ['an oven that prints no units', '# 0:35\nBake   Broil', 2100],
  ['a lost colon', '# 125\nCotton   Spin   Rinse', 5100],
  ['digits split at a lost colon', '# 1  25\nCotton   Spin   Rinse', 5100],
  ['a digit that was boxed alone and read as a letter', 'Dryer\n# H  2\nMinutes remaining', 2520],
  ['a lone digit', 'Dryer\n# 8\nMinutes remaining', 480],
  ['an end time', 'Cottons   Spin\nEnds at 11:40', 6000],
];

// prettier-ignore
const OTHER_PAGES = [
  ['a microwave that shows the time of capture', '# 9:58\nPopcorn   Defrost'],
  ['a microwave with an unset clock', '# 12:00\nPopcorn   Defrost'],
  ['an oven clock', '# 18:42\nBake   Broil'],
  ['an oven temperature', '# 350\nBake   Broil   Start'],
  ['a spin speed', '# 1200\nCotton   Spin   Rinse'],
  ['an idle washer', 'Cotton   Quick 15 min\n30   40   60\nSpin   Start/Pause'],
  ['an idle microwave', 'Time Cook   Add 30 Sec\nStart   Cancel'],
  ['a finished programme', '# 0:00\nCotton   Spin'],
  ['an alarm clock', '# 6:30\nAlarm   Snooze'],
  ['a clock with a meridiem', '# 3:15    PM'],
  ['a lock screen', '# 5:45\nMonday, 14 September'],
  ['a meter', '# 0412\nkWh'],
  ['a direction sign', 'Keep left\n# 30'],
];

describe('appliance displays', () => {
  for (const [title, layout, durationSec, label] of DISPLAYS) {
    it(`reads ${title}`, () => {
      const { fields, uncertainFields } = extractLayout(layout);

      assert.deepEqual([fields.durationSec, fields.label, uncertainFields], [durationSec, label, undefined]);
    });
  }

  testDoubtfulDurations(DOUBTFUL_DISPLAYS);
  testPagesWithoutCountdown(OTHER_PAGES);

  it("marks a display as running, with its type and a label in the locale's language", () => {
    const { fields } = extractLayout('# 1:25\nCotton   Spin', 'zh-CN');

    assert.deepEqual(fields, { durationSec: 5100, label: '洗衣', typeId: 'laundry', isAlreadyRunning: true });
  });
});
