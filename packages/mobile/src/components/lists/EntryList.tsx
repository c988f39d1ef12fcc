import type { List } from '@organizer/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Blank } from '@/components/common/Blank';
import { GroupHeading } from '@/components/common/GroupHeading';
import { LIST_DRAWING } from '@/components/common/list-drawing';
import { linesOf, movableEntries, type Line } from '@/hooks/lists/lines';
import type { ArrangedList } from '@/hooks/lists/useArrangement';
import { useReveal } from '@/hooks/lists/useReveal';
import { useRowDrag } from '@/hooks/lists/useRowDrag';
import { size, space } from '@/theme/scale';
import { BasketHeading, Finish } from './Basket';
import { DragRail } from './DragRail';
import { EntryRow } from './EntryRow';
import { KINDS } from './kinds';
import { PrivateItem } from './PrivateItem';

const keyOf = ({ key }: Line): string => key;
const typeOf = ({ type }: Line): string => type;

interface EntryListProps extends Pick<ArrangedList, 'arrangement' | 'toggleBasket'> {
  list: List;
  isEditing: boolean;
  onOptions: (entryId: string) => void;
}

export const EntryList = memo(function EntryList(props: EntryListProps): ReactElement {
  const { list, arrangement, toggleBasket, isEditing, onOptions } = props;
  const listRef = useRef<FlashListRef<Line>>(null);
  const { drag, dragger } = useRowDrag(listRef);
  const lines = useMemo(() => linesOf(arrangement, drag), [arrangement, drag]);
  const movable = movableEntries(arrangement);
  const lifted = drag && lines[drag.to];
  useReveal(listRef, lines);

  const renderLine = useCallback(
    ({ item: line }: { item: Line }): ReactElement => {
      switch (line.type) {
        case 'entry':
          return (
            <EntryRow
              placed={line.placed}
              isFirst={line.isFirst}
              isLast={line.isLast}
              drag={line.drag}
              list={list}
              isEditing={isEditing}
              onOptions={onOptions}
            />
          );
        case 'item':
          return <PrivateItem id={line.key} isFirst={line.isFirst} isLast={line.isLast} />;
        case 'heading':
          return <GroupHeading title={line.title} />;
        case 'finish':
          return <Finish list={list} />;
        case 'basket':
          return <BasketHeading list={list} arrangement={arrangement} toggleBasket={toggleBasket} />;
      }
    },
    [list, arrangement, toggleBasket, isEditing, onOptions],
  );

  if (lines.length === 0) {
    return (
      <Blank
        title="Nothing here yet"
        hint={`Say, type or paste what you need, like “${KINDS[list.kind].example}”.`}
      />
    );
  }
  return (
    <View style={styles.window}>
      <FlashList
        ref={listRef}
        data={lines}
        renderItem={renderLine}
        keyExtractor={keyOf}
        // FlashList can ask about a row that has just gone.
        getItemType={(line) => line && typeOf(line)}
        {...LIST_DRAWING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={list.kind === 'grocery' ? styles.content : styles.contentWithoutHeadings}
      />
      {isEditing && movable.length > 0 && <DragRail card={movable} dragger={dragger} />}
      {lifted?.type === 'entry' && (
        <Animated.View aria-hidden style={[styles.lifted, { transform: [{ translateY: dragger.top }] }]}>
          {renderLine({ item: { ...lifted, isFirst: true, isLast: true, drag: 'movable' } })}
        </Animated.View>
      )}
    </View>
  );
});

// The last row can be scrolled clear of a notice.
const content = { paddingHorizontal: space.gutter, paddingBottom: size.row + space.lg };
const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  lifted: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'none' },
  content,
  contentWithoutHeadings: { ...content, paddingTop: space.lg },
});
