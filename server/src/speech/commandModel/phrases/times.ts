import { type Grammar, splitPhrases } from '../grammar';

/** Numbers, durations, clock times, dates and repeats. */
export const TIME_RULES: Grammar = {
  digit: splitPhrases('one, two, three, four, five, six, seven, eight, nine'),
  teen: splitPhrases(
    'ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen',
  ),
  tens: splitPhrases('twenty, thirty, forty, fifty'),
  // Round numbers outweigh the ones that sound like them: fifteen over fifty, thirty over thirteen.
  roundNumber: splitPhrases(
    '2: five, 3: ten, 3: fifteen, 3: twenty, twenty five, 3: thirty, forty, 2: forty five',
  ),
  number: splitPhrases(`
    7: {digit}, 5: {roundNumber}, 3: {teen}, 2: {tens}, 2: {tens} {digit}, (sixty|seventy five|eighty|ninety|ninety)
  `),
  duration: splitPhrases(`
    20: {number} minutes, {number} mins, 4: {number} seconds, 4: {hour} hours, 2: (an|one) hour, (a|one) minute
    2: half an hour, (a half hour|half a minute|a quarter of an hour|three quarters of an hour)
    2: (an hour|an hour|one hour|a minute) and a half, 2: {digit} and a half (minutes|hours)
    2: (an hour|one hour|{digit} hours) [and] {number} minutes, (an|one) hour [and] {roundNumber}
    2: (a minute|one minute|{digit} minutes|{digit} minutes) [and] {roundNumber} seconds
    (a couple of|a few) (minutes|hours), (a|one) hundred [and] {tens} (minutes|seconds)
  `),
  durationAdjective: splitPhrases('8: {number} minute, 2: {number} second, 2: {digit} hour, half hour'),

  hour: splitPhrases('3: {digit}, (ten|eleven|twelve)'),
  minute: splitPhrases(
    '8: thirty, 3: fifteen, 3: forty five, 2: {tens}, 2: {tens} five, ten, oh five, {teen}',
  ),
  dayPart: splitPhrases('3: morning, 2: afternoon, 2: evening, 2: night'),
  meridiem: splitPhrases('4: am, 5: pm, 2: in the (morning|morning|afternoon|evening), at night'),
  clock: splitPhrases(`
    6: {hour}, 8: {hour} {meridiem}, 3: {hour} {minute}, 4: {hour} {minute} {meridiem}, 2: noon
    2: {hour} o'clock [{meridiem}], 2: half past {hour} [{meridiem}], 2: [a] quarter (past|to) {hour}
    (five|ten|twenty|twenty five) (past|to) {hour}, (midnight|midday|lunchtime|twelve noon|half {hour})
  `),
  time: splitPhrases('20: at {clock}, (by|around|at about|before) {clock}'),

  weekday: splitPhrases('monday, tuesday, wednesday, thursday, friday, saturday, sunday'),
  weekdays: splitPhrases('mondays, tuesdays, wednesdays, thursdays, fridays, saturdays, sundays'),
  month: splitPhrases(`
    january, february, march, april, may, june, july, august, september, october, november, december
  `),
  digitOrdinal: splitPhrases('2: first, second, third, fourth, fifth, sixth, seventh, eighth, ninth'),
  ordinal: splitPhrases(`
    9: {digitOrdinal}, 8: twenty {digitOrdinal}, tenth, eleventh, twelfth, thirteenth, fourteenth, 2: fifteenth
    sixteenth, seventeenth, eighteenth, nineteenth, twentieth, thirtieth, thirty first
  `),
  calendarDate: splitPhrases(`
    5: {month} {ordinal}, 2: {month} the {ordinal}, 4: the {ordinal} of {month}, 4: the {ordinal}
    {month} ({digit}|{teen}|twenty|twenty {digit}|thirty), {weekday} (the|{month}) {ordinal}
    the ({ordinal}|{ordinal}|end) of (next|this|the) month
  `),
  day: splitPhrases(`
    7: tomorrow, 4: tomorrow {dayPart}, 2: today, 3: tonight, 2: this (morning|afternoon|evening)
    3: {weekday} [{dayPart}], 3: (this|next|next) {weekday}, [the] day after tomorrow
    (next week|next month|this weekend|next weekend|{weekday} next week|this coming {weekday})
    (a week|{digit} weeks|{digit} days) from (today|now|tomorrow|{weekday})
  `),
  date: splitPhrases(`
    12: {day}, 4: on {weekday}, on {weekday} {dayPart}, 7: on {calendarDate}, {calendarDate}
    (by|before) ({weekday}|{calendarDate}), 2: in (a week|a month|{hour} days|{digit} weeks|{digit} months)
  `),
  repeat: splitPhrases(`
    4: every day, 4: every {dayPart}, 5: every {weekday}, every {weekday} {dayPart}, 2: on {weekdays}
    (daily|weekly|monthly|nightly), every (week|month) [on {weekday}], each (day|{dayPart}|{weekday})
    2: on the {ordinal} of (every|every|each) month, (every month|monthly) on the {ordinal}
    every other (day|week|month|{weekday}), every {digit} (hours|days|weeks|months)
    (every weekday|on weekdays|every weekend|every year|every {weekday} and {weekday}|once a week|twice a day)
  `),
  when: splitPhrases(`
    7: {date}, 8: {date} {time}, 4: {time}, 3: {time} {date}, 3: in {duration}
    2: {repeat}, 3: {repeat} {time}, {time} {repeat}
  `),
  // After "for", as in "set an alarm for ...".
  whenAfterFor: splitPhrases(`
    5: {clock}, 3: {clock} {date}, 3: {day} [{time}], 3: {calendarDate} [{time}], {clock} {repeat}
  `),
};
