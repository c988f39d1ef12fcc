import { anyOf, phrase } from '../words/phrase';
import { wordSet } from '../words/token';

export const FILLER =
  /^(u+[hm]+|e+r+m+|e+h+m*|eish|aiy[ao]h?|oof|ehn|euh+|sh{2,}|a+h+|h+m+|m{2,}|mhm|ugh+|argh+)$/;

/** Fillers that are also real words, so they go only between commas or beside another filler. */
export const SET_OFF_FILLER = phrase(
  "like | er | you know | y'know | kind of | sort of | basically | literally | what's it called | what do you call it | how do you say (it)?",
);

/** Asides that hold no thought and always stand between two thoughts. */
export const ASIDE = phrase(`
  (what|anything) else (is there | was there | was it | do (i|we) need (to do)? | did i (forget|miss))? |
  (let me|let's|lemme) (think|see) (!if|about|whether|what (!else)|how|the|a|my) | (hold|hang) on (a (sec|second|minute))? (!to) |
  (one|1) (more|last|other) thing (is that?)? | (another|last|next|the other) thing (is that?)? (!i|we) |
  (a? few|a couple of?|couple of?) (more|quick)? things (=$|i|we|first|so|okay) |
  (i think|i guess|grand|cool|right)? that's (about|pretty much|basically)? (it|all|everything|the lot|me done) (for (now|<when>))? (i think|i guess|i (need|have|got) $)? (!i can|about|that|she|he|they|we have) |
  (i think|i guess)? that (is|was|should be) (it|all|everything) (for now)? (=$|thanks|thank|okay|bye) |
  before i forget | while (i remember|i'm at it|you're at it|i think of it) | by the way | btw | anyway[s] | anyhow |
  (i)? (almost|nearly) forgot (!to|my|the|about) | brain dump | here (goes|we go) | where was i | where were we | (i think)? we're good $ | so much to do (=$|i|we|okay|so|first) |
  my? (head's|brain's|(head|brain) is) (so)? (full|fried|spinning|mush) | what was (it|i saying|the other thing) |
  did i (already)? (say|mention) (that|it|this) (already)? | i (already)? said that (already)? (=$|okay|and|oh) | that reminds me |
  oh (yeah|yes|right|okay)? and | and also | and oh | oh (yeah|right|also) | after that (!i was|we were) | (there was|there's) something else |
  (just|give me) (a|one) (sec|second) | on top of that | moving on | last but not least | i'm done $ | thank you $ | thanks (so much)? $`);

/** Words that often open a new thought, and sometimes sit inside one. */
export const TURN = phrase(`
  oh (my (god|gosh|goodness|word|days)|dear|boy)? | ooh | okay | also | then | plus | yeah | yep | yup | nah | alright[y] | all right | right then (!and) | righto | haan | acha | accha | achha |
  afterwards | lastly | finally | secondly | thirdly | additionally | shoot (=i|we) | oops | whoops | crap | damn | gosh`);

export const LINK = phrase('and | but | so | as well as');

/** Exclamations and ways of addressing someone, from English as it is spoken around the world. */
const EXCLAMATIONS = wordSet(`
  sure listen look ja em bueno pues vale arre y'all guys dude mate buddy grand lovely perfect shame aye och ach ay oy oi
  right-o rightio okey-dokey jeez geez wow phew yikes blimey crikey lord goodness dang darn yo welp yaar alors bon voila yalla boom separately meanwhile`);

/** Chatter only at the start of a thought, and only when a thought or more chatter follows. */
export const WARM_UP = phrase(`
  right | well | now | yes | no | like | seriously | honestly | basically | first (of all|thing|off|up)? | firstly | second | third |
  next (up)? | done | cool | great | good | bye | thanks | thank you | god | man | you know | i mean | i guess | i don't know | quickly |
  (a? few|a couple of?|couple of?|two|three) things | good morning | ${anyOf(EXCLAMATIONS)} | sweet (as)? | real quick | hear this | for _ sake[s] |
  ((the|that|on the)? same day | later (on)? (that day)?) (=<when>) | wait | hey | hi | hello`);

/** Says that what follows puts right something said before. */
export const SECOND_THOUGHT = phrase(`
  actually | (no|oh) wait | oh no | wait (no|actually) | no (=no|sorry|actually|scratch|not|make|never|nevermind|forget|it's|that's) | sorry (!to|for|about|that|i) |
  i (mean|meant) | or rather | correction | on second thought[s] | wait (!for|until|to|on|a|in|at|and|by|list|time[s])`);

/** Cues for a slip that is put right on the spot: "Marcus, no sorry, Marcia". */
export const REPAIR_CUE_SOURCE = `
  (oh|or)? ((hang|hold) on no+ | no+ (wait|(hang|hold) on|sorry|actually|i mean|i meant|make (that|it))+ | (wait|sorry|actually) (no+|sorry|i mean|i meant) (wait|sorry|i mean|make (that|it))* |
  i (mean|meant) | or rather | correction | oops)`;
export const REPAIR_CUE = phrase(REPAIR_CUE_SOURCE);

/** Cues that are ordinary words as well, so what follows must echo what came before. */
export const FAINT_REPAIR_CUE = phrase(
  '(actually|wait)? make (that|it) | no+ | nah (=not) | sorry | (oh|or)? (actually|wait)',
);

/** Whole clauses that hold no thought. */
export const IDLE_REMARK = phrase(`
  (i (think|guess|forget|forgot|know|don't know|don't remember|can't remember) | (that|this) (is|was) (it|all) | (that's|that is) (right|fine|good|a lot|important|the list) | (that|it) should (do it|be it|cover it|be enough) |
  (i|we) (need|have|should|got|gotta|must) (to)? | i keep forgetting (it|that)? | i (can't|don't) (think of|remember) (anything|what) (else|it was)? | (i know)? there was (something|one more thing|more) (else)? |
  (i'm|i am) (forgetting|missing) something | (am i|what am i) (forgetting|missing) (anything|something)? | did i (forget|miss) (anything|something) | is that (it|all|everything) | nope | nothing (else)? | whatever | (so much|lots|loads|a lot|tons) (to do|going on|on) (<when>)? |
  focus | concentrate | think | breathe | (i)? can't sleep | (big|busy|crazy|long) (day|week|one) (ahead)? | cheers | what (was (that|it)|did i want to say|was i (going to|gonna) say) | i was (going to?|gonna) | real quick | i think we're good | a lot | lots | loads |
  testing (testing)* | is this (thing)? (on|working|recording) | (a|the)? (quick)? (list|brain dump) | it's gone | lost it | i lost my train of thought | it'll come (back)? to me | stop | the end | all done | (read|tell) (it|me) (back|the list|my list) (to me)? | for (now|sure) | please) $`);

/** The first word of every phrase above that can be part of a joint, so most words are passed over at once. */
export const CHATTER_STARTS = wordSet(`
  what anything let let's lemme hold hang one 1 another last next the a couple i that's that before while by btw anyway anyways anyhow
  almost nearly brain here where did oh and after there there's just give on moving i'm thank thanks ooh okay also then plus yeah yep yup nah
  alright alrighty all righto haan acha accha achha afterwards lastly finally secondly thirdly additionally shoot oops whoops crap damn gosh
  hey hi hello but so as right well now yes no like seriously honestly basically first firstly second third done cool great good bye god man
  few real hear sweet for same later my head's brain's ${[...EXCLAMATIONS].join(' ')}
  you quickly two three wait actually sorry or correction`);
