import { matchAny } from '../patterns';

// Commands that a general voice assistant executes itself. A command is a verb together with its object, so
// "book a flight" is one, and "book club" and "flight to Denver" are not.

const RIDE = matchAny('taxi, cab, uber, lyft, ride');

const RESERVATION = matchAny(`
  ${RIDE}, flights?, tables?, restaurant, reservations?, hotels?, rooms?, seats?, tickets?, train, bus, car,
  spot
`);

const MEAL = matchAny('pizzas?, take[ -]?(?:away|out), sushi, burgers?, curry, coffee');

const DEVICE = matchAny(`
  lights?, lamps?, thermostat, heating, heater, heat, air con(?:ditioner|ditioning)?, ac, fans?, vacuum,
  roomba, blinds, shades, curtains, garage door, speakers?, tv, television, radio, music, plug, socket,
  wi-?fi, bluetooth, coffee (?:machine|maker)
`);

const DEVICE_VERB = matchAny(`
  turn, switch, shut, power, set, start, run, stop, open, close, raise, lower, (?:un)?mute, activate,
  increase, decrease
`);

const MEDIA = matchAny('music, songs?, playlist, album, podcast, radio, audiobook, jazz');

export const ASSISTANT_COMMANDS: [verb: string, object: string][] = [
  [matchAny('book, reserve, rent, find, look for'), RESERVATION],
  [matchAny('get, call, order, hail, send, (?:i |we )?(?:need|want)'), RIDE],
  [matchAny('order, (?:make|brew) me'), MEAL],
  [DEVICE_VERB, DEVICE],
  [matchAny('put on, listen to, start, stream'), MEDIA],
];

/** Opens a command whatever follows it. */
export const ASSISTANT_OPENER = matchAny(`
  (?:book|get|order|find|bring) (?:me|us) (?:an?|some|the), tweet, (?:movie|show|train|bus) ?times
`);

/** Words that end the object of a verb: in "find a gift for the train", the object is not the train. */
export const OBJECT_BOUNDARY = matchAny('to, for, at, in, from, with, about, of, and, near, by, please');

/** Words that stand before or after the object: "turn off the fan", "turn the fan off". */
export const VERB_PARTICLE = matchAny('on, off, up, down, back, home');

/** After one of these, the speaker is the one who acts: "I have to book a flight". */
export const OWN_TASK_MARKER = matchAny('(?:need|have|got|supposed|going) to, must, should, gotta');
