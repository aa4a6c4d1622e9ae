import { MASK, matchAny } from '../patterns';

// These patterns run on text in which each timing phrase is one mask character.

export const QUESTION_WORD = matchAny(
  "(?:what|when|where|who|why|how)(?:'?s|'re|'ll)?, which, whose, whether",
);

/** Opens a yes-or-no question. "Do" and "have" need a pronoun, because "do the dishes" is a task. */
export const QUESTION_OPENER = matchAny(`
  is(?:n't)?, are(?:n't)?, was, were, am, does(?:n't)?, did(?:n't)?, has, should, shall, any(?:thing)?,
  (?:do|don't|have|haven't|can|could|would|may|must) (?:i|you|we|they|it|there),
  will (?:i|it|there|the|my|we|they|he|she)
`);

/** Asks for information from anywhere in a clause. */
export const QUERY_PHRASE = matchAny(`
  (?:tell|show|read) me(?! (?:${MASK} )*(?:to|when)\\b), ^(?:know|hear|see my),
  (?:want|need|like) to (?:know|hear),
  give me (?:my|the|an?) (?:${MASK} )?(?:schedule|agenda|calendar|list|rundown|summary|details),
  list of (?:\\w+ )?(?:alarms|events), ^(?:my|the) (?:${MASK} )?(?:alarm|timer|reminder) (?:is|was),
  wonder(?:ing)?, (?:check|see|confirm|verify|know) (?:if|whether|that), (?:do|did|have|will|am) i,
  (?:is|are) there, how (?:long|much|many), what(?:'s| is| are| time), status(?! (?:report|meeting|call)),
  remaining, left (?:on|in),
  time left, ${MASK} left,
  (?:any|all|my|the|upcoming|pending) (?:\\w+ )?(?:alarms|timers|events|meetings|appointments|plans),
  (?<!\\b(?:to|in|on) (?:my |the )?)reminders, ^(?:alarms|timers|events|meetings|appointments),
  ^(?:my |the |${MASK} )?(?:calendar|agenda|schedule)(?: ${MASK})?\\W*$, make sure .*(?:is|are) (?:set|on)
`);

/** Withdraws the request, wherever it stands. */
export const WITHDRAWAL = matchAny(`
  never ?mind, (?:cancel|scratch|forget|delete|ignore) (?:that|it)\\W*$, forget about it,
  (?:don't(?: (?:need|have) to)?|no need to|stop|never) (?:remind(?:ing)?|wake|waking|notify|alert) me,
  ^don't(?! (?:let me |you )?forget), ^forget,
  ^(?:i |we )?(?:don't|no longer|won't) (?:need|want|have)(?! to (?:forget|miss|be late)),
  ^no (?:more )?(?:alarm|reminder|timer)s?
`);

/** Always acts on an existing item. */
export const CANCEL_WORD = matchAny(`
  cancel(?:l?ed|ling)?(?! .*(?:subscription|trial|membership)), deleted?, removed?, erased?,
  reschedul(?:e|ed), postponed?, snooze, dismiss, disable, deactivate, unschedule, unset, undo,
  (?:un)?pause, ^resume(?! due), call(?:ed)? off, ^get rid of, ^scrap,
  ^(?:clear|wipe|free up|empty) (?:out |all )?(?:of |my )?${MASK},
  (?:off|from|out of) (?:of )?(?:my|the) (?:\\w+ )?(?:calendar|schedule|agenda|diary|reminders?|list),
  ^(?:move|push|change|shift|switch|bump|delay)\\b.*\\b(?:to|back|forward|up) ${MASK}
`);

/** Acts on an existing item only when its object is one: "change the alarm", but not "change the sheets". */
export const MANAGE_VERB = matchAny(`
  stop, end, kill, clear, wipe, drop, scrap, skip, silence, mute, reset, restart, continue, change, move,
  push, shift, edit, modify, adjust, rename, extend, increase, decrease, reduce, shorten, subtract, delay,
  switch, (?:turn|switch|shut|take)(?= .*\\boff\\b), check, confirm, read, list, view, see, review, find,
  look (?:at|up), pull up, bring up, update(?! (?:my|the) calendar), open(?! (?:up )?an?\\b)
`);

export const MANAGE_SUFFIX = matchAny(
  '(?:alarm|timer)s? (?:off|stop), (?:alarm|timer|reminder)\\b.* instead',
);

export const MANAGED_NOUN = matchAny(`
  timers?, countdown, alarms?, reminders?, calendar, schedule, agenda, events?, appointments?, meetings?,
  everything, plans
`);

/** Changes the length of a running timer: "add 5 minutes to the timer". */
export const TIMER_ADJUSTMENT = matchAny(
  `^(?:add|take) ${MASK} (?:to|on|onto|from|off) .*timer, ^add ${MASK}$`,
);

/** Opens a command for a general voice assistant, or small talk. */
export const OTHER_OPENER = matchAny(`
  play(?! (?:tennis|golf|football|soccer|basketball|squash|cards|with|date|group|practice|rehearsal)),
  show(?! the \\w+ to), search,
  google, look up, find (?:me|out), navigate, translate, define, convert, calculate, recommend, suggest,
  explain, describe, display, dim, brighten, rewind, fast forward, skip, go back, shuffle,
  give me (?!${MASK})\\w+, wait, hold on, hang on, just, see you, talk to you,
  good(?! ${MASK} \\w)(?:bye)?, bye, happy(?! hour), have a (?:good|nice|great), thanks?, sorry, maybe,
  not, nothing, no, testing, (?:i'll |i will )?be (?:back|there|right),
  you(?:'re)?, (?:he|she|they)(?:'s|'re),
  (?:it|that|this)(?:'s| is| was| will| takes| looks| feels)(?! \\w+'s| my| time), it'll
`);

export const OTHER_TOPIC = matchAny(`
  weather, forecast, temperature, (?:rain|snow)(?:ing|y)?, sunny, traffic, headlines, horoscope, joke,
  volume, brightness, stock price, exchange rate, directions, news, recipes?, near me, nearby, playing,
  ago, already, usually, always, ${MASK} (?:long|away|late|old)
`);

/** Opens a task, whatever topic follows: "buy rain boots". */
export const TASK_VERB = matchAny(`
  buy, pick up, drop off, collect, print, pay, renew, return, pack, shovel, clean, wash, fix, install, submit
`);

const PAST_VERB = matchAny(`
  (?!need|feed)\\w+ed, saw, ate, ran, slept, met, made, bought, paid, left, woke, spent, lost, forgot, set,
  got(?! (?:an?|to)\\b)
`);
const OPINION_WORD = matchAny(`
  love, like(?! to), hate, feel, think, hope, wish, guess, miss, enjoy, can't, cannot, never, live, only
`);

/** Reports the past or an opinion. */
export const REMARK = matchAny(`
  was(?:n't)?, were, went, had, did(?:n't)?, took, came, been,
  (?:i|we|he|she|they|it|you)(?:'ve| have)? (?:just |already |really )?${PAST_VERB},
  (?:i|we) (?:really )?${OPINION_WORD}
`);

export const COPULA = matchAny("is, are, am, i'm, we're, isn't, takes, lasts, seems, looks");

/** What follows the copula in a statement of a plan: "the rent is due …", "the party is …". */
export const PLAN_COMPLEMENT = matchAny(`
  ${MASK}, due, (?!boring|amazing|feeling)\\w+ing, scheduled, booked, planned, supposed, set, off, out,
  ready, at, in, on, my, our, \\w+'s, \\w+ day, the \\w+, payday
`);
