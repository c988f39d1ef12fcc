import * as itemActions from '@/stores/item-actions';

export function useItemActions(): typeof itemActions {
  return itemActions;
}
