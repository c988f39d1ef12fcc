import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ItemDetail } from '@/components/item/ItemDetail';
import { MissingItem } from '@/components/item/MissingItem';
import { useItem } from '@/hooks/queries/useItem';

export default function ItemScreen(): ReactElement {
  const item = useItem(useLocalSearchParams<{ id: string }>().id);
  // An item deleted here stays on screen while the screen slides away.
  const [isLeaving, setIsLeaving] = useState(false);
  if (!item || (item.deletedAt !== null && !isLeaving)) return <MissingItem deleted={item} />;
  return <ItemDetail key={item.id} item={item} onLeave={() => setIsLeaving(true)} />;
}
