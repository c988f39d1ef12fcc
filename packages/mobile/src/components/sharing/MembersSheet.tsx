import type { List, Member } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/queries/useProfile';
import { leaveList, nameOf, removeMember } from '@/hooks/sharing/membership';
import { size, space } from '@/theme/scale';
import { Avatar } from './Avatar';
import { PrivacyNote } from './PrivacyNote';

export function MembersSheet({ list, onClose }: { list: List; onClose: () => void }): ReactElement {
  const { id: userId } = useProfile();
  const [parting, setParting] = useState<Member>();
  const isOwner = list.ownerId === userId;

  if (parting?.userId === userId) {
    return (
      <Confirm
        title={`Leave ${list.name}?`}
        message="The list stays for the others. To come back you need a new invite."
        action="Leave"
        isDestructive
        onConfirm={() => leaveList(list, userId)}
        onClose={onClose}
      />
    );
  }
  if (parting) {
    return (
      <Confirm
        title={`Remove ${nameOf(parting)}?`}
        message="What they added stays on the list. To come back they need a new invite."
        action="Remove"
        isDestructive
        onConfirm={() => removeMember(list, parting)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={`People on ${list.name}`} onClose={onClose}>
      {list.members.map((member) => {
        const isSelf = member.userId === userId;
        const part = (): void => setParting(member);
        return (
          <View key={member.userId} style={styles.member}>
            <Avatar name={member.displayName} />
            <View style={styles.words}>
              <Text>{isSelf ? `${nameOf(member)} (you)` : nameOf(member)}</Text>
              {member.role === 'owner' && (
                <Text variant="detail" color="thirdText">
                  Owner, invites people
                </Text>
              )}
            </View>
            {isOwner && !isSelf && (
              <Button variant="link" label="Remove" aria-label={`Remove ${nameOf(member)}`} onPress={part} />
            )}
            {!isOwner && isSelf && <Button variant="link" label="Leave list" onPress={part} />}
          </View>
        );
      })}
      <View style={styles.note}>
        <PrivacyNote />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  member: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.row },
  words: { flex: 1 },
  note: { marginTop: space.md },
});
