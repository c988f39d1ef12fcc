import type { Entry, List, Member } from '@organizer/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/sharing/Avatar';
import { CardRow } from '@/components/ui/CardRow';
import { Icon } from '@/components/ui/Icon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import type { EntryLine } from '@/hooks/lists/lines';
import { putBack, toggleEntry } from '@/hooks/mutations/entry-actions';
import { useEntry } from '@/hooks/queries/useLists';
import { useProfile } from '@/hooks/queries/useProfile';
import { size, space } from '@/theme/scale';
import { DragHandle } from './DragRail';
import { EntryWords } from './EntryWords';

const MARK_SIZE = 28;

interface EntryRowProps extends Pick<EntryLine, 'placed' | 'isFirst' | 'isLast' | 'drag'> {
  list: List;
  isEditing: boolean;
  onOptions: (entryId: string) => void;
}

/** One entry. Whatever happens to the entry, the row keeps its place and its height. */
export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactElement {
  const { placed, isFirst, isLast, drag, list, isEditing, onOptions } = props;
  const current = useEntry(placed.id);
  const entry = current ?? placed;
  const isRemoved = current?.deletedAt !== null;
  const { id: userId } = useProfile();
  // Someone else's new wording is drawn on one line over the old, which goes on holding the row's height.
  const hasChanged = entry.text !== placed.text || entry.addedBy !== placed.addedBy;
  const adderOf = ({ addedBy }: Entry): Member | undefined =>
    addedBy === userId ? undefined : list.members.find((member) => member.userId === addedBy);
  const content = (shown: Entry, numberOfLines?: number): ReactElement => (
    <>
      <EntryWords
        text={shown.text}
        showsAmount={list.kind === 'grocery'}
        isStruck={entry.checked || isRemoved}
        numberOfLines={numberOfLines}
      />
      {shown.addedBy !== userId && <Avatar name={adderOf(shown)?.displayName ?? ''} />}
    </>
  );
  const adder = adderOf(entry)?.displayName;
  const openOptions = (): void => onOptions(entry.id);

  const ticking: TapProps = {
    role: 'checkbox',
    'aria-label': entry.text,
    'aria-checked': entry.checked,
    accessibilityHint: adder && `Added by ${adder}`,
    onPress: () => toggleEntry(entry),
    onLongPress: openOptions,
    accessibilityActions: [{ name: 'longpress', label: 'Edit' }],
    onAccessibilityAction: openOptions,
  };
  const editing: TapProps = { 'aria-label': `Edit ${entry.text}`, onPress: openOptions };
  const removed: TapProps = {
    'aria-label': `${entry.text} was removed. Put back`,
    onPress: () => putBack(entry),
  };
  const mark = isRemoved ? 'remove' : entry.checked ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={[styles.card, drag === 'lifted' && styles.unseen]}>
      <Tap {...(isRemoved ? removed : isEditing ? editing : ticking)} style={styles.row}>
        <View style={styles.slot}>
          {isEditing && !isRemoved ? (
            <Icon name="create-outline" color="accent" />
          ) : (
            <Icon name={mark} size={MARK_SIZE} color={mark === 'checkmark-circle' ? 'accent' : 'thirdText'} />
          )}
        </View>
        <View style={styles.words}>
          <View aria-hidden={hasChanged} style={[styles.content, hasChanged && styles.unseen]}>
            {content(placed)}
          </View>
          {hasChanged && <View style={[StyleSheet.absoluteFill, styles.content]}>{content(entry, 1)}</View>}
        </View>
      </Tap>
      {isEditing && drag && <DragHandle />}
    </CardRow>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  slot: { width: MARK_SIZE, alignItems: 'center' },
  words: { flex: 1 },
  unseen: { opacity: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
