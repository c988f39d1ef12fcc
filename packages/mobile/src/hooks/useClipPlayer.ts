import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState } from 'react';
import { openClip } from '@/lib/audio/clip';
import { restorePlayback } from '@/lib/audio/cues';

interface ClipPlayer {
  isPlaying: boolean;
  seconds: number;
  toggle: () => Promise<void>;
  rewind: () => Promise<void>;
}

const REWIND_SEC = 5;

export function useClipPlayer(clip: string): ClipPlayer {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void openClip(clip).then(setUri, () => undefined), [clip]);
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration, didJustFinish } = useAudioPlayerStatus(player);
  const isAtEnd = didJustFinish || (duration > 0 && currentTime >= duration);
  return {
    isPlaying: playing && !isAtEnd,
    seconds: currentTime,
    async toggle() {
      if (playing && !isAtEnd) return player.pause();
      await restorePlayback();
      if (isAtEnd) await player.seekTo(0);
      player.play();
    },
    rewind: () => player.seekTo(Math.max(0, currentTime - REWIND_SEC)),
  };
}
