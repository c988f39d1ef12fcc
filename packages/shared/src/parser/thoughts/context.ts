import { Sign } from '../clauses/joints';
import type { Clause } from '../clauses/split-clauses';
import { CARRY_ON, MUSING, SAVE_IT } from '../vocabulary/revisions';
import { clashes, combine, hasDay, isDate } from '../when/when';
import { phrase } from '../words/phrase';
import { Gap } from '../words/token';
import { Words } from '../words/words';
import { groceriesIn, shoppingAt } from './groceries';
import { strongerIntent } from './lead-in';
import { thingsFor } from './listing';
import { findMention, keysOf } from './mentions';
import { namesOccasion } from './occasions';
import { withoutDates, type Reading } from './read-thought';
import type { Thought } from './thought';

const SAYS_ONLY_WHEN = phrase(`
  (it|it's|that's|that|they're|this|which) (is|are|starts|will be|should be|(needs|has) to be|has to go|expires|closes|ends|goes|runs|lasts)? (due|done|in|out)? $ | due $ |
  (do|repeat|have|make) (it|that|this) (done|repeat|recurring)? $ | (continuous|recurring|repeating) (event)? $ | (remind|alert|tell) (him|her|them) $ |
  (to do|about|of)? (it|that|this|so) (later)? $`);

const NEW_GUESS = phrase('(maybe|probably) (the|my|our)');

const isRemark = ({ intent, when, things, shape }: Thought): boolean =>
  !when && !things && (intent === 'note' || (!intent && shape !== 'action'));

/** "Remind me an hour before", "put that on my list", "it's due Friday": more about the thought before. */
function completes(previous: Thought, reading: Reading, { joint, words: whole }: Clause): boolean {
  if (withoutDates(whole).has(SAVE_IT) && !reading.when) return true;
  const words = new Words(reading.words);
  if (!reading.isEmpty && !words.has(SAVE_IT) && !words.has(SAYS_ONLY_WHEN)) return false;
  const { when, list, intent } = reading;
  const isHeading = reading.place !== undefined && reading.words.length === 0 && joint.gap >= Gap.Stop;
  if (isHeading || (!when && !intent && !list && !words.has(SAVE_IT))) return false;
  if (list && reading.place) {
    Object.assign(
      previous,
      { list },
      previous.things ? {} : thingsFor(new Words(previous.words), list, previous, false),
    );
  } else if (when && previous.when && clashes(previous.when, when)) {
    // "The meeting is at 9, remind me at 8:40" keeps both; the cards work out how early that is.
    if (intent !== 'reminder') return false;
    previous.ringsAt = when;
  } else if (when && !previous.list) {
    const isGrocery = previous.things !== undefined;
    previous.when = combine(previous.when ?? when, when);
    if (isGrocery && isDate(when)) previous.things = undefined;
  }
  previous.intent = strongerIntent(previous.intent, intent);
  return true;
}

/** "… It would be unscripted." A remark joins the note before it, or the body of a task or event. */
function carriesOn(previous: Thought, reading: Reading, { words, joint, chatter }: Clause): boolean {
  const isNewTopic =
    joint.hasAside || joint.gap >= Gap.Line || chatter.some(({ word }) => /^(also|oh|okay)$/.test(word));
  const isNewIdea = words.has(MUSING) && !isRemark(previous);
  if (isNewTopic || isNewIdea || !isRemark(reading) || reading.intent) return false;
  const refersBack = words.has(CARRY_ON) || chatter.some(({ word }) => word === 'but');
  if (!isRemark(previous)) {
    const isComment =
      reading.shape === 'statement' &&
      !words.has(NEW_GUESS) &&
      (refersBack ||
        (/^(i|we)\b/.test(words.word(0)) &&
          (keysOf(words.tokens).length < 3 ||
            /^(it|them|that|him|her)$/.test(words.word(words.length - 1)))));
    if (isComment) previous.detail = [...previous.detail, ...words.tokens];
    return isComment;
  }
  const known = keysOf(previous.words.slice(-40));
  const isSameTopic =
    keysOf(words.tokens).some((key) => key.length > 3 && known.includes(key)) ||
    words.tokens.some(({ word }) => /^(it|them|him)$/.test(word));
  const isIdea =
    new Words(previous.words.slice(0, 8)).has(MUSING) &&
    !words.has(MUSING) &&
    !/^(my|our)$|'s$/.test(words.word(0));
  const isFragment = reading.shape === 'name' && previous.shape === 'statement';
  const isHeaded =
    previous.shape === 'name' && previous.words.length <= 4 && /idea|thought/.test(known.join(' '));
  if (
    !refersBack &&
    !isSameTopic &&
    !isIdea &&
    !isFragment &&
    !isHeaded &&
    !(joint.gap < Gap.Stop && joint.sign < Sign.Sure)
  )
    return false;
  previous.words = [...previous.words, ...chatter, ...words.tokens];
  return true;
}

/** Folds a clause into the thought before it when it has nothing of its own to say. */
export function absorb(previous: Thought | undefined, reading: Reading, clause: Clause): boolean {
  if (!previous || !(completes(previous, reading, clause) || carriesOn(previous, reading, clause)))
    return false;
  previous.span = { start: previous.span.start, end: reading.span.end };
  return true;
}

/** Passes on what still holds from the thought before: its list, its "I need to", its day. */
export function inherit(thoughts: Thought[], reading: Reading, { words, joint, chatter }: Clause): void {
  const previous = thoughts.at(-1);
  if (!previous) return;
  const said = (pattern: RegExp): boolean => chatter.some(({ word }) => pattern.test(word));
  const isListed = !joint.hasAside && (joint.gap < Gap.Stop || said(/^(and|also|then|plus)$/));
  const isBare = !reading.intent && !reading.place && !reading.when;

  const lastList = previous.list;
  if (previous.things && isBare && !reading.list) {
    const isMoreThings =
      reading.shape === 'name' &&
      (isListed || joint.hasAside || words.length <= 3 || reading.things !== undefined);
    const isMoreErrands =
      lastList?.kind === 'errand' &&
      reading.shape === 'action' &&
      isListed &&
      !said(/^oh$/) &&
      !(reading.things && joint.sign > Sign.Link);
    const isAddedToo =
      words.word(0) === 'add' ||
      (lastList?.kind === 'grocery' &&
        joint.sign <= Sign.Link &&
        shoppingAt(words, 0) !== undefined &&
        words.word(0) !== 'we');
    if (
      isMoreThings ||
      isMoreErrands ||
      (isAddedToo && reading.things !== undefined) ||
      words.word(0) === 'add'
    ) {
      const list = lastList ?? { name: '', kind: 'grocery' };
      Object.assign(reading, thingsFor(new Words(reading.words), list, reading, joint.gap === Gap.Bullet), {
        list: lastList,
      });
      return;
    }
  }
  const isToDo = previous.intent === 'todo' || previous.intent === 'reminder';
  if (isListed && !reading.intent && reading.shape === 'action' && isToDo)
    reading.intent = reading.when ? previous.intent : 'todo';
  if (
    isListed &&
    isBare &&
    reading.shape === 'name' &&
    isToDo &&
    previous.shape === 'action' &&
    !previous.things &&
    !reading.things &&
    !groceriesIn(words.tokens)[0]?.isKnown
  ) {
    // "Call Mom and also Dad".
    Object.assign(reading, {
      intent: 'todo',
      shape: 'action',
      words: [...previous.words.slice(0, 1), ...reading.words],
    });
  }
  if (
    joint.gap < Gap.Stop &&
    joint.sign === Sign.Link &&
    reading.when &&
    reading.shape === 'name' &&
    previous.shape === 'action' &&
    /^(the|my)$/.test(words.word(0)) &&
    !namesOccasion(words, 'name')
  ) {
    // "Pay the rent by Friday and the gas bill by Monday".
    Object.assign(reading, {
      shape: 'action',
      words: [...previous.words.slice(0, 1), ...words.tokens.slice(0, 1), ...reading.words],
    });
  }
  if (
    isListed &&
    isBare &&
    reading.shape === 'action' &&
    previous.isDateFirst &&
    previous.shape === 'action' &&
    joint.sign <= Sign.Link &&
    !reading.things
  ) {
    Object.assign(reading, { when: previous.when, isDateFirst: true });
  }
  const isSequel =
    said(/^(then|after|afterwards|same|later)$/) ||
    (reading.isDateFirst && isListed) ||
    (previous.isDateFirst && isListed && !said(/^oh$/) && reading.intent !== 'reminder');
  if (isSequel && reading.when && !hasDay(reading.when))
    reading.follows = thoughts.slice(-3).findLast(({ when }) => when && isDate(when));
  const isAboutEarlier =
    reading.intent === 'reminder' && reading.when?.leadMinutes !== undefined && !isDate(reading.when);
  const earlier = isAboutEarlier ? findMention(thoughts, reading.words)?.thought : undefined;
  if (earlier?.when)
    Object.assign(reading, { words: earlier.words, when: combine(earlier.when, reading.when ?? {}) });
}
