import { router } from 'expo-router';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupHeading } from '@/components/common/GroupHeading';
import { CardRow } from '@/components/ui/CardRow';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { HeadedGroup, Inbox, InboxLine } from '@/hooks/queries/useInbox';
import { size, space } from '@/theme/scale';
import { InboxRow } from './InboxRow';
import { MoveEarlier } from './MoveEarlier';

const TITLES: Record<HeadedGroup, string> = {
  today: 'Today',
  upcoming: 'Upcoming',
  undated: 'No date',
  notes: 'Notes',
};

/** Reaches the rows past the list, which would measure them all again if it were redrawn. */
export const InboxContext = createContext<Inbox | null>(null);

interface LineProps<Kind extends InboxLine['kind']> {
  line: Extract<InboxLine, { kind: Kind }>;
  inbox: Inbox;
}

function Heading({ line: { group, count, isFolded }, inbox }: LineProps<'heading'>): ReactElement {
  if (group !== 'today') {
    const onToggle = (): void => inbox.setFolded(group, !isFolded);
    return <GroupHeading title={TITLES[group]} fold={{ isFolded, count, onToggle }} />;
  }
  return (
    <GroupHeading title={TITLES.today}>
      {inbox.hasThingsToDo && (
        <Tap onPress={() => router.navigate('/focus')} style={styles.link}>
          <Text variant="detail" strong color="accent">
            One at a time
          </Text>
        </Tap>
      )}
    </GroupHeading>
  );
}

function More({ line: { group, count, isOpen }, inbox }: LineProps<'more'>): ReactElement {
  const label = `${count} ${group === 'earlier' ? 'from earlier' : 'more'}`;
  return (
    <Tap
      aria-expanded={isOpen}
      aria-label={group === 'earlier' ? label : `${label} in ${TITLES[group]}`}
      onPress={() => inbox.toggleExpanded(group)}
      style={styles.quiet}
    >
      <Text variant="detail" color="thirdText" style={styles.words}>
        {label}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
    </Tap>
  );
}

export function InboxLineView({ line }: { line: InboxLine }): ReactElement | null {
  const inbox = use(InboxContext);
  if (!inbox) return null;
  if (line.kind === 'heading') return <Heading line={line} inbox={inbox} />;
  const { held, now, toggle, toggleExpanded } = inbox;
  return (
    <CardRow isFirst={line.isFirst} isLast={line.isLast}>
      {line.kind === 'item' && (
        <InboxRow item={line.item} isDone={held.has(line.item.id)} now={now} onToggle={toggle} />
      )}
      {line.kind === 'more' && <More line={line} inbox={inbox} />}
      {line.kind === 'move-earlier' && (
        <MoveEarlier
          tasks={line.tasks.filter(({ id }) => !held.has(id))}
          onMoved={() => toggleExpanded('earlier')}
        />
      )}
      {line.kind === 'clear-day' && (
        <View style={styles.quiet}>
          <Text variant="detail" color="thirdText">
            Nothing planned for today
          </Text>
        </View>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', flexShrink: 1 },
  quiet: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
