import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DraftTextBox } from '@/components/capture/DraftTextBox';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { lengthError } from '@/hooks/mutations/useDraftActions';
import type { Draft } from '@/hooks/queries/useDraft';
import { space } from '@/theme/scale';

const PREVIEW_CHARS = 120;

/** What was said, folded to a line. Unfolded it can be edited, and the cards follow. */
export function TranscriptFold({ draft }: { draft: Draft }): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isOpen = isUnfolded || lengthError(draft.text) !== undefined;
  const words = isOpen
    ? 'Fix a word, and the cards follow'
    : `“${draft.text.trim().slice(0, PREVIEW_CHARS).replace(/\s+/g, ' ')}”`;
  return (
    <View style={isOpen && styles.open}>
      <Tap
        aria-label={`Transcript: ${words}`}
        aria-expanded={isOpen}
        onPress={() => setIsUnfolded(!isOpen)}
        style={styles.line}
      >
        <Text variant="detail" color="thirdText" numberOfLines={1} style={styles.words}>
          {words}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tap>
      {isOpen && <DraftTextBox draftId={draft.id} label="What you said" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  words: { flex: 1 },
  open: { gap: space.xs, marginBottom: space.md },
});
