import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/navigation';
import { growthLimit } from '@/lib/text-style';
import { space } from '@/theme/scale';

const EXITS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

// The title shares one line with the buttons, so the bar is the same height whatever comes and goes beside it.
const TITLE_LIMIT = growthLimit('bar', 1.3);

interface TopBarProps {
  title?: string;
  exit?: keyof typeof EXITS;
  onExit?: () => unknown;
  /** Buttons or a short status at the far end. */
  children?: ReactNode;
}

/** The top of a screen that opens over the tabs. */
export function TopBar({ title, exit = 'back', onExit = goBack, children }: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton {...EXITS[exit]} onPress={onExit} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="bar" strong numberOfLines={1} {...TITLE_LIMIT}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  title: { flex: 1 },
});
