import { wordSet } from '../words/token';

const VARIANTS: Record<string, string> = {
  and: '& n',
  at: '@',
  with: 'w/',
  you: 'u',
  next: 'nxt',
  please: 'pls plz',
  okay: 'ok okey kay okie',
  because: "cause cos cuz coz 'cause",
  until: 'till til untill',
  through: 'thru',
  tomorrow: 'tommorow tommorrow tomorow tomorro tmrw tmr tmw tomoz 2moro 2morrow',
  "tomorrow's": "tomorrows tommorows tommorow's",
  "today's": 'todays',
  tonight: 'tonite',
  "tonight's": 'tonights',
  morning: 'morn mornin',
  afternoon: 'arvo',
  tuesday: 'teusday tusday',
  wednesday: 'wensday wednsday wendsday wedensday',
  thursday: 'thrusday thurday',
  saturday: 'saterday',
  february: 'febuary feburary',
  "o'clock": 'oclock',
  forty: 'fourty',
  appointment: 'appt apointment appointement',
  meeting: 'mtg',
  calendar: 'calender calandar calander',
  reminder: 'remider remainder',
  recurring: 'reoccurring reocurring reccuring',
  todo: "to-do to-dos todos to-do's",
  nevermind: 'nvm',
  "i'm": 'im',
  "i've": 'ive',
  "we've": 'weve',
  "don't": 'dont',
  "can't": 'cant cannot',
  "won't": 'wont',
  "didn't": 'didnt',
  "doesn't": 'doesnt',
  "isn't": 'isnt',
  "aren't": 'arent',
  "haven't": 'havent',
  "that's": 'thats',
  "there's": 'theres',
  "what's": 'whats',
  "let's": 'lets',
  "they're": 'theyre',
  "you're": 'youre',
};

/** Slips and short forms, each with the spelling that the rest of the vocabulary uses. */
export const SPELLINGS = new Map(
  Object.entries(VARIANTS).flatMap(([word, variants]) =>
    variants.split(' ').map((variant): [string, string] => [variant, word]),
  ),
);

/** Words whose dot does not end a sentence. */
export const ABBREVIATIONS = wordSet(`
  dr mr mrs ms mx prof st mt ft jr sr vs approx dept apt ave blvd rd lb lbs oz pkg tbsp tsp qt doz e.g i.e
  jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed weds thu thur thurs fri`);
