import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/theme/scale';

interface GroupHeadingProps {
  title: string;
  /** Makes the heading a button that folds its group; the count shows while it is folded. */
  fold?: { isFolded: boolean; count: number; onToggle: () => void };
  /** A small action at the far end. */
  children?: ReactNode;
}

export function GroupHeading({ title, fold, children }: GroupHeadingProps): ReactElement {
  const words = (
    <Text role={fold ? undefined : 'heading'} variant="detail" strong color="secondText" style={styles.title}>
      {title}
      {fold?.isFolded && <Text variant="detail" color="thirdText">{`  ${fold.count}`}</Text>}
    </Text>
  );
  return (
    <View style={styles.heading}>
      {fold ? (
        <Tap aria-expanded={!fold.isFolded} onPress={fold.onToggle} style={styles.toggle}>
          {words}
          {fold.isFolded && <Icon name="chevron-down" size={18} />}
        </Tap>
      ) : (
        words
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target + space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
  },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  title: { flex: 1 },
});
