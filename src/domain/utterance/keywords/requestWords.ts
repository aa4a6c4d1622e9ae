import { MASK, matchAny } from '../patterns';

// These patterns run on text in which each timing phrase is one mask character.

/** Words that open a request and carry no meaning. */
export const COURTESY = matchAny(`
  please, pls, kindly, hey, hi, hello, ok(?:ay)?, oh, so, well, yes, yeah, and, also, now, just, then,
  alright, quickly, actually, snapdue, siri, alexa, google, olly, computer, assistant,
  (?:can|could|would|will) (?:you|u|we)(?: mind)?,
  (?:can|could|may) i(?= (?:please )?(?:get|have|set|add|put|make|create|schedule)),
  (?:is it|would it be) possible (?:for you )?to, are you able to, do you think you (?:can|could),
  do you mind, is there (?:a|any) way (?:you (?:can|could)|to),
  i(?:'m| am| was)? (?:wonder(?:ing)? if|hoping) you (?:can|could|would), why don't you, how about,
  go ahead and, do me a favou?r and, let'?s, let me(?! know), help me(?! remember| get up| wake),
  i(?:'ll| will|'d| would)? (?:want|need|like|love) (?:for )?you to, (?:be|make) sure (?:to|you),
  you (?:need to|should|can)
`);

export const CLOSING_COURTESY = matchAny(`
  please, pls, thanks, thank you, for me, ok(?:ay)?, (?:will|would|can|could) you, olly, alexa, siri,
  as well, so (?:that )?i (?:don't|won't) forget(?: it)?
`);

/** "I need to", which precedes both a request and a task. */
export const OBLIGATION = matchAny(`
  (?:i|we)(?:'ll| will|'d| would|'ve)? (?:really |also )?(?:want|need|like|have|have got|got) to,
  (?:i|we) (?:must|should|gotta|wanna), (?:i'm|i am|we're|we are) (?:going|supposed|planning) to, need to,
  have to, gotta
`);

export const TIMER_NOUN = matchAny(`
  timers?, count(?:ing)?[ -]?down, stopwatch, pomodoro, time me, start timing,
  (?<=^|you |please )time(?= (?!to|is|for|off)), ^count, on the clock
`);

export const WAKE_REQUEST = matchAny(`
  wake (?:me|us)(?: up)?, (?:help me )?(?:wake|get(?: me)?) up(?! call),
  be (?:woken(?: up)?|awakened|awake|up), make sure (?:i'm|i am) (?:up|awake), wake[ -]?up call
`);

export const REMIND_REQUEST = matchAny(`
  remind(?:ing)? (?:me|us|myself), (?:remember|reminder|reminds) me, ^remind,
  (?:be|get) (?:reminded|notified|alerted),
  (?:i )?(?:don't|never|(?:must )?not|mustn't|can't) (?:let me |want to )?forget,
  give me a (?:heads[ -]up|nudge|shout), ^(?:a )?reminder(?= (?:${MASK} )*(?:to|that)\\b|:),
  (?:help me )?remember(?= (?:to|that|${MASK})), (?:notify|alert|ping|nudge|warn|buzz|beep|prompt) me,
  let me know, tell me(?= (?:${MASK} )*(?:to|when)\\b), note to self
`);

export const CREATE_VERB = matchAny(`
  set(?:ting)?(?: up)?, setup, create, creating, make, making, add(?:ing)?, put(?: in)?, schedule, start,
  begin, new, give, send, get, have, need, want, like, open(?: up)?(?= an?\\b), place, leave, program,
  save, enter, turn on, enable, activate, sound, ring, write, run
`);

export const ITEM_MODIFIER = matchAny(`
  me, up, an?, the, my, one, another, new, more, quick, brand, second, repeating, recurring, calendar,
  all[ -]day, wake[ -]?up, morning, work, ${MASK}
`);

export const ITEM_NOUN = matchAny(`reminders?, alarms?(?: clock)?, alert, notification, event, entry, task,
  to[ -]?do, note`);

export const CALENDAR_NOUN = matchAny(
  'calendar, schedule, agenda, diary, planner, reminders?(?: list)?, to[ -]?do list',
);

/** Verbs that put their object in the calendar: "pencil in lunch". */
export const CALENDAR_VERB = matchAny(`
  add, schedule, set up, create, pencil in, (?:note|jot|write|mark|put) down, note, block (?:off|out),
  plan, mark(?= ?$), (?:set|put)(?= an? (?:\\w+ )?(?:meeting|appointment|date|lunch))
`);

/** Verbs that do so only when the calendar is named: "put lunch in my diary". */
export const CALENDAR_OBJECT_VERB = matchAny(
  'block, put, place, mark, set, enter, insert, include, save, write, make, update, book, log',
);

/** Words between the request and its subject: "that I have a …". */
export const SUBJECT_LEAD_IN = matchAny(`
  to, that(?: says)?, about, of, for, regarding, saying, as, with the (?:name|title|label),
  to (?:show|include), blocked(?: off| out)?, called, named, titled, labell?ed, again, so, and, because,
  remember, (?:it's|it is) time (?:to|for), time to,
  (?:i|we)(?: have|'ve)(?: got)?(?= (?:an?|my|our|the|\\w+ing)\\b), (?:i|we) (?:have|got|need),
  there(?:'s| is| will be), it(?:'s| is), is, (?:i'm|i am|we're|we are)(?: having)?, i(?: will|'ll), an?,
  the, my, our
`);

/** Words that lose their complement when a timing phrase is removed: "the party is …". */
export const DANGLING_WORD = matchAny(`
  is, are, will be, it's, that's, which, that, and, or, for, to, at, of, from, by, an?, the, my, added,
  starting, starts, scheduled, happening, only, sometime, actually, i mean,
  (?<!\\b(?:put|turn|switch|try|log|leave)\\b.*)on
`);

/** A whole clause that names no subject. */
export const EMPTY_CLAUSE = matchAny(`
  it, this, that, me, something, later, first thing, early, sometime, up, do (?:it|this|that|something),
  (?:go(?:es)? off|ring|sound|repeat),
  (?:put|add|set|mark|save|schedule) (?:it|this|that)(?: on| in| down| up)?, all day,
  when(?: it(?:'s| is)(?: been)?)?, (?:is|are) (?:up|over), ha(?:s|ve) (?:passed|elapsed|gone by), set
`);

/** Words around the label of a timer. */
export const TIMER_FILLER = matchAny(`
  ${CREATE_VERB}, ${ITEM_MODIFIER}, i, i'd, i'll, you, would, will, should, can, be, is, are, it, it's,
  its, to, for, of, on(?= ?$| (?:the|my)\\b), in, at, from, with, and, that, this, after,
  go(?:es|ing)? off, going, ring, stop, ends?, lasts?, lasting, long, starting, right now, now, please,
  named?, call it, called, labell?ed, titled, alarm, when, do, use, down, (?:has )?been,
  ha(?:s|ve) (?:passed|elapsed|gone by), passed, once, know, needs?, done, tell me, let me know,
  (?:remind|alert|notify|wake) me, thanks, thank you
`);
