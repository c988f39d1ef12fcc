import type { List } from '@organizer/shared';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { Mic } from '@/components/common/Mic';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Input } from '@/components/ui/Input';
import { useEntryDraft } from '@/hooks/lists/useEntryDraft';
import { useSpokenEntries } from '@/hooks/lists/useSpokenEntries';
import { submitOnEnter } from '@/lib/enter-key';
import { size, space } from '@/theme/scale';
import { SpokenEntries } from './SpokenEntries';
import { Suggestions } from './Suggestions';

/** The field and the mic at the foot of a list. */
export function AddBar({ list }: { list: List }): ReactElement {
  const { text, error, setText, warmUp, add } = useEntryDraft(list);
  const spoken = useSpokenEntries(list);
  const input = useRef<TextInput>(null);
  // Suggestions go with the keyboard, not on blur: a tap on one of them blurs the field in a browser.
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setTyping(false));
    return () => subscription.remove();
  }, []);
  const addAndCarryOn = (texts?: string[]): void => {
    add(texts);
    input.current?.focus();
  };
  if (spoken.isListening) return <SpokenEntries list={list} spoken={spoken} />;
  const submitting = submitOnEnter(() => add(), text);
  return (
    <>
      {isTyping && <Suggestions listId={list.id} typed={text} onPick={(picked) => addAndCarryOn([picked])} />}
      <ErrorLine message={error} />
      <View style={styles.bar}>
        <Input
          ref={input}
          label={`Add to ${list.name}`}
          placeholder="Add to list"
          value={text}
          onChangeText={setText}
          onFocus={() => {
            setTyping(true);
            warmUp();
          }}
          // A box of one line would turn the line ends of a pasted list into spaces.
          multiline
          textAlignVertical="center"
          enterKeyHint="next"
          {...submitting}
          style={[styles.input, submitting.style]}
        />
        {text.trim() ? (
          <Mic label="Add" icon="arrow-up" size="field" onPress={() => addAndCarryOn()} />
        ) : (
          <Mic label="Add by voice" size="field" onPress={spoken.start} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  input: {
    flex: 1,
    maxHeight: 3 * size.row,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.lg,
    borderRadius: size.row / 2,
  },
});
