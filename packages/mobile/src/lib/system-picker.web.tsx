import { useState, type CSSProperties, type ReactElement } from 'react';
import { fontFamily, radius, size, space } from '@/theme/scale';
import type { SystemPickerProps } from './picker-props';
import { textStyle } from './text-style';

const pad = (part: number): string => String(part).padStart(2, '0');

/** The browser's own date and time inputs. */
export function SystemPicker({
  mode,
  label,
  value,
  onChange,
  palette,
  scheme,
}: SystemPickerProps): ReactElement {
  // A date passes through "0002" and "" while it is typed; only a whole one is passed on.
  const [typed, setTyped] = useState<string | null>(null);
  const shown =
    mode === 'date' ? value.day : `${pad(Math.floor(value.minutes / 60))}:${pad(value.minutes % 60)}`;

  function change(text: string): void {
    setTyped(text);
    if (/^(19|2\d)\d\d-/.test(text)) onChange({ ...value, day: text });
    if (/^\d\d:/.test(text))
      onChange({ ...value, minutes: Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5)) });
  }

  const style: CSSProperties = {
    ...(textStyle('body', fontFamily.regular) as CSSProperties),
    boxSizing: 'border-box',
    minHeight: size.target,
    maxWidth: '100%',
    padding: `0 ${space.md}px`,
    border: 'none',
    borderRadius: radius.field,
    backgroundColor: palette.quietSurface,
    color: palette.text,
    colorScheme: scheme,
    outlineColor: palette.accent,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? shown}
      onChange={({ target }) => change(target.value)}
      onBlur={() => setTyped(null)}
      style={style}
    />
  );
}
