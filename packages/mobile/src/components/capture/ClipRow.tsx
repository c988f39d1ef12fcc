import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardRow } from '@/components/ui/CardRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { formatSeconds } from '@/lib/format-time';
import { size, space } from '@/theme/scale';

/** Plays a recording back, for typing along. */
export function ClipRow({ clip, name }: { clip: string; name: string }): ReactElement {
  const { isPlaying, seconds, toggle, rewind } = useClipPlayer(clip);
  return (
    <CardRow style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="accent"
        label={`${isPlaying ? 'Pause' : 'Play'} ${name.toLowerCase()}`}
        onPress={toggle}
      />
      <Text style={styles.name}>
        {name} <Text color="thirdText">{formatSeconds(seconds)}</Text>
      </Text>
      <IconButton icon="play-back-outline" label={`Rewind ${name.toLowerCase()}`} onPress={rewind} />
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: size.row, paddingHorizontal: space.xs },
  name: { flex: 1 },
});
