import { addDaysTo, type Item } from '@organizer/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useItemActions } from '@/hooks/mutations/useItemActions';
import { useToday } from '@/hooks/useNow';
import { space } from '@/theme/scale';

export function MoveEarlier({ tasks, onMoved }: { tasks: Item[]; onMoved: () => void }): ReactElement {
  const { postponeTasks } = useItemActions();
  const today = useToday();
  const days = { Today: today, Tomorrow: addDaysTo(today, 1), 'No date': null };
  return (
    <View style={styles.box}>
      <Text variant="detail" color="thirdText" aria-hidden>
        Move all to
      </Text>
      <View style={styles.chips}>
        {Object.entries(days).map(([label, day]) => (
          <Chip
            key={label}
            isSet
            label={label}
            aria-label={`Move all to ${label}`}
            disabled={tasks.length === 0}
            onPress={() => {
              postponeTasks(tasks, day);
              onMoved();
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
