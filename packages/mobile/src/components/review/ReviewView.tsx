import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ActionPair } from '@/components/capture/ActionPair';
import { DiscardButton } from '@/components/capture/DiscardButton';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Text } from '@/components/ui/Text';
import { useAlwaysTasksOffer } from '@/hooks/mutations/useAlwaysTasksOffer';
import { useCardActions } from '@/hooks/mutations/useCardActions';
import { useDraftExits } from '@/hooks/mutations/useDraftActions';
import type { CardGroup, Draft } from '@/hooks/queries/useDraft';
import { isActionLike, useReview } from '@/hooks/queries/useReview';
import { space } from '@/theme/scale';
import type { CardTools, MenuState } from './card-tools';
import { CardMenu } from './CardMenu';
import { EntriesCard } from './EntriesCard';
import { useReviewForm } from './form';
import { ItemCard } from './ItemCard';
import { Question } from './Question';
import { TranscriptFold } from './TranscriptFold';

const CARDS_ON_A_SCREEN = 4;

const keyOf = (group: CardGroup): string => ('item' in group ? group.item.id : (group.entries[0]?.id ?? ''));

export function ReviewView({ draft }: { draft: Draft }): ReactElement {
  const { cards, groups } = useReview(draft);
  const { control, handleSubmit, formState } = useReviewForm(cards, draft.review !== null);
  const actions = useCardActions(draft.id);
  const { save } = useDraftExits(draft.id);
  const { isOffered, offerOnce, answer } = useAlwaysTasksOffer();
  const [menu, setMenu] = useState<MenuState | null>(null);
  const tools = useMemo(
    (): CardTools => ({
      actions,
      control,
      openMenu: setMenu,
      acceptAsTasks(accepted) {
        if (accepted === 'all') actions.makeActionsTasks();
        else actions.makeTasks([accepted]);
        offerOnce();
      },
    }),
    [actions, control, offerOnce],
  );

  const actionLikeCount = cards.filter(isActionLike).length;
  const hasError = formState.submitCount > 0 && cards.some(({ id }) => formState.errors.titles?.[id]);
  const footer = (
    <>
      {isOffered && (
        <Question
          text="Always turn notes like this into tasks?"
          answers={[
            { label: 'Always', onPress: () => answer(true) },
            { label: 'No thanks', onPress: () => answer(false) },
          ]}
        />
      )}
      <ErrorLine message={hasError ? 'A title needs fixing before this can be saved.' : undefined} />
      <ActionPair
        micLabel="Add more"
        onMic={() => router.replace({ pathname: '/capture', params: { draft: draft.id, mode: 'more' } })}
        mainLabel="Save all"
        onMain={handleSubmit(save)}
        isMainDisabled={cards.length === 0}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <TopBar title="Review">
        <DiscardButton draftId={draft.id} />
      </TopBar>
      <FlatList
        data={groups}
        keyExtractor={keyOf}
        initialNumToRender={CARDS_ON_A_SCREEN}
        maxToRenderPerBatch={CARDS_ON_A_SCREEN}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<TranscriptFold draft={draft} />}
        ListEmptyComponent={
          <Text color="secondText" centered style={styles.empty}>
            Nothing to save yet. Add more, or tap your words above to change them.
          </Text>
        }
        renderItem={({ item: group }) =>
          'entries' in group ? (
            <EntriesCard {...group} tools={tools} />
          ) : (
            <ItemCard
              card={group.item}
              type={group.type}
              actionLikeCount={isActionLike(group.item) ? actionLikeCount : 0}
              tools={tools}
            />
          )
        }
      />
      {menu && <CardMenu menu={menu} cards={cards} actions={actions} onChange={setMenu} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The last card can scroll clear of a notice.
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xxl * 2 },
  empty: { padding: space.xxl },
});
