import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/usePalette';
import { openCapture } from '@/lib/navigation';
import { size, space } from '@/theme/scale';
import { Mic } from './Mic';

const MIC_RISE = 14;
// Five labels share the width, so they grow less than other text; each has its icon beside it.
const LABEL_GROWTH = 1.3;

const TABS = {
  index: { label: 'Inbox', icon: 'file-tray-outline', currentIcon: 'file-tray' },
  lists: { label: 'Lists', icon: 'basket-outline', currentIcon: 'basket' },
  calendar: { label: 'Calendar', icon: 'calendar-clear-outline', currentIcon: 'calendar-clear' },
  search: { label: 'Search', icon: 'search-outline', currentIcon: 'search' },
} satisfies Record<string, { label: string; icon: IconName; currentIcon: IconName }>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const tab = (name: keyof typeof TABS): ReactElement => {
    const { label, icon, currentIcon } = TABS[name];
    const isCurrent = state.routes[state.index]?.name === name;
    const color = isCurrent ? 'accent' : 'thirdText';
    return (
      <Tap
        aria-label={label}
        aria-current={isCurrent && 'page'}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={isCurrent ? currentIcon : icon} size={24} color={color} />
        <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH}>
          {label}
        </Text>
      </Tap>
    );
  };
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View style={styles.tabs}>
        {tab('index')}
        {tab('lists')}
        <Mic label="Speak" size="tab" onPress={() => openCapture('speak')} style={styles.mic} />
        {tab('calendar')}
        {tab('search')}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  tabs: { flexDirection: 'row', alignItems: 'flex-start', width: '100%', maxWidth: size.column },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: size.row, paddingTop: space.xs },
  mic: { marginTop: -MIC_RISE, marginHorizontal: space.xs },
}));
