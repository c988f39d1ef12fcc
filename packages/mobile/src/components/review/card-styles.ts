import { StyleSheet } from 'react-native';
import { space } from '@/theme/scale';

export const cardStyles = StyleSheet.create({
  card: {
    marginBottom: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
  },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, marginRight: -space.md },
});
