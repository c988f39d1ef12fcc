import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mic } from '@/components/common/Mic';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Capture } from '@/hooks/useCapture';
import { FAILURE_MESSAGES } from '@/hooks/useDictation';
import { announce } from '@/lib/announce';
import { space } from '@/theme/scale';
import { LevelMeter } from './LevelMeter';

/** Only what the user needs to hear: a screen reader's voice goes into the microphone too. */
function newsOf({ dictation, failure }: Capture): string | null {
  if (dictation.isNearLimit) return '20 seconds left. You can add more afterwards.';
  return failure === 'no-speech' ? FAILURE_MESSAGES[failure] : null;
}

export function ListeningControls({ capture }: { capture: Capture }): ReactElement {
  const { view, dictation, speak, type } = capture;
  const isListening = view === 'listening';
  const news = newsOf(capture);
  useEffect(() => {
    if (news) announce(news);
  }, [news]);
  return (
    <View style={styles.controls}>
      {isListening && <LevelMeter levels={dictation.levels} />}
      <View style={styles.row}>
        <View style={styles.side} />
        {isListening ? (
          <Mic label="Stop" icon="stop" size="hero" onPress={dictation.stop} />
        ) : (
          <Mic label="Try again" size="hero" onPress={speak} />
        )}
        <View style={styles.side}>
          <IconButton icon="create-outline" label="Type instead" onPress={type} />
        </View>
      </View>
      <Text
        aria-live="polite"
        variant="detail"
        centered
        strong={news !== null}
        color={news ? 'text' : 'thirdText'}
      >
        {news ?? (isListening ? "Take your time. Tap when you're done." : 'Tap to talk')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
});
