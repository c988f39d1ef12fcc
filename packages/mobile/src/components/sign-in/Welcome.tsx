import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/theme/scale';
import appIcon from '../../../assets/favicon.png';

interface WelcomeProps {
  title: string;
  line: string;
  children: ReactNode;
}

/** The frame that both steps of signing in share. */
export function Welcome({ title, line, children }: WelcomeProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Image source={appIcon} aria-hidden style={styles.icon} />
      <Text role="heading" variant="title" strong>
        {title}
      </Text>
      <Text variant="entry" color="secondText" style={styles.line}>
        {line}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.gutter },
  icon: { width: 64, height: 64, borderRadius: radius.card, marginBottom: space.md },
  line: { marginBottom: space.gutter },
});
