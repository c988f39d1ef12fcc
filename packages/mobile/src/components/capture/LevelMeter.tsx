import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { LevelStore } from '@/hooks/useDictation';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/scale';

/** Each bar's share of the full height. */
const SHAPE = [0.25, 0.45, 0.8, 0.55, 1, 0.7, 0.9, 0.5, 0.75, 0.4, 0.25];
const FRAME_MS = 100;
const FADE_MS = 700;
const STEPS = 8;
const BAR = { width: space.xs, shortest: 6, tallest: space.xxl };

/** Shows that the microphone hears something. With reduced motion the bars brighten instead of growing. */
export function LevelMeter({ levels }: { levels: LevelStore }): ReactElement {
  const styles = useStyles();
  const [level, setLevel] = useState(0);
  const [isStill, setIsStill] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsStill);
    const timer = setInterval(() => {
      const { level: last, at } = levels.getState();
      setLevel(Math.round(last * Math.max(0, 1 - (Date.now() - at) / FADE_MS) * STEPS) / STEPS);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [levels]);
  return (
    <View aria-hidden testID="level" style={[styles.meter, { opacity: 0.45 + level * 0.55 }]}>
      {SHAPE.map((share, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: BAR.shortest + (BAR.tallest - BAR.shortest) * share * (isStill ? 0.5 : level) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    height: BAR.tallest,
  },
  bar: { width: BAR.width, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
