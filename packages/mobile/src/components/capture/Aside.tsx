import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/usePalette';
import { announce } from '@/lib/announce';
import { radius, space } from '@/theme/scale';

/** A calm explanation, with what can be done about it. */
export function Aside({ message, children }: { message: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  useEffect(() => announce(message), [message]);
  return (
    <View style={styles.aside}>
      <Text role="alert" aria-live="polite" variant="detail" color="secondText">
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  aside: {
    alignItems: 'flex-start',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.quietSurface,
  },
}));
