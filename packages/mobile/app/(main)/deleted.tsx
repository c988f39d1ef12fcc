import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { DeletedList } from '@/components/item/DeletedList';

export default function DeletedScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Recently deleted" />
      <DeletedList />
    </Screen>
  );
}
