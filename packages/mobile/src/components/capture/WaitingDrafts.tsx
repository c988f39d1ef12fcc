import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWaitingDrafts, type Draft } from '@/hooks/queries/useDraft';
import { themedStyles } from '@/hooks/usePalette';
import { radius, size, space } from '@/theme/scale';

const PREVIEW_CHARS = 80;

function preview({ text }: Draft): string {
  const words = text.trim().replace(/\s+/g, ' ');
  return words.length > PREVIEW_CHARS ? `${words.slice(0, PREVIEW_CHARS)}…` : words || 'A recording';
}

/** The Inbox's one quiet row for words that have not been through Review. */
export function WaitingDrafts(): ReactElement | null {
  const styles = useStyles();
  const drafts = useWaitingDrafts();
  const [isChoosing, setIsChoosing] = useState(false);
  const newest = drafts.at(-1);
  if (!newest) return null;

  function open({ id, review, text }: Draft): void {
    setIsChoosing(false);
    router.navigate({ pathname: review?.text === text ? '/review' : '/capture', params: { draft: id } });
  }

  return (
    <>
      <Tap onPress={() => (drafts.length === 1 ? open(newest) : setIsChoosing(true))} style={styles.row}>
        <Icon name="mic-outline" />
        <View style={styles.words}>
          <Text variant="detail" strong color="secondText">
            {drafts.length} to review
          </Text>
          <Text variant="detail" color="thirdText" numberOfLines={1}>
            {preview(newest)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Tap>
      {isChoosing && (
        <Sheet title="To review" onClose={() => setIsChoosing(false)}>
          {drafts.map((draft) => (
            <Choice key={draft.id} label={preview(draft)} onPress={() => open(draft)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.quietSurface,
  },
  words: { flex: 1 },
}));
