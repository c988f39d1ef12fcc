import type { Item } from '@organizer/shared';
import { firstFew, inOrder, type GroupName, type Groups, type Placed } from './groups';

export type HeadedGroup = Exclude<GroupName, 'earlier'>;

/** How many rows a group shows before it folds the rest: together, about one screen. */
const FIRST_ROWS: Record<GroupName, number> = { today: 3, earlier: 0, upcoming: 2, undated: 2, notes: 1 };
/** An Inbox with no more rows than this fits on the screen as it is. */
const FEW_ROWS = 8;

type CardContent =
  | { kind: 'item'; item: Item; group: GroupName }
  | { kind: 'more'; group: GroupName; count: number; isOpen: boolean }
  | { kind: 'move-earlier'; tasks: Item[] }
  | { kind: 'clear-day' };

/** One line of the Inbox's list. */
export type InboxLine = { key: string } & (
  | { kind: 'heading'; group: HeadedGroup; count: number; isFolded: boolean }
  | (CardContent & { isFirst: boolean; isLast: boolean })
);

export interface InboxView {
  folded: readonly string[];
  expanded: readonly GroupName[];
  /** These are shown wherever they fall in their group. */
  justSaved: ReadonlySet<string>;
}

function visibleRows(all: Placed[], count: number, justSaved: ReadonlySet<string>): Placed[] {
  const saved = justSaved.size === 0 ? [] : all.filter(({ item }) => justSaved.has(item.id));
  return inOrder([...new Set([...(count === 0 ? [] : firstFew(all, count)), ...saved])]);
}

const rowCount = ({ today, upcoming, undated, notes }: Groups): number =>
  today.length + upcoming.length + undated.length + notes.length;

function groupContent(groups: Groups, group: GroupName, { expanded, justSaved }: InboxView): CardContent[] {
  const all = groups[group];
  const toRows = (rows: Placed[]): CardContent[] => rows.map(({ item }) => ({ kind: 'item', item, group }));
  const few = visibleRows(all, FIRST_ROWS[group], justSaved);
  const hidden = all.length - few.length;
  const isOpen = expanded.includes(group);
  if (group === 'earlier') {
    if (all.length === 0) return [];
    const fold: CardContent = { kind: 'more', group, count: all.length, isOpen };
    if (!isOpen) return [fold, ...toRows(few)];
    return [fold, { kind: 'move-earlier', tasks: all.map(({ item }) => item) }, ...toRows(inOrder(all))];
  }
  // A line that says "1 more" would take the room of the row that it hides.
  if (hidden <= 1 || rowCount(groups) <= FEW_ROWS) return toRows(inOrder(all));
  const fold: CardContent = { kind: 'more', group, count: hidden, isOpen };
  if (!isOpen) return [...toRows(few), fold];
  // The fold stays where it was tapped, so that a second tap closes it again.
  const shown = new Set(few);
  return [...toRows(few), fold, ...toRows(inOrder(all.filter((each) => !shown.has(each))))];
}

function keyOf(content: CardContent): string {
  if (content.kind === 'item') return content.item.id;
  return content.kind === 'more' ? `more ${content.group}` : content.kind;
}

/** Empty when there is nothing open at all. Today is there otherwise, even when it is clear. */
export function inboxLines(groups: Groups, view: InboxView): InboxLine[] {
  if (rowCount(groups) + groups.earlier.length === 0) return [];
  return (['today', 'upcoming', 'undated', 'notes'] as const).flatMap((group): InboxLine[] => {
    const parts: GroupName[] = group === 'today' ? ['today', 'earlier'] : [group];
    const count = groups[group].length;
    if (count === 0 && group !== 'today') return [];
    const isFolded =
      view.folded.includes(group) && !groups[group].some(({ item }) => view.justSaved.has(item.id));
    const heading: InboxLine = { key: group, kind: 'heading', group, count, isFolded };
    if (isFolded) return [heading];
    const contents = parts.flatMap((part) => groupContent(groups, part, view));
    if (count === 0) contents.unshift({ kind: 'clear-day' });
    const last = contents.length - 1;
    return [
      heading,
      ...contents.map((content, index) => ({
        ...content,
        key: keyOf(content),
        isFirst: index === 0,
        isLast: index === last,
      })),
    ];
  });
}
