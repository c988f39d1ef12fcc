import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useBanner } from '@/hooks/useBanner';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/scale';

export function BannerBar(): ReactElement {
  const styles = useStyles();
  const { banner, dismiss } = useBanner();
  return (
    <View aria-live="polite">
      {banner && (
        <View style={styles.bar}>
          <View style={styles.words}>
            <Text variant="detail" style={styles.message}>
              {banner.message}
            </Text>
            <View style={styles.actions}>
              {[banner.action, banner.otherAction].map(
                (action) =>
                  action && (
                    <Tap key={action.label} onPress={action.run} style={styles.action}>
                      <Text variant="detail" strong color="accent">
                        {action.label}
                      </Text>
                    </Tap>
                  ),
              )}
            </View>
          </View>
          <IconButton icon="close" label="Dismiss" onPress={dismiss} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.accentTint,
  },
  words: { flex: 1, alignItems: 'flex-start' },
  message: { paddingVertical: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  action: { justifyContent: 'center', marginTop: -space.md },
}));
