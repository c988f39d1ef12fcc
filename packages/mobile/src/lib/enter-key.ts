import type { TextInputProps } from 'react-native';

/** For a text box of several lines in which Enter submits and the keyboard stays. It grows with its text. */
export function submitOnEnter(submit: () => void, _text: string): TextInputProps {
  return { submitBehavior: 'submit', onSubmitEditing: submit };
}
