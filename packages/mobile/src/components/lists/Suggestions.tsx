import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useSuggestions } from '@/hooks/lists/useEntryDraft';
import { space } from '@/theme/scale';

interface SuggestionsProps {
  listId: string;
  typed: string;
  onPick: (text: string) => void;
}

export function Suggestions({ listId, typed, onPick }: SuggestionsProps): ReactElement | null {
  const suggestions = useSuggestions(listId, typed);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((text) => (
        <Chip key={text} icon="add" label={text} aria-label={`Add ${text}`} onPress={() => onPick(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter, marginBottom: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
