import type { List } from '@organizer/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupHeading } from '@/components/common/GroupHeading';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useBasketCount, type ArrangedList } from '@/hooks/lists/useArrangement';
import { clearTicked } from '@/hooks/mutations/list-actions';
import { useEntryCounts } from '@/hooks/queries/useLists';
import { space } from '@/theme/scale';
import { KINDS } from './kinds';

interface BasketHeadingProps extends Pick<ArrangedList, 'arrangement' | 'toggleBasket'> {
  list: List;
}

export function BasketHeading({ list, arrangement, toggleBasket }: BasketHeadingProps): ReactElement {
  const count = useBasketCount(arrangement);
  return (
    <GroupHeading
      title={KINDS[list.kind].basket}
      fold={{ isFolded: !arrangement.isBasketOpen, count, onToggle: toggleBasket }}
    >
      {arrangement.isBasketOpen && arrangement.groups.length > 0 && (
        <Button
          variant="link"
          label="Clear ticked"
          disabled={count === 0}
          onPress={() => clearTicked(list)}
        />
      )}
    </GroupHeading>
  );
}

/** Stands where the rows were once all are in the basket. When more arrive it fades but keeps its room. */
export function Finish({ list }: { list: List }): ReactElement {
  const { open, ticked } = useEntryCounts(list.id);
  return (
    <View aria-hidden={open > 0} style={[styles.finish, open > 0 && styles.unseen]}>
      <Icon name="checkmark-done" size={40} color="accent" />
      <Text variant="bar" strong centered>
        That’s everything
      </Text>
      <Button
        variant="link"
        label="Clear ticked"
        disabled={open > 0 || ticked === 0}
        onPress={() => clearTicked(list)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  finish: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl },
  unseen: { opacity: 0 },
});
