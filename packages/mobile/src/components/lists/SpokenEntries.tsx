import type { List } from '@organizer/shared';
import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Spoken } from '@/hooks/lists/useSpokenEntries';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/scale';
import { EntryWords } from './EntryWords';

const SHARE_OF_SCREEN = 0.4;

/** What the mic has heard, in place of the add field. Confirming is under the thumb that started it. */
export function SpokenEntries({ list, spoken }: { list: List; spoken: Spoken }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  const { entries, text } = spoken;
  return (
    <>
      <ScrollView
        ref={scroller}
        role="group"
        aria-label="Heard so far"
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        style={[styles.panel, { maxHeight }]}
        contentContainerStyle={styles.heard}
      >
        {entries.map((entry) => (
          <View key={entry.id} style={styles.row}>
            <View style={styles.words}>
              <View style={styles.row}>
                <EntryWords text={entry.text} showsAmount={list.kind === 'grocery'} />
              </View>
              {entry.outcome !== 'added' && (
                <Text variant="detail" color="secondText">
                  already on the list
                </Text>
              )}
            </View>
            <IconButton
              icon="close"
              label={`Leave out ${entry.text}`}
              onPress={() => spoken.drop(entry.text)}
            />
          </View>
        ))}
        <View style={[styles.row, styles.status]}>
          <Icon name="mic" size={18} color="accent" />
          <Text variant="detail" color="secondText" style={styles.words}>
            {entries.length > 0 ? 'Listening. Anything else?' : text || 'Listening. Say what you need.'}
          </Text>
        </View>
      </ScrollView>
      <View style={styles.buttons}>
        <Button variant="quiet" label="Cancel" onPress={spoken.cancel} />
        <Button
          label={entries.length > 0 ? `Add ${entries.length}` : 'Stop'}
          onPress={spoken.confirm}
          style={styles.words}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { flexGrow: 0, borderRadius: radius.card, backgroundColor: palette.accentTint },
  heard: { paddingVertical: space.xs, paddingLeft: space.lg, paddingRight: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  status: { paddingVertical: space.md },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', gap: space.md },
}));
