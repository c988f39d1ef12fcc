import type { ReactElement } from 'react';
import { ChipRow } from '@/components/editors/ChipRow';
import { ListChoices } from '@/components/editors/ListChip';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CardActions } from '@/hooks/mutations/useCardActions';
import type { DraftCard } from '@/hooks/queries/useDraft';
import { splittableWords } from '@/hooks/queries/useReview';
import type { MenuState } from './card-tools';

interface CardMenuProps {
  menu: MenuState;
  cards: DraftCard[];
  actions: CardActions;
  onChange: (menu: MenuState | null) => void;
}

/** What can be done with one card, or with all the entries for a list. */
export function CardMenu({ menu, cards, actions, onChange }: CardMenuProps): ReactElement | null {
  const chosen = cards.filter(({ id }) => menu.ids.includes(id));
  const [card] = chosen;
  if (!card) return null;
  const close = (): void => onChange(null);
  const goTo = (step: MenuState['step']) => () => onChange({ ...menu, step });
  const finish = (action: () => void) => (): void => {
    close();
    action();
  };
  const isOne = chosen.length === 1;
  const isEntry = card.type === 'entry';
  const words = splittableWords(card);

  switch (menu.step) {
    case 'split':
      return (
        <Sheet title="Split before…" onClose={close}>
          <ChipRow>
            <Text variant="detail" strong color="secondText">
              {words[0]}
            </Text>
            {words.slice(1).map((word, index) => (
              <Chip
                key={index}
                label={word}
                aria-label={`Split before ${word}`}
                onPress={finish(() => actions.split(card, index + 1))}
              />
            ))}
          </ChipRow>
        </Sheet>
      );
    case 'merge':
      return (
        <Sheet title="Merge with" onClose={close}>
          {cards.map((other, index) => {
            const merge = (): void =>
              index < cards.indexOf(card) ? actions.merge(other, card) : actions.merge(card, other);
            return other !== card && <Choice key={other.id} label={other.title} onPress={finish(merge)} />;
          })}
        </Sheet>
      );
    case 'list':
      return (
        <Sheet title="Which list?" onClose={close}>
          <ListChoices
            offersUnmade
            list={isEntry ? card.list : null}
            onChange={(list) => finish(() => actions.makeEntries(chosen, list))()}
          />
        </Sheet>
      );
    case 'pick':
      return (
        <Sheet title="Which one?" onClose={close}>
          {chosen.map(({ id, title }) => (
            <Choice key={id} label={title} onPress={() => onChange({ ids: [id], step: 'menu' })} />
          ))}
        </Sheet>
      );
    case 'menu':
      return (
        <Sheet title={isOne ? card.title : (card.list?.name ?? '')} onClose={close}>
          {!isOne && <Choice label="Change just one" icon="create-outline" onPress={goTo('pick')} />}
          {isEntry && (
            <Choice
              label={isOne ? 'Make it a task' : 'Make them tasks'}
              icon="checkmark-circle-outline"
              onPress={finish(() => actions.makeTasks(chosen))}
            />
          )}
          {isEntry && <Choice label="Move to another list" icon="basket-outline" onPress={goTo('list')} />}
          {isOne && words.length > 1 && <Choice label="Split" icon="cut-outline" onPress={goTo('split')} />}
          {isOne && cards.length > 1 && (
            <Choice label="Merge" icon="git-merge-outline" onPress={goTo('merge')} />
          )}
          <Choice
            label={isOne ? 'Delete' : 'Delete all'}
            icon="trash-outline"
            onPress={finish(() => actions.remove(chosen))}
          />
        </Sheet>
      );
  }
}
