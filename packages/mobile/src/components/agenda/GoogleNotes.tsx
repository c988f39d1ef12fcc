import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BannerBar } from '@/components/common/BannerBar';
import { Button } from '@/components/ui/Button';
import { useGoogleCalendar } from '@/hooks/queries/useGoogleCalendar';
import { useBanner } from '@/hooks/useBanner';
import { space } from '@/theme/scale';

/** The banner if there is one, or else the way to freshen Google's events on a device that is not signed in to it. */
export function GoogleNotes(): ReactElement {
  const { standing, connect } = useGoogleCalendar();
  const { banner } = useBanner();
  return (
    <View style={styles.notes}>
      <BannerBar />
      {!banner && standing === 'paused' && (
        <Button
          variant="link"
          icon="sync-outline"
          label="Resume Google sync"
          onPress={connect}
          style={styles.resume}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.gutter },
  resume: { alignSelf: 'flex-start' },
});
