import type { List } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { ListSharing } from '@/components/sharing/ListSharing';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { movableEntries } from '@/hooks/lists/lines';
import { useArrangement } from '@/hooks/lists/useArrangement';
import { useListNews } from '@/hooks/lists/useListNews';
import { useEntry } from '@/hooks/queries/useLists';
import { space } from '@/theme/scale';
import { AddBar } from './AddBar';
import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { ListProgress } from './ListProgress';
import { ListSheet } from './ListSheet';

export function ListDetail({ list }: { list: List }): ReactElement {
  const { arrangement, tidy, toggleBasket } = useArrangement(list);
  const [isEditing, setEditing] = useState(false);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [chosenId, setChosenId] = useState('');
  const chosen = useEntry(chosenId);
  useListNews(list.id);
  const footer = isEditing ? (
    <Button label="Done" onPress={() => setEditing(false)} />
  ) : (
    <AddBar list={list} />
  );
  return (
    <Screen footer={footer}>
      <TopBar title={list.name}>
        <ListSharing list={list} />
      </TopBar>
      <ListProgress list={list} arrangement={arrangement} tidy={tidy}>
        <IconButton icon="ellipsis-horizontal" label="List options" onPress={() => setMenuOpen(true)} />
      </ListProgress>
      <EntryList
        list={list}
        arrangement={arrangement}
        toggleBasket={toggleBasket}
        isEditing={isEditing}
        onOptions={setChosenId}
      />
      <View style={styles.floating}>
        <LastUpdated style={styles.atEnd} />
      </View>
      {isMenuOpen && (
        <ListSheet list={list} onEditEntries={() => setEditing(true)} onClose={() => setMenuOpen(false)} />
      )}
      {chosen && (
        <EntrySheet
          entry={chosen}
          list={list}
          neighbours={movableEntries(arrangement)}
          onClose={() => setChosenId('')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Over the rows and away from their words, so that losing the signal moves and hides nothing.
  floating: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.sm,
    pointerEvents: 'none',
  },
  atEnd: { alignSelf: 'flex-end' },
});
