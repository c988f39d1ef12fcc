import { isWholeDay, MINUTE_MS, shownTiming, type Item } from '@organizer/shared';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/queries/useProfile';
import { useNow, useToday } from '@/hooks/useNow';
import { announce } from '@/lib/announce';
import { formatTiming } from '@/lib/format-timing';
import { openItem } from '@/lib/navigation';
import { size, space } from '@/theme/scale';

/** "in 40 minutes". A time that has passed is not counted up. */
function formatWait(at: string | null, now: number): string {
  const minutes = at === null || isWholeDay(at) ? 0 : Math.ceil((Date.parse(at) - now) / MINUTE_MS);
  if (minutes <= 0) return '';
  if (minutes < 120) return `in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
  return `in ${Math.floor(minutes / 60)} hours`;
}

export function FocusThing({ item }: { item: Item }): ReactElement {
  const { homeZone } = useProfile();
  const [now, today] = [useNow(), useToday()];
  const timing = shownTiming(item, now, homeZone);
  const when = [
    formatTiming({ ...timing, repeat: null }, { homeZone, today, namedDay: today }),
    formatWait(timing.at, now),
  ];
  useEffect(() => announce(item.title), [item.title]);
  return (
    <ScrollView contentContainerStyle={styles.middle}>
      <View aria-live="polite">
        <Tap onPress={() => openItem(item.id)} style={styles.words}>
          <Text variant="detail" color="thirdText" centered>
            {when.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="title" strong centered>
            {item.title}
          </Text>
          {item.body !== null && (
            <Text color="secondText" centered numberOfLines={6}>
              {item.body}
            </Text>
          )}
        </Tap>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl, paddingVertical: size.row },
  words: { gap: space.sm },
});
