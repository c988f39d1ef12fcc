import type { CardActions } from '@/hooks/mutations/useCardActions';
import type { DraftCard } from '@/hooks/queries/useDraft';
import type { ReviewControl } from './form';

/** The sheet that is open, and the cards that it is about. */
export interface MenuState {
  ids: string[];
  step: 'menu' | 'split' | 'merge' | 'list' | 'pick';
}

/** What every card needs of the screen. It keeps its identity, so an edit redraws only its own card. */
export interface CardTools {
  actions: CardActions;
  control: ReviewControl;
  openMenu: (menu: MenuState) => void;
  acceptAsTasks: (note: DraftCard | 'all') => void;
}
