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
  return (
    <View
      {...props}
      style={[styles.row, isFirst ? styles.first : styles.joined, isLast && styles.last, style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  // Unseen rather than absent: FlashList ignores a one-point difference in height, and rows would overlap.
  joined: { borderTopColor: palette.surface },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
