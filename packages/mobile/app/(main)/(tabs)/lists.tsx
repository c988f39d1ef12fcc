import type { ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { ListShelf } from '@/components/lists/ListShelf';
import { NewList } from '@/components/lists/NewList';
import { Icon } from '@/components/ui/Icon';
import { useLists } from '@/hooks/queries/useLists';

export default function ListsScreen(): ReactElement {
  const lists = useLists();
  return (
    <Screen isTab footer={<NewList />}>
      <PageTitle title="Lists" />
      {lists.length > 0 ? (
        <ListShelf lists={lists} />
      ) : (
        <Blank
          title="No lists yet"
          hint="Tap the mic and say “buy milk and eggs”, or start one below."
          figure={<Icon name="basket-outline" size={48} color="accent" />}
        />
      )}
    </Screen>
  );
}
