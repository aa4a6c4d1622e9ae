import { type Grammar, splitPhrases } from '../grammar';

/** Events, people, places and things, as noun phrases. */
export const SUBJECT_RULES: Grammar = {
  event: splitPhrases(`
    6: {appointment}, 5: {workEvent}, 5: {socialEvent}, 4: {activity}, 2: {trip}, 2: {homeVisit}
    2: {anyWord}, {anyWord} (appointment|meeting|class|party|lesson|practice)
  `),
  appointment: splitPhrases(`
    4: dentist [appointment], 3: (doctor's|doctor's|doctor) appointment, 2: haircut, appointment with the {business}
    3: (vet|hair|eye|eye doctor|hospital|dental|nail|bank|therapy|physio|dermatologist|chiropractor) appointment
    2: (blood test|eye test|eye exam|checkup|flu shot|massage|physical therapy|therapy session|vaccination|surgery)
    2: (oil change|car service|car inspection|driving test|driving lesson|jury duty), appointment [with {person}]
  `),
  workEvent: splitPhrases(`
    3: meeting [with {person}], 3: (team|staff|board|budget|project|client|sales|planning|parent teacher) meeting
    2: (conference|video|zoom|phone|client) call, call with {person}, [job] interview, one on one with {person}
    (performance|design|budget|quarterly|code) review, (project|tax|application|essay|report) deadline
    2: (presentation|stand up|webinar|workshop|training|conference|lecture|seminar|demo|night shift)
    (math|history|chemistry|biology|final|spanish) (exam|test), (parent teacher conference|parents evening)
  `),
  socialEvent: splitPhrases(`
    5: {meal} with {person}, 3: {possessive} (birthday|birthday|birthday party|wedding|party|graduation|recital)
    (birthday|dinner|office|holiday|christmas|surprise) party, (wedding anniversary|anniversary|anniversary dinner)
    (movie|game|date|quiz|trivia|poker) night, (family|team) (dinner|lunch), dinner (reservation|at {possessive})
    2: (book club|concert|barbecue|picnic|baby shower|wedding|funeral|church|school play|farmers market|play date)
  `),
  activity: splitPhrases(`
    3: (yoga|spin|dance|art|cooking|pottery|spanish|french|ballet|karate|pilates|swimming|gym) class
    3: (soccer|football|basketball|baseball|hockey|tennis|choir|band|swim|piano|volleyball) practice
    2: (piano|guitar|violin|swimming|tennis|singing|music) (lesson|lessons)
    (soccer|football|basketball|baseball|tennis) (game|match), 2: (gym|yoga|pilates|tennis|golf|rehearsal|workout)
  `),
  trip: splitPhrases(`
    5: (flight|flight|train|train|bus|trip|ferry) to {city}, (flight|train|flight home|vacation|road trip)
    (taxi|shuttle|ride) to the (airport|station), hotel (check in|check out|booking)
  `),
  homeVisit: splitPhrases(`
    3: [the] (plumber|electrician|cleaner|gardener|babysitter|landlord|technician|movers) (is coming|coming|comes)
    (grocery|furniture|package|sofa) delivery, (trash|garbage|recycling|bin) (day|pickup|collection)
    (boiler|furnace|house) (service|inspection), (house|apartment) viewing, school pickup
  `),
  meal: splitPhrases('4: lunch, 4: dinner, 2: coffee, breakfast, brunch, drinks'),

  person: splitPhrases(`
    3: mom, 2: dad, mum, 2: grandma, grandpa, 5: my {relative}, 8: {firstName}, (aunt|uncle|doctor) {firstName}
    the (team|client|neighbors|landlord), 2: {anyWord}
  `),
  relative: splitPhrases(`
    mom, dad, mother, father, parents, 2: sister, 2: brother, wife, husband, son, daughter, grandmother, aunt
    uncle, cousin, niece, nephew, friend, boss, manager, neighbor, accountant, lawyer, doctor, landlord
  `),
  firstName: splitPhrases(`
    adam, alex, alice, amy, andrew, anna, ben, bob, carlos, charlie, chris, claire, dan, daniel, dave, david
    emily, emma, eric, george, grace, hannah, helen, jack, jake, james, jane, jenny, jessica, jim, joe, john
    julia, karen, kate, kevin, laura, leo, lily, linda, lisa, lucy, maria, mark, mary, matt, max, maya, michael
    mike, nick, nina, olivia, omar, paul, peter, rachel, ryan, sam, sarah, sophie, steve, susan, tim, tom
  `),
  possessive: splitPhrases(`
    3: mom's, 2: dad's, grandma's, grandpa's, 3: my (sister's|brother's|mother's|wife's|son's|daughter's|friend's)
    4: (anna's|ben's|david's|emma's|jack's|john's|kate's|lisa's|mike's|sam's|sarah's|tom's), {anyWord}
  `),
  business: splitPhrases(`
    3: dentist, 3: doctor, 3: bank, 2: plumber, 2: vet, 2: landlord, electrician, mechanic, pharmacy, school
    insurance company, accountant, lawyer, clinic, hospital, office, garage, restaurant, hotel, airline, optician
  `),
  venue: splitPhrases(`
    2: gym, 2: store, grocery store, hardware store, supermarket, post office, pharmacy, bank, library, airport
    station, office, dentist, doctor, market, bakery, mall, park, pool
  `),
  city: splitPhrases(`
    new york, boston, chicago, denver, seattle, san francisco, los angeles, miami, dallas, austin, atlanta
    washington, portland, toronto, vancouver, london, manchester, edinburgh, dublin, paris, berlin, madrid
    lisbon, rome, amsterdam, tokyo, beijing, shanghai, singapore, sydney, 4: {anyWord}
  `),
  room: splitPhrases(
    'kitchen, bathroom, bedroom, living room, garage, house, apartment, basement, hallway, stairs',
  ),
  perishable: splitPhrases(`
    3: milk, 2: yogurt, 2: eggs, 2: bread, chicken, cheese, cream, butter, ham, salmon, spinach, leftovers
    strawberries, coupon, voucher, warranty, passport, free trial, parking permit
  `),
  product: splitPhrases(`
    5: milk, 3: eggs, 3: bread, 3: groceries, 2: flowers, 2: coffee, butter, cheese, bananas, apples, fruit, rice
    vegetables, onions, sugar, flour, olive oil, orange juice, wine, beer, cat food, dog food, cat litter, diapers
    toilet paper, paper towels, toothpaste, shampoo, soap, detergent, sunscreen, batteries, light bulbs, stamps
    printer ink, trash bags, candles, contact lenses, tickets, 4: {anyWord}
  `),
  medicine: splitPhrases(`
    4: medicine, 4: pills, 3: medication, 3: vitamins, 2: meds, 2: antibiotics, 2: tablets, pill, antibiotic
    insulin, aspirin, ibuprofen, painkillers, supplements, vitamin (c|d), cough syrup, eye drops, fish oil
    2: (blood pressure|allergy|heart|thyroid|iron|evening|morning) (pill|pills|tablet|medicine|medication)
  `),
  bill: splitPhrases(`
    6: rent, 8: (electric|electricity|water|gas|phone|internet|credit card|cable|utility|energy|vet) bill
    2: credit card, 2: mortgage, bills, (car|home|health) insurance, (council|property|income|road) tax, taxes
    (car|loan|mortgage|credit card) payment, student loan, tuition, school fees, parking (ticket|fine), invoice
    (gym membership|subscription|insurance)
  `),
  document: splitPhrases(`
    3: report, 2: invoice, (expense|weekly|monthly|quarterly|sales) report, 2: time sheet, presentation, slides
    contract, proposal, application, budget, essay, assignment, homework, form, paperwork, resume, agenda
    newsletter, spreadsheet, notes, lease, boarding pass, draft
  `),
};
