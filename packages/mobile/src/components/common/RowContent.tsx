import type { ItemType } from '@organizer/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/usePalette';
import { radius, size, space } from '@/theme/scale';

export const TYPE_ICONS = {
  task: 'ellipse-outline',
  event: 'calendar-clear-outline',
  note: 'document-text-outline',
} satisfies Record<ItemType, IconName>;

export const ROW_ICON_SIZE = 24;

interface RowContentProps {
  title: string;
  /** Left out when a checkbox stands in its place. */
  icon?: IconName;
  detail?: string;
  listName?: string;
  isPending?: boolean;
  isDone?: boolean;
}

/** What a row shows, for anything that reads like an item. It is no control by itself. */
export function RowContent({
  title,
  icon,
  detail,
  listName,
  isPending,
  isDone,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={ROW_ICON_SIZE} />
        </View>
      )}
      <View style={styles.words}>
        <Text numberOfLines={3} color={isDone ? 'thirdText' : 'text'} style={isDone && styles.struck}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" color="thirdText" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </View>
      {listName !== undefined && (
        <Text variant="tab" color="secondText" numberOfLines={1} style={styles.list}>
          {listName}
        </Text>
      )}
      <View style={styles.mark}>
        {isPending && <View accessible role="img" aria-label="Pending" style={styles.pending} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: size.row, paddingVertical: space.sm },
  icon: { width: size.row, alignItems: 'center' },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  list: {
    maxWidth: '30%',
    overflow: 'hidden',
    marginLeft: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: palette.quietSurface,
  },
  // The mark's room is always kept, so that no line wraps anew when it comes or goes.
  mark: { width: space.xl, alignItems: 'center' },
  pending: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: palette.thirdText,
  },
}));
