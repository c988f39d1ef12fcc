import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/usePalette';
import { radius } from '@/theme/scale';

const DIAMETER = 30;

/** A person's initial. Always decoration: the row or control around it carries the name. */
export function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const [initial] = name;
  return (
    <View aria-hidden style={styles.disc}>
      {initial ? (
        <Text variant="tab" strong color="accent" maxFontSizeMultiplier={1.5}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={14} color="accent" />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accentTint,
  },
}));
