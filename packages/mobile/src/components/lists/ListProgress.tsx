import type { List } from '@organizer/shared';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsUntidy, type ArrangedList } from '@/hooks/lists/useArrangement';
import { useStayAwake } from '@/hooks/lists/useStayAwake';
import { useEntryCounts } from '@/hooks/queries/useLists';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/scale';

interface ListProgressProps extends Pick<ArrangedList, 'arrangement' | 'tidy'> {
  list: List;
  /** The button at the far end. */
  children: ReactNode;
}

/** "5 left" over a thin line. It is the same height whatever it says, so the rows below stay put. */
export function ListProgress({ list, arrangement, tidy, children }: ListProgressProps): ReactElement {
  const styles = useStyles();
  const { open, ticked } = useEntryCounts(list.id);
  const isUntidy = useIsUntidy(arrangement);
  const total = open + ticked;
  useStayAwake(open > 0);
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Text variant="detail" color="thirdText" numberOfLines={1} style={styles.count}>
          {open > 0 ? `${open} left` : ticked > 0 ? 'All done' : ' '}
        </Text>
        {isUntidy && <Button variant="link" label="Tidy up" onPress={tidy} />}
        {children}
      </View>
      <View aria-hidden style={[styles.track, total === 0 && styles.unseen]}>
        <View style={[styles.fill, { width: `${(100 * ticked) / Math.max(total, 1)}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  progress: { paddingLeft: space.gutter, paddingRight: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { flex: 1 },
  track: { marginRight: space.sm, borderRadius: radius.pill, backgroundColor: palette.hairline },
  fill: { height: space.xs, borderRadius: radius.pill, backgroundColor: palette.accent },
  unseen: { opacity: 0 },
}));
