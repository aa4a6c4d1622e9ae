import { parseKeywordList } from '../text/keywordList';

export const REMAINING_LABELS = parseKeywordList(`
  remaining, remain, time left, min left, mins left, minutes left, left, to go, ends in, done in, finishes in
  est time, restzeit, restdauer, restant, restante, 剩余, 还剩, 还需, 剩下
`);

export const END_TIME_LABELS = parseKeywordList(`
  ends at, end at, end time, finishes at, finish at, finish time, ready at, done at, 结束时间, 完成时间, 预计完成
`);

/** Keys that most control panels have. */
export const CONTROL_WORDS = parseKeywordList(`
  start, pause, stop, cancel, reset, resume, power, on/off, delay, keep warm, child lock, temp, program, options
  启动, 暂停, 开始, 取消, 电源, 预约, 保温, 童锁, 程序
`);

/** Words of clocks, meters, scales, players and tills, whose digits are not a remaining time. */
export const OTHER_DISPLAY_WORDS = parseKeywordList(`
  alarm, snooze, humidity, kwh, meter, odometer, stopwatch, lap, elapsed, mmhg, pace, calories, battery, lyrics
  total, subtotal, balance, platform, gate, departs, 闹钟, 湿度, 电表, 水表, 秒表, 合计, 余额, 电量
`);

/** Words that only a packet or a recipe prints. */
export const PACKET_WORDS = parseKeywordList(`
  instructions, directions, preparation, how to cook, how to make, how to brew, to prepare, ingredients, method
  stir, pierce, serve, serving, boiling water, piping hot, net wt, cooking time, brewing
  食用方法, 烹饪方法, 烹调方法, 冲泡方法, 食用说明, 做法, 配料, 净含量, 沸水, 开水
`);

export const COOKING_VERBS = parseKeywordList(`
  cook, cooks, cooking, boil, boils, simmer, bake, baking, microwave, heat, reheat, steep, steeping, brew, brewing
  infuse, infusion, fry, steam, roast, grill, oven, hob, toast, poach, ready in, al dente, cottura, cuisson, kochzeit
  cook for, boil for, bake for, heat for, brew for, preheated oven
  煮, 蒸, 烤, 泡, 焖, 闷, 炖, 煎, 炸, 炒, 加热, 微波, 高火, 烹饪, 烹调
`);

/** A wait is the cooking time only when nothing else is, as on a cup of noodles. */
export const WAITING_VERBS = parseKeywordList(
  'stand, wait, leave, let sit, rest, cover, lid, 等待, 静置, 盖, 等候',
);

export const OTHER_STEP_VERBS = parseKeywordList(`
  prep, preheat, preheat oven, preheat the oven, cool, chill, refrigerate, freeze, thaw, defrost, soak, marinate, knead, whisk, beat, within
  consume, halfway, turn after, stir after, stirring after, every, exercise, walk
  预热, 冷却, 冷藏, 解冻, 腌, 放凉, 每隔
`);

export const NOODLE_WORDS = parseKeywordList(`
  noodle, noodles, ramen, ramyun, udon, 方便面, 泡面, 面饼, 拉面, 杯面, 拌面, 牛肉面, 粉丝, 米线, 螺蛳粉, 酸辣粉, 麵
`);
export const TEA_WORDS = parseKeywordList('tea, teabag, steep, infuse, infusion, 茶');
export const RICE_WORDS = parseKeywordList('rice, basmati, 米饭, 大米');
export const PASTA_WORDS = parseKeywordList(`
  pasta, spaghetti, penne, fusilli, macaroni, linguine, rigatoni, tagliatelle, al dente, 意面, 意大利面, 挂面
`);
