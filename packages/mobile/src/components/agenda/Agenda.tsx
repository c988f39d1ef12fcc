import { addDaysTo, type AgendaDay, type AgendaEntry } from '@organizer/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '@/components/common/Blank';
import { GroupHeading } from '@/components/common/GroupHeading';
import { ItemRow } from '@/components/common/ItemRow';
import { LIST_DRAWING } from '@/components/common/list-drawing';
import { RowContent } from '@/components/common/RowContent';
import { CardRow } from '@/components/ui/CardRow';
import { Text } from '@/components/ui/Text';
import { useAgenda } from '@/hooks/queries/useAgenda';
import { formatAgendaEntry } from '@/lib/format-agenda';
import { formatLongDate } from '@/lib/format-time';
import { space } from '@/theme/scale';

type Line = { key: string } & (
  | { type: 'heading'; title: string; isFree: boolean }
  | { type: 'entry'; entry: AgendaEntry; isFirst: boolean; isLast: boolean }
);

const keyOf = ({ key }: Line): string => key;
const typeOf = ({ type }: Line): string => type;

function linesOf(days: AgendaDay[], today: string): Line[] {
  const names = { [today]: 'Today', [addDaysTo(today, 1)]: 'Tomorrow' };
  return days.flatMap(({ day, entries }): Line[] => [
    { key: day, type: 'heading', title: names[day] ?? formatLongDate(day), isFree: entries.length === 0 },
    ...entries.map((entry, index): Line => ({
      key: `${day} ${entry.row.id} ${entry.occurrence.at}`,
      type: 'entry',
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}

function renderLine({ item: line }: { item: Line }): ReactElement {
  if (line.type === 'heading') {
    return (
      <GroupHeading title={line.title}>
        {line.isFree && (
          <Text variant="detail" color="thirdText">
            Free
          </Text>
        )}
      </GroupHeading>
    );
  }
  const { entry, isFirst, isLast } = line;
  const detail = formatAgendaEntry(entry);
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      {entry.kind === 'item' ? (
        <ItemRow item={entry.row} detail={detail} />
      ) : (
        <View accessible>
          <RowContent icon="lock-closed-outline" title={entry.row.title} detail={detail} />
        </View>
      )}
    </CardRow>
  );
}

interface AgendaProps {
  firstDay: string;
  dayCount: number;
  today: string;
}

export function Agenda({ firstDay, dayCount, today }: AgendaProps): ReactElement {
  const days = useAgenda(firstDay, dayCount);
  const lines = useMemo(() => linesOf(days, today), [days, today]);
  const list = useRef<FlashListRef<Line>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [firstDay, dayCount]);
  if (lines.length === days.length) {
    return <Blank title="Nothing planned" hint="Say something with a day or a time, and it shows up here." />;
  }
  return (
    <FlashList
      ref={list}
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      // FlashList can ask about a row that has just gone.
      getItemType={(line) => line && typeOf(line)}
      {...LIST_DRAWING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: space.xxl } });
