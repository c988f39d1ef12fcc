import fc from 'fast-check';

const oneOf = (choices: string) => fc.constantFrom(...choices.split(/\s*\|\s*/));
const joined = (...parts: fc.Arbitrary<string>[]) =>
  fc.tuple(...parts).map((words) => words.filter(Boolean).join(' '));

const when = oneOf(`|| tomorrow | on Friday at 2pm | at 3:30 p.m. | at half past six | on the 12th | tonight
  | a week from Friday | every other Tuesday | on New Year's Eve | from 2 to 4 | in ten minutes | on 3/4
  | March 14 at 2:30 am | November 7 at 1:30 am | at 9 am London time | at five o'clock | next month`);
const leadIn = oneOf(`|| I need to | don't forget to | remind me to | I've got to | can you remind me to`);
const action = oneOf(`call Priya | email the landlord | renew Sam's passport | water the ferns
  | pick up the kids | book the café | return the drill | ask May about room 204`);
const occasion = oneOf(`dentist appointment | lunch with O'Brien | budget meeting | Zoë's party`);
const things = fc
  .array(oneOf(`milk | peanut butter | 2 lb beef | jalapeños | zorblax | paper towels | Hershey's syrup`), {
    minLength: 1,
    maxLength: 4,
  })
  .chain((names) => fc.constantFrom(' ', ', ', ' and ').map((joint) => names.join(joint)));

const thought = fc.oneof(
  joined(leadIn, action, when),
  joined(when, leadIn, action),
  joined(occasion, when),
  joined(oneOf(`buy | we're out of | grab`), things),
  joined(fc.constant('add'), things, oneOf('to my Costco list | to the shopping list')),
  oneOf(`the gate code is 4471 | Leo's teacher doesn't like glitter | note that the boiler rattles`),
);
const joint = fc.constantFrom(' ', '. ', ', ', '\n', ' and also ', ' oh and ', ' then ', ' um ', ' plus ');
const revision = oneOf(`no wait Thursday | scratch that | never mind the milk | actually make the dentist 3
  | I mean | sorry | okay what else | remind me 30 minutes before`);

const runOf = (part: fc.Arbitrary<string>) =>
  fc
    .array(fc.tuple(part, joint), { minLength: 1, maxLength: 6 })
    .map((parts) => parts.flat().slice(0, -1).join(''));

/** Thoughts one after another, none of them taken back. */
export const steadySpeech = runOf(thought);

/** Thoughts with corrections, retractions and chatter among them. */
export const speech = runOf(fc.oneof({ arbitrary: thought, weight: 4 }, { arbitrary: revision, weight: 1 }));

/** The words of some speech, in an order that nobody would say. */
export const shuffled = (source: fc.Arbitrary<string>) =>
  source.chain((text) => {
    const words = text.split(' ');
    return fc.shuffledSubarray(words, { minLength: words.length }).map((order) => order.join(' '));
  });

/** The words above that are neither a date, a lead-in, a filler nor a destination. */
export const CONTENT_WORDS =
  /\b(?:Priya|landlord|passport|ferns|kids|drill|dentist|Brien|budget|party|milk|peanut|butter|beef|zorblax|towels|syrup|gate|4471|teacher|glitter|boiler|rattles)\b/g;

export const setting = fc.record({
  now: fc
    .oneof(
      fc.date({ min: new Date('2026-01-01Z'), max: new Date('2032-01-01Z'), noInvalidDate: true }),
      fc.constantFrom(new Date('2027-03-14T06:45Z'), new Date('2027-11-07T05:45Z')),
    )
    .map((date) => date.toISOString()),
  zone: fc.constantFrom('America/New_York', 'Europe/London', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
  locale: fc.constantFrom('en-US', 'en-GB'),
  lists: fc.constant([{ name: 'Costco', kind: 'grocery' as const }]),
  into: fc.constantFrom(undefined, undefined, undefined, 'Costco'),
});
