import type { List } from '@organizer/shared';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GroupHeading } from '@/components/common/GroupHeading';
import { useSpeechListId } from '@/hooks/queries/useLists';
import { useProfile } from '@/hooks/queries/useProfile';
import { size, space } from '@/theme/scale';
import { ListCard } from './ListCard';

/** The user's own lists, then those that others have shared. */
export function ListShelf({ lists }: { lists: List[] }): ReactElement {
  const { id: userId } = useProfile();
  const speechListId = useSpeechListId();
  const hasChoice = lists.filter(({ kind }) => kind === 'grocery').length > 1;
  const shelves = [
    { title: 'Your lists', members: lists.filter(({ ownerId }) => ownerId === userId) },
    { title: 'Shared with you', members: lists.filter(({ ownerId }) => ownerId !== userId) },
  ].filter(({ members }) => members.length > 0);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {shelves.map(({ title, members }) => (
        <Fragment key={title}>
          <GroupHeading title={title} />
          {members.map((list, place) => (
            <ListCard
              key={list.id}
              list={list}
              takesSpeech={hasChoice && list.id === speechListId}
              isFirst={place === 0}
              isLast={place === members.length - 1}
            />
          ))}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: size.row } });
