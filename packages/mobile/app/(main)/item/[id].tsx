import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ItemDetail } from '@/components/item/ItemDetail';
import { MissingItem } from '@/components/item/MissingItem';
import { useItem } from '@/hooks/queries/useItem';

export default function ItemScreen(): ReactElement {
  const item = useItem(useLocalSearchParams<{ id: string }>().id);
  return item?.deletedAt === null ? <ItemDetail key={item.id} item={item} /> : <MissingItem deleted={item} />;
}
