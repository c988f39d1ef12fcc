import type { WallTime } from '@organizer/shared';
import type { Palette } from '@/theme/palette';

export interface SystemPickerProps {
  /** The part of `value` that the picker changes. */
  mode: 'date' | 'time';
  label: string;
  value: WallTime;
  onChange: (value: WallTime) => void;
  palette: Palette;
  scheme: 'light' | 'dark';
}
