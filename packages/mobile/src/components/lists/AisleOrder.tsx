import { AISLE_LABELS, type Aisle, type List } from '@organizer/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { moveAisle } from '@/hooks/mutations/list-actions';
import { useAislesInUse } from '@/hooks/queries/useLists';
import { size } from '@/theme/scale';

export function AisleOrder({ list }: { list: List }): ReactElement {
  const aisles = useAislesInUse(list);
  const step = (aisle: Aisle, way: 'up' | 'down', to: Aisle | undefined): ReactElement => (
    <IconButton
      icon={way === 'up' ? 'arrow-up' : 'arrow-down'}
      label={`Move ${AISLE_LABELS[aisle]} ${way}`}
      color={to ? 'accent' : 'hairline'}
      disabled={!to}
      onPress={() => to && moveAisle(list, aisle, to)}
    />
  );
  return (
    <>
      <Text variant="detail" color="thirdText">
        {aisles.length > 1
          ? 'Put them in the order you walk the shop.'
          : 'Aisles show here once the list has things in them.'}
      </Text>
      {aisles.map((aisle, place) => (
        <View key={aisle} style={styles.row}>
          <Text style={styles.name}>{AISLE_LABELS[aisle]}</Text>
          {step(aisle, 'up', aisles[place - 1])}
          {step(aisle, 'down', aisles[place + 1])}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: size.row },
  name: { flex: 1 },
});
