import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { textStyle } from '@/lib/text-style';
import { fontFamily, radius, size, space, type TextVariant } from '@/theme/scale';
import { Input, type InputProps } from './Input';

interface GrowingInputProps extends Omit<InputProps, 'style'> {
  value: string;
  variant?: TextVariant;
  strong?: boolean;
}

/** Text that is edited where it stands. Browsers never grow a text box, so a hidden copy of the text sets its height. */
export function GrowingInput({ variant = 'body', strong, ...props }: GrowingInputProps): ReactElement {
  const look: StyleProp<TextStyle> = [
    textStyle(variant, strong ? fontFamily.strong : fontFamily.regular),
    styles.text,
  ];
  return (
    <View style={styles.box}>
      <Input
        multiline
        scrollEnabled={false}
        {...props}
        style={[look, StyleSheet.absoluteFill, styles.input]}
      />
      <View aria-hidden style={styles.hidden}>
        <Text style={look}>{`${props.value}\u200b`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: -space.sm },
  text: { minHeight: size.target, paddingHorizontal: space.sm, paddingVertical: space.md },
  input: {
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: radius.field,
    backgroundColor: 'transparent',
    textAlignVertical: 'top',
  },
  // A browser takes `visibility`, which also keeps the copy out of its search.
  hidden: { opacity: 0, pointerEvents: 'none', ...({ visibility: 'hidden' } as object) },
});
