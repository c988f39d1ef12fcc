import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scale';

interface BlankProps {
  title: string;
  hint?: string;
  /** Shown above the title. */
  figure?: ReactNode;
  children?: ReactNode;
}

/** A screen with nothing to show yet, which says what to do next. */
export function Blank({ title, hint, figure, children }: BlankProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
      {figure}
      <Text variant="bar" strong centered>
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="secondText" centered>
          {hint}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
});
