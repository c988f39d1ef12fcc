import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '@/components/ui/CardRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { DraftCard } from '@/hooks/queries/useDraft';
import type { ListChoice } from '@/hooks/queries/useListChoices';
import { useAlreadyListed } from '@/hooks/queries/useReview';
import { cardStyles } from './card-styles';
import type { CardTools } from './card-tools';
import { CardTitle } from './CardTitle';

interface EntryLineProps {
  card: DraftCard;
  isListed: boolean;
  tools: CardTools;
}

const EntryLine = memo(function EntryLine({ card, isListed, tools }: EntryLineProps): ReactElement {
  const { actions, control } = tools;
  return (
    <View style={cardStyles.line}>
      <CardTitle
        card={card}
        control={control}
        actions={actions}
        remark={isListed ? 'already on the list' : undefined}
      />
      <IconButton
        icon="close"
        color="thirdText"
        label={`Delete ${card.title}`}
        onPress={() => actions.remove([card])}
      />
    </View>
  );
});

interface EntriesCardProps {
  list: ListChoice;
  entries: DraftCard[];
  tools: CardTools;
}

/** Everything that goes on one list. */
export function EntriesCard({ list, entries, tools }: EntriesCardProps): ReactElement {
  const listed = useAlreadyListed(list, entries);
  return (
    <CardRow role="group" aria-label={list.name} style={cardStyles.card}>
      <View style={[cardStyles.line, styles.heading]}>
        <Text strong style={styles.name}>
          {list.name}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          label={`More for ${list.name}`}
          onPress={() => tools.openMenu({ ids: entries.map(({ id }) => id), step: 'menu' })}
        />
      </View>
      {entries.map((card, index) => (
        <EntryLine key={card.id} card={card} isListed={listed[index] === true} tools={tools} />
      ))}
    </CardRow>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' }, name: { flex: 1 } });
