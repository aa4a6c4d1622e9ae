import { type Grammar, splitPhrases } from '../grammar';

/** Things to do, as verb phrases: what follows "remind me to". */
export const TASK_RULES: Grammar = {
  task: splitPhrases(`
    5: {contactTask}, 6: {householdTask}, 3: {shoppingTask}, 3: {healthTask}, 3: {moneyTask}, 5: {errandTask}
    3: {workTask}, 2: {kitchenTask}, 2: {careTask}, 2: {leisureTask}, 5: {openTask}
  `),
  // Common verbs with any object, which the general model then supplies.
  openTask: splitPhrases(`
    4: {verb} (the|the|my) {anyWord}, 3: {verb} (the|the|my) {object}, {verb} [(a|some)] {anyWord}, {anyWord}
  `),
  verb: splitPhrases(`
    buy, get, take, bring, check, check on, clean, wash, fix, change, replace, order, send, return, renew, book
    pick up, drop off, collect, pack, charge, print, sign, submit, finish, start, review, update, cancel, confirm
    move, put out, put away, take out, turn on, turn off, open, close, lock, empty, fill, refill, feed, water
    pay, call, email, mail, post, make, prepare, find, grab, test, sort, tidy, paint, wrap, sell, use, bring in
  `),
  object: splitPhrases(`
    keys, wallet, umbrella, laptop, phone, charger, headphones, camera, tablet, glasses, jacket, coat, suit, dress
    shoes, boots, uniform, towels, sheets, curtains, bag, suitcase, lunch box, passport, tickets, books, letter
    parcel, package, forms, documents, photos, car, bike, tires, ladder, drill, tent, printer, router, boiler
    heater, thermostat, fridge, freezer, oven, sink, fence, gate, shed, garage, gutters, windows, garden, pool
  `),
  contactTask: splitPhrases(`
    10: call {person}, 5: call the {business}, 3: (text|email|message|phone|ring) {person}, call {person} back
    (email|phone|ring|contact) the {business}, 2: (visit|meet|meet with|see|talk to|check on|thank) {person}
    (reply to|write to|follow up with|get back to|catch up with) {person}, wish {person} [a] happy birthday
    (call|ask|tell|email) {person} about (the|my) ({event}|{bill}|{object}|{anyWord})
    send {person} (a|the) (card|birthday card|message|photos|invoice|report|address), meet {person} for {meal}
    send (a birthday card|flowers|an email|a thank you note|the invitations) [to {person}]
  `),
  householdTask: splitPhrases(`
    4: water the (plants|plants|garden|flowers|lawn|tomatoes|herbs|orchids), mow the lawn, cut the grass
    4: (take|put) out the (trash|garbage|recycling|bins|rubbish|compost), 2: (take|put) the (trash|bins|recycling) out
    3: do the (laundry|dishes|ironing|washing|shopping|vacuuming), (fold|move|switch|start|check) the laundry
    (hang|hang out|hang up|bring in) the (washing|laundry), (empty|unload|load|run|start) the dishwasher
    3: (clean|tidy|vacuum|paint) the {room}, clean (the|out the) (fridge|oven|gutters|windows|fish tank|litter box)
    2: (change|replace) the (sheets|bed sheets|air filter|water filter|furnace filter|light bulb|batteries|towels)
    2: turn (on|off|off) the (oven|stove|heating|heater|lights|sprinklers|iron|air conditioning|slow cooker)
    (lock|close) the (door|front door|back door|garage door|windows|gate), (test|check) the smoke (alarm|detector)
    charge (my|the) (phone|laptop|car|watch|camera|batteries), (mop|sweep) the floor, iron my (shirt|shirts)
    wash the (car|dishes|towels|sheets|windows), make the bed, rake the leaves, trim the hedge, weed the garden
    check the (mail|mailbox|meter|tire pressure|oil), read the (gas|water|electricity) meter, defrost the freezer
    fix the (sink|faucet|tap|fence|shelf|leak), plant the (seeds|bulbs), shovel the driveway, descale the kettle
  `),
  shoppingTask: splitPhrases(`
    6: (buy|buy|get|pick up|order|grab) {product}, 2: (buy|get|pick up) {product} and {product}
    (buy|get|order) (some|more|new) {product}, go (shopping|grocery shopping), make a shopping list
    (buy|get|order|wrap) (a|the) [birthday] (present|gift|card|cake) [for {person}]
    (buy|book|get) [the] (concert|train|plane|movie|theater) tickets
  `),
  healthTask: splitPhrases(`
    10: take (my|my|my|the) {medicine}, take {medicine}, (refill|renew|pick up|collect|order) (my|the) prescription
    2: (check|measure) my (blood pressure|blood sugar|temperature|weight), drink [(some|more|a glass of)] water
    (put in|use) my (eye drops|inhaler), (change|take out) my (contacts|contact lenses|bandage), weigh myself
    (brush|floss) my teeth, do my (stretches|exercises|physio|homework), get a (flu shot|haircut|blood test)
    give ({person}|the baby|the dog|the cat) (his|her|the|their) {medicine}, (stretch|floss|meditate|go to bed)
  `),
  moneyTask: splitPhrases(`
    12: pay (the|the|my) {bill}, 2: pay {bill}, pay ({person} back|the babysitter|the cleaner|the plumber)
    3: renew (my|my|the) (passport|license|driver's license|insurance|car insurance|registration|visa|lease|permit)
    2: cancel (my|the) (subscription|free trial|gym membership|netflix subscription|trial|order)
    (file|do|submit) (my|the) (taxes|tax return|expenses), (transfer|move|send) [the] money [to savings]
    deposit the check, check my (bank account|balance|budget), (get|withdraw) [some] cash, top up my (phone|card)
  `),
  errandTask: splitPhrases(`
    4: (pick up|pick up|drop off|collect) (the|the|my) (kids|dry cleaning|parcel|package|groceries|car|cake|{object})
    2: (pick up|drop off|get) ({person}|the kids) (from|at) (school|daycare|practice|the airport|the station)
    pick ({person}|the kids) up, 3: (go to|go to|stop by|leave for|head to) the {venue}, leave for (work|school)
    2: return the (library books|library book|books|rental car|shoes|parcel|package), (mail|post) the (letter|package)
    3: (book|make|schedule|confirm) (a|the) {event}, book (a|the) (table|taxi|hotel|flight|flights|restaurant)
    take the car (in|to the mechanic|to the garage|for a service), (move|wash|fill up|service) the car
    check in (for my flight|online), pack (my|the) (bag|bags|suitcase|lunch|gym bag|passport), get (gas|petrol)
    catch the (bus|train|ferry), (bring|take|grab) (my|an|the) {object} [to (work|school)], (vote|register to vote)
  `),
  workTask: splitPhrases(`
    10: (send|submit|finish|review|print|sign|update|prepare|check|email|write|hand in) (the|the|my) {document}
    (check|answer|reply to) (my|the) (email|emails|messages), back up (my|the) (laptop|phone|computer|photos|files)
    (join|attend|prepare for|go to) the {event}, study for (the|my) (exam|test), fill (in|out) the {document}
    change my password, apply for (the job|a visa), (register|sign up) for (classes|the course|the marathon)
  `),
  kitchenTask: splitPhrases(`
    3: (check|check on|stir|flip|start|take out|turn off) the {timerName}, preheat the oven, pack lunches
    2: take the (chicken|pizza|bread|cake|meat|cookies|laundry) out [of the (oven|freezer|dryer)]
    2: (defrost|thaw|marinate|cook|freeze) the (chicken|turkey|meat|fish|steak), (make|start|cook|eat|have) {meal}
    (use|use up|eat|throw out|finish) the {perishable}, feed the sourdough [starter], soak the beans, bake a cake
  `),
  careTask: splitPhrases(`
    4: feed the (cat|cat|dog|fish|cats|baby|chickens|rabbit|birds), 3: walk the dog, let the (dog|cat) (out|in)
    take the (dog|cat) (to the vet|to the groomer|for a walk|out), take the kids to (school|the park|practice)
    give the (dog|cat) (a bath|flea treatment), sign the permission slip, put the (kids|baby) to bed
  `),
  leisureTask: splitPhrases(`
    2: go for a (run|walk|swim|jog|bike ride), go (running|swimming|to the gym|to yoga), (work out|do yoga|exercise)
    2: practice [the] (piano|guitar|violin|spanish|french), (watch|record) the (game|match|news|show|movie)
    read (my|a) book, write in my journal, take a (break|walk|shower), stand up and stretch, plan the (trip|week)
  `),
};
