import { phrase } from '../words/phrase';

const ONTO = '(to|on|onto|on to|in|into|in to|under|for)';
const MY = '(my|the|our|this|that|a)';
const NAME_WORD =
  '((!do list|to|on|onto|in|into|for|my|the|our|and|list|of|<when>|him|her|his|them|their|me|a|an|it|up|out) _)';
const CHORES = `(things (that)? (i|we)? (need|have)? to (do|get done|complete|accomplish|remember) | to do[s] | to do's | todo | (chores|tasks|housework|reminders|jobs) (to (do|complete|be done))? | stuff to do)`;
const SHOPPING = `(shopping | groceries | grocery (shopping|items)? | (things|items|stuff) (i need)? to (buy|get) | the (grocery)? (store|shop[s]|supermarket))`;

/** The name of a place that things can be put, in the part that says which kind it is. */
const PLACE = `(
  (calendar: (google|work|family|personal|<when>)? (calendar|schedule (!a|an|the|my|_ appointment)|agenda|diary|planner)) |
  (chores: ${NAME_WORD}{0,2} (to do[s]|todo|task[s]|chore[s]|reminder[s]|to|honey do) list | list (of|for) (my)? ${NAME_WORD}? ${CHORES} | to do[s] (!_) | todo | tasks | reminders | chores) |
  (errands: errand[s] (list)? | list (of|for) errands (to (run|do))?) |
  (shopping: (current|weekly|online|food)? (shopping|grocery|groceries|grocery shopping|food|supermarket|grocery store) (list|cart|bag|basket|order) | groceries | list (of|for) ${SHOPPING}) |
  (notes: notes) |
  (name: ${NAME_WORD}{0,4}) list)`;

/** "… to my Costco list", "… on the calendar". */
export const DESTINATION = phrase(`(${ONTO} ${MY}? | my (=(shopping|grocery) list)) ${PLACE}`);

/** "Errands: …", "for the shopping list …". */
export const HEADING = phrase(
  `(((one more|another (one|thing)|something|new (one|item)) (=for))? ${ONTO}|update|mark|open|(check|find|pull up|go (to|into)) (=_{1,4} and (add|put)))? ${MY}? ${PLACE}`,
);

/** What may come between a heading and its things: "my shopping list needs …". */
export const AFTER_HEADING = phrase(
  '(needs|should (have|include)|is missing) (to (have|include))? | are (=the|to) | with | to (include|have|add) | for (!<when>) | by adding | and (=add|put)',
);

/** Stand-ins for the thing that is added: "add a new item …". */
export const AN_ITEM = phrase(
  '(a|an|this|the|one|another)? (new|more|following)? (item[s]|entry|event|task) (called|named|for|of|to)? (=_) | the following | that (=_ _ _)',
);

/** "Start a packing list with …". */
export const NEW_LIST = phrase(`
  (opening: (can you|could you|please|i need to|let's)* (start|make|create|begin) (me)? (a|an|my) new?) ${PLACE} (with|including|that has|and (add|put)|of|for (=_ _)) (=_)`);

/** What may stand before the bare name of one of the user's lists. */
export const BEFORE_LIST_NAME = phrase(`(${ONTO}|from|at) ${MY}?`);

/** "… added to my list" and its like, which come just before the destination. */
export const BEING_ADDED = phrase(`
  ((and (i)?)? (need|want) (it|them|that|some|more))? (needs?|gets?|is|are|should|has|have)? (to)? (be|go|goes|get)? (added|put|listed|included|placed|written|marked) (down)? (on (it|there))? $ | (on|to) (it|there) $ | (isn't|aren't|is not|are not|is|are) (already|currently)? $ |
  (goes|go|is|are|needs to go|need to go|should go|should be|needs to be) $ | to (be|go) $ |
  if (it's|they're|it is|they are) not (already)? (on (it|there)|there) (already|yet)? $ | by (putting|adding) (it|that) $`);

/** Asks whether a thing is on a list already; the request to add it follows. */
export const LIST_QUESTION = phrase(`
  (can (!you|i|we) | could (!you|i|we|do|use) | do (i|we) (already)? have | did (i|we) (already)? (put|add) | is there | are there | is | are | ((check|see) (to see)?)? (if|whether) (i (don't|do not)? have)? | make sure (that)? (i have|there's)? |
  (i|we) (need|want|would like) (to have)? | i'd like (to have)? | have | get | be sure | ensure) (any|some)?`);

/** Conditions and reasons after the name of a list: "… if it isn't there already". */
export const LIST_AFTERTHOUGHT = phrase(`
  (if|unless|in case) (not|so|i|we|it|it's|they|they're|there|there's|you|that|that's) _* $ | (as|since|because) (i|we|i'm|we're|it|it's|they) _* $ | (i'm|we're|i am|we are) (all)? out _* $ | (please|then|and)* (add|put) (it|them|some|that|one) (on|there|on there|please|for me)* $ | (already|yet) $`);

/** Where and when the shopping is done, which says nothing about the thing. */
export const SHOPPING_TRIP = phrase(`
  (from|at|in) (the)? (grocery|corner)? (store|shop[s]|supermarket|market|grocery) | on (the|my|our|your) way (home|back|in)? (from work)? |
  (when|while|next time|if) (i|we|you|i'm|we're|you're) (go|are|am)? (to|at|in)? (the)? (grocery)? (shopping|store|shop[s]|supermarket|out|there) |
  later (on)? | again | already | left | soon | in the (house|fridge|pantry)`);

export const ERRAND_PLACE = phrase(`
  the? (post office | bank | pharmacy | chemist['s] | library | dry cleaner[s] | dry cleaner's | dry cleaning | cleaners | gas station | petrol station | car wash | atm | dmv | tip | dump |
  (hardware|grocery|pet|liquor|bottle|charity|drug|book|thrift|bike|phone) (store|shop) | recycling (center|centre) | butcher['s] | bakery | barber | tailor | cobbler | key cutting | shoe repair | oil change | laundromat | launderette | bottle (bank|depot) | garden (center|centre) | vet | gym | ups | fedex |
  costco | target | walmart | ikea | home depot | goodwill | cvs | walgreens)`);

/** Lists whose entries are titles or ideas, not goods. */
export const LISTS_OF_TITLES =
  /book|read|film|movie|watch|show|\btv\b|song|music|album|podcast|name|idea|guest|invite|restaurant|place|game|bucket|meal|recipe/i;
