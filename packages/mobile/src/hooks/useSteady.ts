import { useEffect, useRef, useState } from 'react';

const STEADY_MS = 300;

/** Follows `value`, but changes only a few times a second. */
export function useSteady<Value>(value: Value): Value {
  const [steady, setSteady] = useState(value);
  const changedAt = useRef(0);
  useEffect(() => {
    const wait = Math.min(STEADY_MS, changedAt.current + STEADY_MS - Date.now());
    const timer = setTimeout(
      () => {
        changedAt.current = Date.now();
        setSteady(value);
      },
      Math.max(0, wait),
    );
    return () => clearTimeout(timer);
  }, [value]);
  return steady;
}
