import { wordSet } from '../words/token';

export const ARTICLES = wordSet('a an the');
export const DETERMINERS = wordSet(
  'a an the my our your his her their its some this these those another any each every all both no',
);
export const SUBJECT_PRONOUNS = wordSet('i we he she they you it there');
export const OBJECT_PRONOUNS = wordSet('it them him her me us that myself everyone everybody everything');

/** A subject and its verb in one word. */
export const CONTRACTIONS = wordSet(`
  i'm i've i'll i'd we're we've we'll we'd he's he'll he'd she's she'll she'd they're they've they'll they'd
  you're you've you'll you'd it's it'll it'd that's that'll that'd there's there'll what's who's here's`);

export const PREPOSITIONS = wordSet(`
  of to for from with without at by about into onto in on over under near behind between among through during
  before after until since per via than as like re regarding toward towards against across inside outside`);

/** These can end a thought: "take the bins out", "put the lamb in". */
export const PARTICLES = wordSet('up out off in on down back over away around through together by along');

/** What follows one of these belongs to the same thought. */
export const SUBORDINATORS = wordSet(`
  that because if when whenever where wherever whether while which who whom whose what why how unless although
  though once before after until since so or nor`);

export const AUXILIARIES = wordSet(`
  is are was were am isn't aren't wasn't weren't has have had hasn't haven't hadn't does did doesn't didn't don't
  will won't would wouldn't can can't could couldn't should shouldn't might must`);

export const ADVERBS = wordSet(`
  really just also still probably definitely actually finally maybe only never always usually often already not
  totally seriously basically honestly literally absolutely eventually quickly apparently sometimes very too even`);

export const ADJECTIVES = wordSet(`
  new old big small little good great bad nice next last other same own quick long short full whole extra spare
  first second third final early late free fresh best main annual weekly monthly daily more few several front
  red blue green black white yellow brown pink grey gray large tiny important urgent upcoming broken cheap`);

export const PEOPLE = wordSet(`
  mom mum mommy mummy mama amma dad daddy papa grandma grandpa granny gran grandad granddad nana nan nanna pop
  abuela abuelo aunt auntie aunty uncle cousin dr doctor mr mrs ms miss professor prof coach everyone`);

/** Words that take "Plus" as part of a name. */
export const PLUS_BRANDS = wordSet(`
  disney paramount espn tv apple discovery walmart amc google canal playstation ps nintendo chatgpt gpt hulu
  fitness news icloud mgm bet iphone one a b c kindle uber prime`);

/** After a word that may be a verb, these show that it is a noun: "phone bill", "oil change". */
export const COMPOUND_ENDS = wordSet(`
  of due bill number charger change filter case bottle results list code password address size fee fees license licence permit`);
