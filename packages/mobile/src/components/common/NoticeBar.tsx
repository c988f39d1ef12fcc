import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useNotice } from '@/hooks/useNotice';
import { themedStyles } from '@/hooks/usePalette';
import { radius, size, space } from '@/theme/scale';

/** Floats over the content, so nothing moves when it comes or goes. Without an Undo it takes no taps. */
export function NoticeBar(): ReactElement {
  const styles = useStyles();
  const { notice, undo } = useNotice();
  return (
    <View role="status" aria-live="polite" style={!notice?.undo && styles.untouchable}>
      {notice?.isQuiet && (
        <View style={styles.pill}>
          <Text variant="detail" color="secondText" numberOfLines={2}>
            {notice.message}
          </Text>
        </View>
      )}
      {notice && !notice.isQuiet && (
        <View style={styles.bar}>
          <Text variant="detail" color="background" numberOfLines={3} style={styles.message}>
            {notice.message}
          </Text>
          {notice.undo && (
            <Tap onPress={undo} style={styles.undo}>
              <Text strong color="background">
                Undo
              </Text>
            </Tap>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  untouchable: { pointerEvents: 'none' },
  pill: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.quietSurface,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target + space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.text,
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  undo: { justifyContent: 'center', paddingHorizontal: space.lg },
}));
