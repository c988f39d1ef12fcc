import { splitAmount } from '../../groceries/split-amount';
import { thingKey } from '../../groceries/thing-key';
import { textOf } from '../title';
import { clashes, combine } from '../when/when';
import type { Token } from '../words/token';
import { strongerIntent } from './lead-in';
import { keysOf } from './mentions';
import type { Thought } from './thought';

const REACH = 30;
const MORE_DETAIL = /^(about|for|at|to|from|before|with|again)$/;

function saysTheSame(a: Thought, b: Thought): boolean {
  if (a.when && b.when && JSON.stringify(a.when) !== JSON.stringify(b.when) && clashes(a.when, b.when))
    return false;
  const [short, long] = a.words.length <= b.words.length ? [a.words, b.words] : [b.words, a.words];
  const detailAt = long.findIndex(({ word }, index) => index >= short.length - 1 && MORE_DETAIL.test(word));
  const key = keysOf(short).sort().join();
  return (
    key !== '' &&
    (key === keysOf(long).sort().join() ||
      (detailAt > 1 && key === keysOf(long.slice(0, detailAt)).sort().join()))
  );
}

/** The same thing said twice is one card, with whatever the second time added. */
export function dropRepeats(thoughts: Thought[], groceryList: string): Thought[] {
  const kept: Thought[] = [];
  const listed = new Map<string, Token[]>();
  const byFirstKey = new Map<string, Thought[]>();
  for (const thought of thoughts) {
    if (thought.things) {
      thought.things = thought.things.filter((thing) => {
        const text = textOf(thing);
        const key = `${thought.list?.name ?? groceryList} ${thingKey(text)}`;
        const earlier = listed.get(key);
        if (!earlier) listed.set(key, thing);
        else if (splitAmount(text).amount) earlier.splice(0, earlier.length, ...thing);
        return !earlier;
      });
      kept.push(thought);
      continue;
    }
    const key = keysOf(thought.words)[0] ?? '';
    const alike = byFirstKey.get(key)?.slice(-REACH) ?? [];
    const earlier = alike.find((other) => saysTheSame(other, thought));
    if (earlier) {
      earlier.intent = strongerIntent(earlier.intent, thought.intent);
      earlier.when =
        earlier.when && thought.when ? combine(earlier.when, thought.when) : (earlier.when ?? thought.when);
      earlier.detail = [...earlier.detail, ...thought.detail];
      if (keysOf(thought.words).length > keysOf(earlier.words).length) earlier.words = thought.words;
    } else {
      byFirstKey.set(key, [...alike, thought]);
      kept.push(thought);
    }
  }
  return kept;
}
