import { type Grammar, splitPhrases } from '../grammar';

/** The carrier phrases around a task, an event or a duration. `sentence` is the start rule. */
export const COMMAND_RULES: Grammar = {
  sentence: splitPhrases(
    '12: {command}, 3: {opening} {command}, {command} (please|please|thanks|for me), 2: {other}',
  ),
  command: splitPhrases('6: {timer}, 9: {taskReminder}, 5: {eventReminder}, {alarm}'),
  opening: splitPhrases(`
    5: please, 3: can you [please], 2: could you [please], would you, (hey|okay|um|uh|oh|so|alright)
    (i need|i want|i'd like|i would like) [you] to, let's
  `),
  create: splitPhrases('8: set, 3: start, create, make, add, set up, give me, (i need|i want|put on)'),

  timer: splitPhrases(`
    8: {create} a timer for {duration}, 4: {create} (a|a|a|an) {durationAdjective} timer [for {timerSubject}]
    2: {create} (a|the|another|a new) (timer|countdown) for {duration} [for {timerSubject}]
    2: {create} a {timerName} timer for {duration}, {create} a {durationAdjective} ({timerName} timer|countdown)
    2: [(set|start)] (timer|timer|countdown) [for] {duration}, {durationAdjective} [{timerName}] timer
    4: {builtInType} [timer] [for] {duration}
    2: {timerName} [timer] [for] {duration}, 2: {duration} (for|for|on) {timerSubject}, 2: {timedTask} for {duration}
    (count down|count down from|give me|time|put) {duration} [(for {timerSubject}|on the clock|on the timer)]
    [set a] timer for {timerSubject} [for] {duration}, {duration} of {timerName}
    {timerSubject} (needs|need|takes|will be done in|will be ready in|has) {duration}
    {create} a timer (to go off in|that ends in|of) {duration} [(called|named) {timerName}]
    (let me know|tell me|ping me|buzz me|alert me) (in {duration}|when {duration} is up|after {duration})
    [(start a|take a|i'm taking a)] {durationAdjective} (nap|power nap|break|meditation|focus session|workout)
  `),
  timerSubject: splitPhrases('5: the {timerName}, 2: my {timerName}, 2: {timerName}'),
  builtInType: splitPhrases(
    '3: tea, 2: noodles, instant noodles, 2: rice, 2: laundry, 2: nap, 2: meditation, 2: focus',
  ),
  timerName: splitPhrases(`
    24: {builtInType}, green tea, ramen
    2: pasta, 2: eggs, egg, 2: pizza, 2: oven, chicken, bread, cake, cookies, potatoes, soup, coffee, dough, roast
    steak, salmon, brownies, muffins, lasagna, washing, washing machine, dryer, dishwasher, rice cooker, workout
    plank, yoga, study, reading, homework, break, parking, parking meter, face mask, bath, screen time, {anyWord}
  `),
  timedTask: splitPhrases(`
    meditate, focus, [take a] nap, study, read, stretch, (steep|brew) (the|my) tea, run the (dryer|washer)
    (boil|cook|bake|simmer|roast|steam|soak|time) {timerSubject}, let the (dough|tea|rice) (rise|rest|steep|cook)
  `),

  remindMe: splitPhrases(`
    16: remind me, 3: (set|set|add|create|make|set up|i need) a reminder, [set] reminder, (tell|ping|nudge|alert) me
  `),
  mustDo: splitPhrases(`
    3: i need to, 2: i have to, 2: don't forget to, don't let me forget to, remember to, need to
    (i've got to|i must|i should|i gotta|make sure i|we need to|i want to)
  `),
  taskReminder: splitPhrases(`
    10: {remindMe} to {task} {when}, 4: {remindMe} {when} to {task}, 2: {when} remind me to {task}
    6: {task} {when}, 3: {mustDo} {task} {when}, {when} [{mustDo}] {task}
    2: remind me in {duration} to {task}
    {create} a reminder for {whenAfterFor} to {task}, remind me [that] i (need|have) to {task} {when}
  `),
  eventReminder: splitPhrases(`
    7: {event} {when}, 3: (i have|i have|i've got|we have|there's) [(a|an)] {event} {when}
    3: remind me (about|about|of) [(the|my)] {event} {when}, 2: (my|the|our) {event} (is|is|starts) {when}
    (add|create|schedule) [an] (event|appointment) [(for|called)] {event} {when}
    3: (add|put|schedule|book) [(a|my|the)] {event} ({when}|{when}|for {whenAfterFor})
    2: (add|put) {event} (to|on|in) (my|my|the) (calendar|calendar|schedule) ({when}|for {whenAfterFor})
    (add|put) {event} {when} (to|on|in) my (calendar|schedule), {create} a reminder for [(my|the)] {event} {when}
    2: [(the|my)] {bill} (is due|is due|due|renews) {date}, [(the|my)] {perishable} (expires|expire|goes off) {date}
    [(my|the)] (flight|train|bus|ferry) [to {city}] (leaves|departs|is) {when}, {when} [i have] {event}
  `),
  alarm: splitPhrases(`
    3: wake me [up] ({time}|{time} {date}|{date} {time}|in {duration}|{repeat} {time})
    3: (set|set|create|i need) (an|an|my|the) alarm for {whenAfterFor} [to {task}], alarm (for|at) {clock}
  `),

  // Requests that create nothing. Without them, the decoder would hear each as a command that does.
  other: splitPhrases(`
    2: (cancel|delete|remove|stop|pause|resume|clear|turn off) (the|my|all|all my) {itemName}
    2: (cancel|delete|remove|move|change|reschedule) (the|my) ({event}|reminder to {task}|alarm) [{when}]
    (cancel|stop|pause) (the|my) ({durationAdjective}|{timerName}) timer
    (what's|what is|what do i have) on [my (calendar|schedule)] [for] {day}
    (when is|when's|what time is|where is) (my|the) [next] {event}, what (are my reminders|do i have) [for] {day}
    (do i have|is there|did i set) (a|an|any) ({itemName}|{event}) [{when}], did i {task} [(today|yesterday)]
    how (much time is|long is) left [on (the|my) (timer|timer|{timerName} timer)], how (do i set a timer|long do i {timedTask})
    (show|list|read) [me] (my|all my) {itemName}, (what's the weather [like]|will it rain|am i free) [{day}]
    (never mind|forget it|thank you|hello|what time is it|what day is it|what's the date)
    2: remind me [(later|to {task}|about {event})], {create} (a timer|a reminder|an alarm)
  `),
  itemName: splitPhrases(
    '3: timer, timers, 2: reminder, 2: reminders, alarm, alarms, countdown, appointments',
  ),
};
