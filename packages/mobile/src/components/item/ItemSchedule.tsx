import { shownTiming, upcomingRings, type Item } from '@organizer/shared';
import type { ReactElement } from 'react';
import { ChipRow } from '@/components/editors/ChipRow';
import { ListChip } from '@/components/editors/ListChip';
import { TimingChips } from '@/components/editors/TimingChips';
import { TypeChip } from '@/components/editors/TypeChip';
import { Text } from '@/components/ui/Text';
import { useItemActions } from '@/hooks/mutations/useItemActions';
import { useList } from '@/hooks/queries/useLists';
import { useProfile } from '@/hooks/queries/useProfile';
import { useNow, useToday } from '@/hooks/useNow';
import { formatTiming } from '@/lib/format-timing';

/** When it will ring, in so many words, so that nobody has to work it out or hope. */
function NextRing({ item }: { item: Item }): ReactElement | null {
  const { homeZone } = useProfile();
  const today = useToday();
  const [ring] = upcomingRings([item], useNow(), {}, 1);
  if (!ring && (item.remindMin === null || item.status !== 'open')) return null;
  const timing = ring && { at: new Date(ring.time).toISOString(), until: null, zone: homeZone, repeat: null };
  return (
    <Text variant="detail" color="thirdText">
      {timing
        ? `Next reminder: ${formatTiming(timing, { homeZone, today })}`
        : 'The time for its reminder has passed'}
    </Text>
  );
}

export function ItemSchedule({ item }: { item: Item }): ReactElement {
  const { retypeItem, retimeItem, fileItem } = useItemActions();
  const { homeZone } = useProfile();
  const timing = shownTiming(item, useNow(), homeZone);
  const list = useList(item.listId ?? '') ?? null;
  return (
    <>
      <ChipRow>
        <TypeChip type={item.type} onChange={(type) => retypeItem(item, type)} />
        <TimingChips type={item.type} timing={timing} onChange={(next) => retimeItem(item, next)} />
        <ListChip list={list} onChange={(next) => fileItem(item, next)} />
      </ChipRow>
      <NextRing item={item} />
    </>
  );
}
