import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { capitalized, inSentence, partsOf } from '@/hooks/queries/useLists';

interface EntryWordsProps {
  text: string;
  showsAmount: boolean;
  isStruck?: boolean;
  numberOfLines?: number;
}

/** The thing, with its amount smaller beside it. */
export function EntryWords({
  text,
  showsAmount,
  isStruck = false,
  numberOfLines,
}: EntryWordsProps): ReactElement {
  const { name, amount } = showsAmount ? partsOf(text) : { name: text, amount: null };
  return (
    <Text
      variant="entry"
      color={isStruck ? 'thirdText' : 'text'}
      numberOfLines={numberOfLines}
      style={[styles.words, isStruck && styles.struck]}
    >
      {amount === null ? name : capitalized(name)}
      {amount !== null && <Text variant="detail" color="thirdText">{`  ${inSentence(amount)}`}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minWidth: 0 },
  struck: { textDecorationLine: 'line-through' },
});
