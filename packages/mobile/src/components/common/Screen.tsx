import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/hooks/usePalette';
import { size, space } from '@/theme/scale';
import { NoticeBar } from './NoticeBar';
import { RingingCard } from './RingingCard';

interface ScreenProps {
  children: ReactNode;
  /** The main action, held at the bottom above the keyboard. Notices appear over the content, never over this. */
  footer?: ReactNode;
  /** A small control over the content's lower corner. Notices appear above it. */
  corner?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  isTab?: boolean;
}

/** One centred column inside the safe area. */
export function Screen({ children, footer, corner, isTab = false }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const safeArea = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.page}>
      <View style={[styles.column, safeArea]}>
        <View style={styles.content}>
          {children}
          <View style={[styles.floating, isTab && !footer && !corner && styles.aboveMic]}>
            {isFocused && <NoticeBar />}
            {corner && <View style={styles.corner}>{corner}</View>}
          </View>
          {isFocused && <RingingCard />}
        </View>
        {footer && <View style={[styles.footer, isTab && styles.footerAboveTabs]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.background },
  column: { flex: 1, width: '100%', maxWidth: size.column },
  content: { flex: 1 },
  floating: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.sm,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  aboveMic: { bottom: space.xl },
  corner: { alignSelf: 'flex-end' },
  footer: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
  footerAboveTabs: { paddingBottom: space.gutter },
}));
