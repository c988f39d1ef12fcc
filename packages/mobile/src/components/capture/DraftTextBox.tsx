import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Input, type InputProps } from '@/components/ui/Input';
import { lengthError, useTyping } from '@/hooks/mutations/useDraftActions';
import { useDraft } from '@/hooks/queries/useDraft';

// Far past the limit that the error names, and well within what a phone's storage can read back.
const MOST_CHARS_KEPT = 100_000;

/** A draft's words, stored with every key. */
export function DraftTextBox({ draftId, ...props }: InputProps & { draftId: string }): ReactElement {
  const text = useDraft(draftId)?.text ?? '';
  return (
    <>
      <Input
        {...props}
        multiline
        maxLength={MOST_CHARS_KEPT}
        value={text}
        onChangeText={useTyping(draftId)}
        style={styles.box}
      />
      <ErrorLine message={lengthError(text)} />
    </>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 136, maxHeight: 240, textAlignVertical: 'top' } });
