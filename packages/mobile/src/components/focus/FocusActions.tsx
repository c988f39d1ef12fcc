import { addDaysTo, type Item } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { useItemActions } from '@/hooks/mutations/useItemActions';
import type { FocusQueue } from '@/hooks/queries/useFocusQueue';
import { useToday } from '@/hooks/useNow';
import { space } from '@/theme/scale';

const WAITS = { 'Remind me in 15 minutes': 15, 'Remind me in an hour': 60 };

export function FocusActions({ item, advance }: Pick<FocusQueue, 'advance'> & { item: Item }): ReactElement {
  const { completeItem, snoozeItem, postponeTasks } = useItemActions();
  const tomorrow = addDaysTo(useToday(), 1);
  const [isChoosing, setIsChoosing] = useState(false);
  const putOff = (action: (comeBack: () => void) => void) => (): void => {
    setIsChoosing(false);
    action(advance());
  };
  return (
    <>
      <Button icon="checkmark" label="Done" onPress={() => completeItem(item, advance())} />
      <View style={styles.pair}>
        <Button variant="quiet" label="Later" onPress={() => setIsChoosing(true)} style={styles.half} />
        <Button variant="quiet" label="Skip" onPress={advance} style={styles.half} />
      </View>
      {isChoosing && (
        <Sheet title="Later" onClose={() => setIsChoosing(false)}>
          {Object.entries(WAITS).map(([label, minutes]) => (
            <Choice
              key={label}
              icon="notifications-outline"
              label={label}
              onPress={putOff((comeBack) => snoozeItem(item, minutes, comeBack))}
            />
          ))}
          {item.type === 'task' && (
            <Choice
              icon="sunny-outline"
              label="Move to tomorrow"
              onPress={putOff((comeBack) => postponeTasks([item], tomorrow, comeBack))}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.md }, half: { flex: 1 } });
