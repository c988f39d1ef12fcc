import type { ItemType } from '@organizer/shared';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '@/components/editors/ChipRow';
import { ListChip } from '@/components/editors/ListChip';
import { TimingChips } from '@/components/editors/TimingChips';
import { TypeChip } from '@/components/editors/TypeChip';
import { CardRow } from '@/components/ui/CardRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { DraftCard } from '@/hooks/queries/useDraft';
import { useProfile } from '@/hooks/queries/useProfile';
import { useDateQuestion } from '@/hooks/queries/useReview';
import { useToday } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/usePalette';
import { formatBothZones } from '@/lib/format-schedule';
import { isDated } from '@/lib/timing-edits';
import { space } from '@/theme/scale';
import { cardStyles } from './card-styles';
import type { CardTools } from './card-tools';
import { CardTitle } from './CardTitle';
import { Question } from './Question';

interface ItemCardProps {
  card: DraftCard;
  type: ItemType;
  /** How many notes in this Review sound like actions, if this is one of them. */
  actionLikeCount: number;
  tools: CardTools;
}

export const ItemCard = memo(function ItemCard({
  card,
  type,
  actionLikeCount,
  tools,
}: ItemCardProps): ReactElement {
  const { actions, control, openMenu, acceptAsTasks } = tools;
  const styles = useStyles();
  const { title, body, timing, list } = card;
  const { homeZone } = useProfile();
  const today = useToday();
  const question = useDateQuestion(card);
  const bothZones = type !== 'note' && isDated(timing) && formatBothZones(timing, homeZone, today);
  return (
    <CardRow role="group" aria-label={title} style={cardStyles.card}>
      <View style={cardStyles.line}>
        <CardTitle card={card} control={control} actions={actions} />
        <IconButton
          icon="ellipsis-horizontal"
          label={`More for ${title}`}
          onPress={() => openMenu({ ids: [card.id], step: 'menu' })}
        />
      </View>
      {body !== null && (
        <Text variant="detail" color="secondText" numberOfLines={4} style={styles.remark}>
          {body}
        </Text>
      )}
      <ChipRow>
        <TypeChip
          type={type}
          onChange={(chosen) => actions.setType(card, chosen)}
          onMakeEntry={() => openMenu({ ids: [card.id], step: 'list' })}
        />
        <TimingChips type={type} timing={timing} onChange={(chosen) => actions.setTiming(card, chosen)} />
        <ListChip offersUnmade list={list} onChange={(chosen) => actions.setList(card, chosen)} />
      </ChipRow>
      {bothZones && (
        <Text variant="detail" color="secondText" style={styles.remark}>
          {bothZones}
        </Text>
      )}
      {question && (
        <Question
          style={styles.question}
          text={question.text}
          answers={[
            ...question.answers.map((answer) => ({
              label: answer.label,
              onPress: () => actions.setTiming(card, answer.timing),
            })),
            { label: 'No', onPress: () => actions.keepDate(card) },
          ]}
        />
      )}
      {actionLikeCount > 0 && (
        <Question
          style={styles.question}
          text="Sounds like something to do."
          answers={[
            { label: 'Make it a task', onPress: () => acceptAsTasks(card) },
            ...(actionLikeCount > 1
              ? [{ label: `Make all ${actionLikeCount} tasks`, onPress: () => acceptAsTasks('all') }]
              : []),
          ]}
        />
      )}
    </CardRow>
  );
});

const useStyles = themedStyles((palette) => ({
  remark: { paddingVertical: space.xs },
  question: { marginTop: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.hairline },
}));
