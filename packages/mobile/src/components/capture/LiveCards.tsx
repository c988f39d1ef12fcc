import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowContent, TYPE_ICONS } from '@/components/common/RowContent';
import { CardRow } from '@/components/ui/CardRow';
import { Text } from '@/components/ui/Text';
import type { Draft } from '@/hooks/queries/useDraft';
import { useLiveCards } from '@/hooks/queries/useLiveCards';
import { useProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useNow';
import { formatTiming } from '@/lib/format-timing';
import { space } from '@/theme/scale';

// A long paste would otherwise redraw hundreds of rows with each key.
const MOST_ROWS = 12;

const Row = memo(RowContent);

interface LiveCardsProps {
  draft: Draft | undefined;
  isMidSentence?: boolean;
}

/** What the words amount to so far. Rows are keyed by place, so a card that corrects itself changes where it stands. */
export function LiveCards({ draft, isMidSentence = false }: LiveCardsProps): ReactElement {
  const groups = useLiveCards(draft, isMidSentence);
  const viewpoint = { homeZone: useProfile().homeZone, today: useToday() };
  const hidden = Math.max(0, groups.length - MOST_ROWS);
  return (
    <View role="list" aria-label="Cards so far">
      {hidden > 0 && (
        <Text role="listitem" variant="detail" color="thirdText" style={styles.earlier}>
          {hidden} more before these
        </Text>
      )}
      {groups.slice(hidden).map((group, index, shown) => (
        <CardRow
          key={hidden + index}
          role="listitem"
          isFirst={index === 0}
          isLast={index === shown.length - 1}
        >
          {'entries' in group ? (
            <Row
              icon="basket-outline"
              title={group.entries.map(({ title }) => title).join(', ')}
              detail={group.list.name}
            />
          ) : (
            <Row
              icon={TYPE_ICONS[group.type]}
              title={group.item.title}
              detail={group.type === 'note' ? '' : formatTiming(group.item.timing, viewpoint)}
              listName={group.item.list?.name}
            />
          )}
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ earlier: { padding: space.xs } });
