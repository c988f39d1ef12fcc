import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scale';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  /** Buttons at the far end. */
  children?: ReactNode;
}

/** The top of a tab. */
export function PageTitle({ title, subtitle, children }: PageTitleProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text role="heading" variant="title" strong>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="thirdText">
            {subtitle}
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
    paddingTop: space.gutter,
    paddingBottom: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.md,
  },
  words: { flex: 1 },
});
