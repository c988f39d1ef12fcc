import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { FocusActions } from '@/components/focus/FocusActions';
import { FocusEnd } from '@/components/focus/FocusEnd';
import { FocusThing } from '@/components/focus/FocusThing';
import { Text } from '@/components/ui/Text';
import { useFocusQueue } from '@/hooks/queries/useFocusQueue';
import { space } from '@/theme/scale';

export default function FocusScreen(): ReactElement {
  const queue = useFocusQueue();
  const { item, stage, place, count, advance } = queue;
  return (
    <Screen footer={item && <FocusActions item={item} advance={advance} />}>
      <TopBar exit="close">
        {item && (
          <Text variant="detail" color="thirdText" style={styles.place}>
            {stage === 'today' ? `${place} of ${count} today` : 'No date'}
          </Text>
        )}
      </TopBar>
      {item ? <FocusThing item={item} /> : <FocusEnd queue={queue} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ place: { marginRight: space.sm } });
