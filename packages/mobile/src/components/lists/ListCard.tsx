import type { List } from '@organizer/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '@/components/ui/CardRow';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { fewNames, useEntryCounts } from '@/hooks/queries/useLists';
import { useProfile } from '@/hooks/queries/useProfile';
import { size, space } from '@/theme/scale';
import { KINDS } from './kinds';

const SPEECH_NOTE = 'Spoken groceries go here';

interface ListCardProps {
  list: List;
  takesSpeech: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export function ListCard({ list, takesSpeech, ...edges }: ListCardProps): ReactElement {
  const { id: userId } = useProfile();
  const { open, ticked } = useEntryCounts(list.id);
  const others = list.members.filter((member) => member.userId !== userId);
  const details = [
    open > 0 ? `${open} left` : ticked > 0 ? 'All done' : 'Empty',
    others.length > 0 && `With ${fewNames(others.map(({ displayName }) => displayName || 'someone'))}`,
  ].filter(Boolean);
  return (
    <CardRow {...edges}>
      <Tap
        aria-label={[list.name, ...details, ...(takesSpeech ? [SPEECH_NOTE] : [])].join(', ')}
        onPress={() => router.navigate(`/list/${list.id}`)}
        style={styles.row}
      >
        <Icon name={KINDS[list.kind].icon} size={24} />
        <View style={styles.words}>
          <Text variant="entry">{list.name}</Text>
          <Text variant="detail" color="thirdText">
            {details.join(' · ')}
          </Text>
          {takesSpeech && (
            <Text variant="detail" color="accent">
              {SPEECH_NOTE}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="thirdText" />
      </Tap>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
