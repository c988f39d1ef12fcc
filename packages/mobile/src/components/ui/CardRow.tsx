import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius } from '@/theme/scale';

interface CardRowProps extends ViewProps {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One slice of a rounded card, so that a recycling list can draw a card row by row. Alone it is a whole card. */
export function CardRow({ isFirst = true, isLast = true, style, ...props }: CardRowProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.row, isFirst && styles.first, isLast && styles.last, style]} />;
}

const useStyles = themedStyles((palette) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
