import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { textStyle } from '@/lib/text-style';
import { fontFamily, radius, size, space } from '@/theme/scale';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare text box; `Field` adds the visible label and the error. */
export function Input({ label, style, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.thirdText}
      cursorColor={palette.accent}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    ...textStyle('body', fontFamily.regular),
    minHeight: size.row,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
    color: palette.text,
    outlineColor: palette.accent,
  },
}));
