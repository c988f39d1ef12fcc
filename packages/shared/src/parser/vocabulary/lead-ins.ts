import { phrase } from '../words/phrase';

const ADVERB = `(really|just|also|still|probably|definitely|actually|finally|maybe|totally|seriously|basically|honestly|
  absolutely|literally|desperately|urgently|like|kind of|kinda|do (=need|have to|want)|so|please|quickly|then)`;
const WE = `((i|we) ${ADVERB}*)`;
const WE_ARE = `((i'm|we're|were|i am|we are) ${ADVERB}*)`;
const WE_HAVE = `((i've|we've|i have|we have) ${ADVERB}*)`;
const HEDGE = '(i (think|guess|suppose|reckon|know) | maybe | perhaps)';
const A_REMINDER = `(me|us)? (up)? (a|an|one|another|the|my)? (new|quick|little|recurring|repeating|repeated|calendar|<when>|alarm and a)*
  (reminder[s]|remind|alert|notification|alarm|heads-up|heads up|nudge|ping) (alarm|notification|alert|message)? (up|set up|set|made)?`;
const MAKE =
  '(set|setup|make|create|add|put|give|send|schedule|program|leave|get|have|need|want|place|do|enter|start|issue|open|shoot|drop|pop|stick|log)';

export const POLITE = phrase(`
  please (do (=remind|add|put|set))? | kindly | just | (can|could) (=remind|add|put|set|help) | (hey|hi|okay)? (siri|alexa|google|cortana|olly|assistant|computer) (=please|can|could|remind|set|add|put|i|create|schedule|make|book|mark|tell|give|note|notify|<when>) |
  (if|is it possible|do you think)? (can|could|will|would) you (please|also|just|kindly|maybe)* (be (willing|able|so kind as) to|mind)? |
  (if|do you think|i was hoping|i wonder if|is there any way) you (can|could|would) | is it possible (for you)? to |
  (i|we) (would like|want|need|would love) (for)? you to | (i'd|we'd) (like|love) (for)? you to | do me a (favor|favour) and? | go ahead and | i'd (love|like|appreciate) it if you (could|would)? | if you (don't|wouldn't) mind | (when|if) you (get|have) a (chance|sec|second|minute|moment) |
  help (me to?)? (=remind|set|remember|add|put|create|make|schedule) |
  (maybe? (can|could|may) (we|i) | maybe? (we|you) (can|could) | let's | how about (we|you)?) (please|also)? (=add|put|set|schedule|make|create|get _{1,4} (on|onto) (the|my|our) _{0,2} list|get a reminder|have a reminder)`);

/** The speaker calls what follows a to-do. */
export const TO_DO = phrase(`
  (${HEDGE}? ${WE} ((will|would|might|may) ${ADVERB}?)? (need to|have to|have got to|got to|gotta|hafta|needa|must (not forget to)?|mustn't forget to|should|ought to|had better|better|
    want to|wanna|would like to|plan to|promised to|meant to|forgot to|can't forget to|keep (forgetting|meaning) to) |
  ${HEDGE}? (i've|we've) ${ADVERB}* (got to|gotta|been meaning to|to) | ${HEDGE}? (i'll|we'll) ${ADVERB}* (need|have) to | (i'd|we'd) (better|like to) |
  ${HEDGE}? ${WE_ARE} (supposed to|meant to|(going to|gonna) (need|have) to) |
  ${ADVERB}* (gotta | need to | (have|got) to (!be) | must (!be|have) | should (=really|probably|also)) |
  (${WE}? (don't|do not|can't|mustn't|must not) (let me)? forget <when>? (to|that? (=i|we) )) | remember <when>? to | (make|be) sure (to|that? (i|we|you) (don't forget to|remember to|(!have|are|can|don't))) | (keep|stop) me from forgetting (to)? |
  note to self to | (todo|to do|task) (=<when>|is)? $ | (add|create|make|new) (a|an)? (new)? (task|todo|to do) (to|for|called)? (!list) | it's time to)
  ${ADVERB}*`);

/** The speaker asks to be reminded. */
export const REMINDER = phrase(`
  ((remind|alert|notify|ping|nudge|warn|remember|buzz|prompt) (me|us) (again)? | tell me (=later|to|<when>|when|about) | let me know | remind (=to|that|about|of|<when>) |
    (i|we) (need|want|have|would like|must|should) to? (be|get) (reminded|notified|alerted|told) | i'd like to (be|get) (reminded|notified|alerted) |
    (i|we) (need|want|will need) reminding | give (me|us) (=<when> $) | (be|get) (reminded|notified|alerted) | i (don't|do not) want to (forget|miss) |
    (${WE} (need|want|would like|could use) | i'd like | can i (get|have) | (how|what) about | ${MAKE}) ${A_REMINDER} |
    (a|new)? <when>? reminder[s] | (don't|do not) (let me)? forget (about)?)
  (please | later (on)? | again | for (me|us|myself) | <when> | and (alert|remind|notify) me | to (remind|alert|tell|notify) me | (reminding|telling) me | set)*
  (too (=_ (the|my)) | when it's time (to|for) | when it is time (to|for) | so (that)? i (don't forget|remember) to | to | about | of | that (says)? | for | on | regarding | saying | called | titled)?`);

export const NOTE = phrase(`
  (quick|a|side|mental|new|another)? note (to (my)? self | to myself)? (that|down that?)? (!from|for|on|about|card[s]|book|pad|the time) |
  (make|take|add|create|leave|write|save|keep) (a|this)? (quick|mental|new)? (note|not (=of)) (to (self|myself))? (that|of|about|saying)? (!to|for) |
  (write|jot|put|take) (this|that)? down that | jot (this|that)? down | write (this|that) down | (remember|keep in mind|bear in mind) that |
  for (the record|future reference|reference) | fyi | (random|quick|just a) thought | just so i remember`);

/** "I have …": left out of a dated title. */
export const HAVING = phrase(`
  (${WE} (have got|have|got|will have|will be having) | (i've|we've) ${ADVERB}* got | i'll have | ${WE_ARE} having | there's | there (is|will be) | got (=a|an|meeting|class|appointment)) (!to) |
  ${WE_ARE} (going to|gonna) (=have) have | (${WE_ARE}|${WE} will be|i'll be) (=meeting|seeing|having|going|taking|picking|flying|visiting)`);

/** Verbs that put something on a list or a calendar. */
export const ADDING_SOURCE = `(add|put|include|insert|throw|stick|pop|chuck|toss|place|list|write|jot|mark|note|enter|save|append|tack|log|record|
  adding|putting|schedule|set|pencil|block|create|make|book|update|slap|bung)`;
export const ADDING = phrase(
  `${ADDING_SOURCE} (!sure) (down|in (!<when>)|on (!<when>)|up|off|out)? (that (=i|we|there))? | replace _{1,3} with | swap _{1,3} for`,
);

/** Makes an event of a dated thought: "schedule …", "create an event for …". */
export const SCHEDULING = phrase(`
  (schedule|create|add|make|set|put|new|enter|book|mark) (up|in)? (me)? (a|an|the|this)? (new|calendar|recurring|repeating|<when>)* (event|entry) (reminder)? <when>*
    (for|called|titled|named|about|of|that|to|as|saying)? (!with|at|$) |
  (calendar|diary) (entry|event) (for)? | calendar (=<when>) | (can|could) my calendar (have|show) | put me down for |
  make (room|time) <when>+ for | (let my calendar know|tell my calendar|(i (want|need)|make|have) my calendar to? (show|say|have)) (that)? | (pencil|slot|squeeze) (me)? in | (block (off|out)|set aside (=time|<when>)) (time)? <when>* (for|to)? | (mark|flag|set|save|reserve|block) (down)? <when>+ (down)? (as|for) | mark (down)? that | save the date <when>* for?`);

/** Left out before the name of an occasion: "set up a meeting". */
export const ARRANGING = phrase(
  '(schedule|add|set|setup|put|create|make|book (!club)|mark|arrange|plan|enter) (up|in|down)? (me)? <when>? (a|an|one)? new?',
);

const MORE = `(some more|more|some|any)?`;

/** Shopping for something. */
export const BUYING = phrase(`
  ((go|run|head|pop|stop|swing) (to|by|at|into) (the)? (grocery)? (store|shop[s]|supermarket|market|grocery) (and|to|for) | go and?)?
  (buy|get|grab|pick up|pick-up|pickup|purchase|restock (on)?|stock up on|shop for|replenish) (me|us)? ${MORE} |
  (go|run|head|pop|stop|swing) (to|by|at|into) (the)? (grocery)? (store|shop[s]|supermarket|market|grocery) for`);

export const NEEDING = phrase(`
  ${WE_ARE} needing ${MORE} | (${HEDGE}? ${WE} (will|might)? | (i'll|we'll) ${ADVERB}* | ${WE_ARE} (gonna|going to))? (need (!to|you)|could (use|do with)) ${MORE}`);

/** Having run out of something, which makes it a supply even when the lexicon does not know it. */
export const RUNNING_OUT = phrase(`
  ${HEDGE}? ((${WE_ARE}|${WE_HAVE}|${WE})? (all|almost|nearly|completely|about|fresh|about to)* ((running|run|ran) (out of|low on|short (on|of)) | (getting)? low on) |
  (${WE_ARE} (all|almost|nearly|completely|about|fresh)* | we? (all|almost|nearly)?) (out of|outta) (!town|time|office|the (office|house|way|blue|country)|ideas|money|luck|here|it|curiosity|nowhere|all|shape|work|school))`);

export const LACKING = phrase(`
  ${WE_HAVE} (got)? no (more)? | ${WE} (don't have|haven't got|do not have) (any more|anymore|any)? | (there's|there is|there are) no (more)? | no more |
  ${WE} (used|finished|ate|drank) (up)? (the last of|all of?|the last)? (=the) | ${WE_ARE} down to (our|the|my) last`);

/** Closing words that add nothing to a title. */
export const SIGN_OFF = phrase(`
  (please | thanks | thank you | for me | as well | too | also | again please | okay | yeah | i (think|guess|suppose) | or (something|whatever) (like that)? |
  and (stuff|things) (like that)? | at some point | if (you (can|could|would|don't mind)|possible) | (i would|i'd) appreciate (it|that) | (will|would|can|could) you |
  so (that)? i (don't|won't) forget (it|about it)? | (that|it) would be (great|nice|helpful) | for sure | you know | like seriously | seriously | though |
  and? (stick|pop|chuck) (it|that) | to be (set|scheduled|added) | and? (set|add|save|schedule|mark) (it|that|this|the event) (up|down)? | and? then? read (it|the list) (back|out) (to me)? | and? (set|create|add|make) a? reminder | like)+ $`);
