import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WaitingDrafts } from '@/components/capture/WaitingDrafts';
import { BannerBar } from '@/components/common/BannerBar';
import { space } from '@/theme/scale';

/** What waits for the user, held above the list so that it is never scrolled out of sight. */
export function InboxAlerts(): ReactElement {
  return (
    <View style={styles.alerts}>
      <BannerBar />
      <WaitingDrafts />
    </View>
  );
}

const styles = StyleSheet.create({ alerts: { paddingHorizontal: space.gutter } });
