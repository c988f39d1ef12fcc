import type { SearchHit, SearchQuery } from '@organizer/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Blank } from '@/components/common/Blank';
import { LIST_DRAWING } from '@/components/common/list-drawing';
import { CardRow } from '@/components/ui/CardRow';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/queries/useProfile';
import { useSearch } from '@/hooks/queries/useSearch';
import { useToday } from '@/hooks/useNow';
import { space } from '@/theme/scale';
import { HitRow } from './HitRow';

export function Results({ query }: { query: SearchQuery }): ReactElement {
  const hits = useSearch(query);
  const today = useToday();
  const { homeZone } = useProfile();
  const list = useRef<FlashListRef<SearchHit>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  if (hits === null)
    return <Blank title="Find anything" hint="Tasks, events, notes, list entries and what you said." />;
  if (hits.length === 0) return <Blank title="Nothing found" hint="Try fewer words, or fewer filters." />;
  return (
    <>
      <Text variant="detail" color="thirdText" aria-live="polite" style={styles.count}>
        {hits.length === 1 ? '1 result' : `${hits.length} results`}
      </Text>
      <FlashList
        ref={list}
        data={hits}
        renderItem={({ item: { row, foundIn }, index }) => (
          <CardRow isFirst={index === 0} isLast={index === hits.length - 1}>
            <HitRow row={row} foundIn={foundIn} homeZone={homeZone} today={today} />
          </CardRow>
        )}
        {...LIST_DRAWING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.xl, paddingBottom: space.sm },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xxl },
});
