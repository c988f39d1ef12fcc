import type { TextInputProps, TextStyle } from 'react-native';

/** react-native-web submits such a box only by taking the focus from it, and never grows it. */
export function submitOnEnter(submit: () => void, text: string): TextInputProps {
  return {
    numberOfLines: text.split('\n').length,
    style: { fieldSizing: 'content' } as TextStyle,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      submit();
    },
  };
}
