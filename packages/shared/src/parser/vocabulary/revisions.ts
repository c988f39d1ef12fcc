import { phrase } from '../words/phrase';

const THAT = '(that|it|this|those|them) (last)? (one|bit|part|thing)? | the last (one|bit|part|thing)';

/** Takes back the last thing said. */
export const TAKE_BACK = phrase(`
  (scratch|strike|scrap|disregard) (${THAT}) | (never mind|nevermind) (about)? (${THAT})? (=$|i|we|and|oh|okay|also|it's|he|she|they|remind|what|so|just|buy|get|grab|call|add|pick|pay) |
  (forget (about)?|ignore|cancel|delete|skip|remove|undo|erase|don't worry about|don't bother with) (${THAT}) (=$|i|we|and|oh|okay|also|it's|remind|what|so|just|actually) |
  i take that back | don't bother $`);

/** Takes back something by name, whatever came before. */
export const DROP = phrase(`
  (never mind|nevermind|forget|scratch|scrap|strike) (about|what i said about)? (!to) | (don't|do not) (worry about|bother (with|about)?) | no need (for|to) |
  (i|we)? (actually|really)? (don't|do not|no longer) (actually|really)? (need|have to) (to)? (get|buy|any)?`);

/** Takes back something by name only as a second thought, since each is an ordinary request too. */
export const DROP_ON_SECOND_THOUGHT = phrase(`
  (skip|cancel|remove|delete|drop|ditch|lose|leave (out|off)?|take (off|out)?|cross (off|out)?|not|no|hold|don't (get|buy|add)?) |
  (i|we) (already|still|do) (have|got|did|bought) (got)? | (we|i) (have|got) (enough|plenty of)? | (we've|i've) (already|still)? got (enough|plenty of)? | (i|i've|we|we've) already`);

/** Asks for something to come off a saved list, which speech cannot do. */
export const UNLIST = phrase('(remove|delete|erase|take|cross|strike) (off)?');

/** Changes the time or amount of something said before. */
export const CHANGE = phrase(`
  (let's|can you|could you|please|better|i need to)? (make|move|change|push|switch|shift|bump|reschedule|put|set|do|say)`);

/** Gives an earlier thought a new time: "the meeting's at 3", "do the parcel on Monday". */
export const RETIME = phrase(
  "((the|my|that) (_{1,3} is|_{0,2} /.+'s/) (actually|really|now|(been)? (moved|pushed|changed) to?)? | do (the|my) _{1,3}) <when>",
);

/** Asks for the last thing said to be saved, and adds nothing to it. */
export const SAVE_IT = phrase(`
  (if (not|so|i don't|it isn't|it's not|they aren't|they're not) (there|on there)?)? (please|then|can you|could you|will you)*
  ((add|put|set|save|schedule|mark|note|include|write|jot|enter|create|make a note of|remember|record|book) (it|that|this|them|those|some|one|more|(the|an|this|a) (event|date))?
  (down|up|in|on|on there|there|on it|to it)? (on the (corresponding)? date)?)? (please|for me)* $`);

/** Words that carry on the thought before. */
export const CARRY_ON = phrase(`
  it | it's | its | it'd | it'll | that (is|was|way|would|could|should|might|will|means|makes|one) | that's | that'd | that'll | this (is|was|way|would|could|means) |
  he | he's | he'd | he'll | she | she's | she'd | she'll | they | they're | they've | they'd | they'll | his | her | their | those | these |
  because | probably | maybe (!i should|we should) | which | or | otherwise | especially | like | kind of | sort of | something | just (!remembered) | even | mostly | not | with | without |
  you | you'd | each | everyone | everything | nothing | nobody | turns out | same | very | really | super | such | so (much|good|many) | could be | might be | would be | worth`);

/** Openings that begin a note even in unbroken speech. */
export const MUSING = phrase(`
  what if | i (just)? (had|have|got) (an|this|a|another) (great|good|cool|new)? (idea|thought) | (gift|business|story|app|blog|podcast|video|random|new)? idea (for|about) |
  i (just)? (noticed|realized|realised|heard|wonder|was thinking|feel like|learned|found out|read (that|somewhere)) | apparently | turns out |
  it (might|would|could) be (cool|nice|fun|good|great|worth) | wouldn't it be`);
