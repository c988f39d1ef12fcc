import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { ListDetail } from '@/components/lists/ListDetail';
import { Button } from '@/components/ui/Button';
import { useList } from '@/hooks/queries/useLists';

export default function ListScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useList(id);
  if (list) return <ListDetail key={id} list={list} />;
  return (
    <Screen>
      <TopBar />
      <Blank
        title="This list isn’t here"
        hint="It was deleted, is no longer shared with you, or has not reached this device yet."
      >
        <Button variant="link" label="See your lists" onPress={() => router.dismissTo('/lists')} />
      </Blank>
    </Screen>
  );
}
