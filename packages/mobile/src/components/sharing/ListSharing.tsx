import type { List } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/queries/useProfile';
import { nameOf } from '@/hooks/sharing/membership';
import { space } from '@/theme/scale';
import { Avatar } from './Avatar';
import { InviteSheet } from './InviteSheet';
import { MembersSheet } from './MembersSheet';

/** More would crowd out the list's name on a narrow phone. */
const AVATARS_SHOWN = 2;

/** For a list's top bar: who is on it, and for its owner the way to invite someone. */
export function ListSharing({ list }: { list: List }): ReactElement {
  const { id: userId } = useProfile();
  const [sheet, setSheet] = useState<'invite' | 'members'>();
  const close = (): void => setSheet(undefined);
  const { members } = list;
  return (
    <>
      {members.length > 1 && (
        <Tap onPress={() => setSheet('members')} style={styles.target}>
          <View role="img" aria-label={`Members: ${members.map(nameOf).join(', ')}`} style={styles.avatars}>
            {members.slice(0, AVATARS_SHOWN).map((member) => (
              <Avatar key={member.userId} name={member.displayName} />
            ))}
            {members.length > AVATARS_SHOWN && (
              <Text variant="tab" strong color="secondText">
                +{members.length - AVATARS_SHOWN}
              </Text>
            )}
          </View>
        </Tap>
      )}
      {list.ownerId === userId && (
        <IconButton icon="share-outline" label="Share" onPress={() => setSheet('invite')} />
      )}
      {sheet === 'invite' && <InviteSheet list={list} onClose={close} />}
      {sheet === 'members' && <MembersSheet list={list} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: space.xs / 2, paddingHorizontal: space.xs },
});
