import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '@/components/common/Blank';
import { Mic } from '@/components/common/Mic';
import { Button } from '@/components/ui/Button';
import { openCapture } from '@/lib/navigation';
import { space } from '@/theme/scale';
import { InboxAlerts } from './InboxAlerts';

export function EmptyInbox(): ReactElement {
  return (
    <>
      <View style={styles.alerts}>
        <InboxAlerts />
      </View>
      <Blank
        title="Say anything on your mind"
        figure={<Mic label="Start talking" size="hero" onPress={() => openCapture('speak')} />}
      >
        <Button variant="link" label="Type instead" onPress={() => openCapture('type')} />
      </Blank>
    </>
  );
}

const styles = StyleSheet.create({ alerts: { paddingHorizontal: space.gutter } });
