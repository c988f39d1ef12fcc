import type { Item } from '@organizer/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTranscript } from '@/hooks/queries/useItem';
import { useProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useNow';
import { formatTiming } from '@/lib/format-timing';
import { space } from '@/theme/scale';

/** When the item was added, and the words that it came from. */
export function ItemSource({ item }: { item: Item }): ReactElement {
  const transcript = useTranscript(item);
  const { homeZone } = useProfile();
  const added = formatTiming(
    { at: item.createdAt, until: null, zone: homeZone, repeat: null },
    { homeZone, today: useToday() },
  );
  return (
    <View style={styles.source}>
      {!!transcript && (
        <>
          <Text role="heading" variant="detail" strong color="secondText">
            Your words
          </Text>
          <Text selectable color="secondText">{`“${transcript}”`}</Text>
        </>
      )}
      <Text variant="detail" color="thirdText">{`Added: ${added}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ source: { gap: space.sm, paddingHorizontal: space.xs } });
