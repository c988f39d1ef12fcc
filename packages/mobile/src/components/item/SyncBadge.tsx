import type { Item } from '@organizer/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSyncStatus, type SyncStatus } from '@/hooks/queries/useItem';
import type { ColorName } from '@/theme/palette';
import { space } from '@/theme/scale';

const SYNCED = { label: 'Synced', icon: 'cloud-done-outline', color: 'thirdText' } as const;
const BADGES: Record<SyncStatus, { label: string; icon: IconName; color: ColorName }> = {
  synced: SYNCED,
  'in-google': { ...SYNCED, label: 'Synced · Google' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline', color: 'thirdText' },
  refused: { label: 'Not saved', icon: 'alert-circle-outline', color: 'danger' },
  error: { label: 'Not in Google Calendar', icon: 'alert-circle-outline', color: 'danger' },
};

export function SyncBadge({ item }: { item: Item }): ReactElement {
  const { label, icon, color } = BADGES[useSyncStatus(item)];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="detail" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.xs, marginRight: space.sm },
  label: { flexShrink: 1 },
});
