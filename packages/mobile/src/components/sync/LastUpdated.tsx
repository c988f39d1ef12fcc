import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSyncCaveat } from '@/hooks/queries/useSyncCaveat';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/scale';

/** A quiet pill that is there only while the server is out of reach. It takes no taps, so it may float. */
export function LastUpdated({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const caveat = useSyncCaveat();
  if (caveat === null) return null;
  return (
    <View style={[styles.pill, style]}>
      <Icon name="cloud-offline-outline" size={16} />
      <Text variant="detail" color="secondText" style={styles.words}>
        {caveat}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.quietSurface,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1 },
}));
