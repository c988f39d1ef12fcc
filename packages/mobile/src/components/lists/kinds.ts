import type { ListKind } from '@organizer/shared';
import type { IconName } from '@/components/ui/Icon';

interface KindWords {
  label: string;
  detail: string;
  icon: IconName;
  /** Where ticked entries go. */
  basket: string;
  /** Something to say or type into an empty list. */
  example: string;
}

export const KINDS: Record<ListKind, KindWords> = {
  grocery: {
    label: 'Grocery',
    detail: 'Sorted by aisle',
    icon: 'basket-outline',
    basket: 'In the basket',
    example: 'milk, six eggs and bread',
  },
  errand: {
    label: 'Errand',
    detail: 'Stops in the order you make them',
    icon: 'walk-outline',
    basket: 'Done',
    example: 'post the parcel, then return the books',
  },
  general: {
    label: 'General',
    detail: 'Packing, gifts, anything else',
    icon: 'list-outline',
    basket: 'Done',
    example: 'passport, charger, sun hat',
  },
};
