import { SNOOZE_MINUTES } from '@organizer/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { useRingingAlarm } from '@/hooks/queries/useReminderState';
import { themedStyles } from '@/hooks/usePalette';
import { radius, size, space } from '@/theme/scale';
import { RowContent } from './RowContent';

/** A browser's notifications have no buttons and may be blocked, so there a reminder also shows in the page. */
export function RingingCard(): ReactElement | null {
  const styles = useStyles();
  const { alarm, answer } = useRingingAlarm();
  if (!alarm) return null;
  return (
    <View role="alert" aria-label="Reminder" style={styles.card}>
      <View style={styles.top}>
        <Tap onPress={() => answer(alarm.id, 'open')} style={styles.words}>
          <RowContent icon="notifications-outline" title={alarm.title} detail={alarm.body} />
        </Tap>
        <IconButton icon="close" label="Dismiss reminder" onPress={() => answer(alarm.id, 'dismiss')} />
      </View>
      {!alarm.onlyOpens && (
        <View style={styles.actions}>
          <Chip isSet icon="checkmark" label="Done" onPress={() => answer(alarm.id, 'done')} />
          <Chip label={`Snooze ${SNOOZE_MINUTES} min`} onPress={() => answer(alarm.id, 'snooze')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    padding: space.xs,
    borderWidth: 2,
    borderColor: palette.accent,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  top: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingLeft: size.row,
    paddingBottom: space.xs,
  },
}));
