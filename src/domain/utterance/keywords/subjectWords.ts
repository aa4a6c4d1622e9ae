import type { BuiltInTypeId, Category } from '@snapdue/common/fields';
import { matchAny } from '../patterns';

/** The first entry that matches applies. */
export const CATEGORY_WORDS: [Category, string][] = [
  [
    'medicine',
    matchAny(`
      medicines?, medications?, meds, pills?, tablets, vitamins?, antibiotics?, insulin, inhaler, dose,
      prescriptions?, pharmacy, (?:eye|ear) ?drops, aspirin, ibuprofen, paracetamol, supplements?,
      painkillers?
    `),
  ],
  [
    'bill',
    matchAny(`
      pay, payments?, (?<!(?:call|text|email|meet|with|ask|tell|see) )bills?, rent, mortgage, invoices?,
      tax(?:es)?, insurance, subscription, credit card, loan, tuition, fees?
    `),
  ],
  [
    'travel',
    matchAny(`
      flights?, fly(?:ing)?, plane, airport, boarding, train, bus, ferry, taxi, hotel, trip, passport,
      visa, vacation, holiday, luggage, suitcase, cruise
    `),
  ],
  [
    'food',
    matchAny(`
      milk, eggs, bread, yogh?urt, cheese, meat, chicken, fruit, vegetables, leftovers, groceries, grocery,
      fridge, freezer, defrost, thaw, cook, bake, oven, breakfast, lunch, dinner, supper
    `),
  ],
];

/** The first entry that matches applies. */
export const COUNTDOWN_TYPE_WORDS: [BuiltInTypeId, string][] = [
  ['noodles', matchAny('noodles?, ramen, udon, soba')],
  ['meditation', matchAny('meditat(?:e|ion|ing), mindfulness, breathing')],
  ['tea', matchAny('tea, steep(?:ing)?, oolong, matcha, chai, earl grey')],
  ['laundry', matchAny('laundry, washing(?! up), washer, dryer, the wash')],
  ['rice', 'rice'],
  ['focus', matchAny('focus(?:ing)?, pomodoro, study(?:ing)?, deep work')],
  ['nap', matchAny('nap(?:ping)?, siesta')],
];

/** Subjects that settle am or pm for an hour that has neither. */
export const MORNING_SUBJECT = matchAny(
  'wake, waking, awake, be up, get(?: me)? up, breakfast, morning, sunrise',
);
export const AFTERNOON_SUBJECT = matchAny(`
  dinner, supper, party, drinks, movies?, cinema, concert, bed(?:time)?, afternoon, evening, night, sunset,
  after (?:work|school)
`);
