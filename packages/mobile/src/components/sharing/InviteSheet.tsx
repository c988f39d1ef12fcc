import { LIMITS, type List } from '@organizer/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { copyLink, sendLink, useInviteLink } from '@/hooks/sharing/useInviteLink';
import { useNameForm } from '@/hooks/sharing/useNameForm';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/scale';
import { NameField } from './NameField';
import { PrivacyNote } from './PrivacyNote';

/** A link is for one person, so the sheet closes once it is handed out, and opens with a new one. */
export function InviteSheet({ list, onClose }: { list: List; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { answer: link, failure, retry } = useInviteLink(list.id);
  const form = useNameForm();
  const handOut = (by: typeof sendLink) => () =>
    form.submit(async () => link !== undefined && (await by(link, list)) && onClose());
  const isWaiting = link === undefined || form.isBusy;
  return (
    <Sheet title={`Share ${list.name}`} onClose={onClose}>
      <View style={styles.stack}>
        <Text color="secondText">
          The link lets one person add, check and edit entries. They have {LIMITS.inviteDays} days to join.
        </Text>
        <PrivacyNote />
        <NameField form={form} />
        <ErrorLine message={failure?.message ?? form.error} />
        {failure ? (
          <Button variant="quiet" label="Try again" onPress={retry} />
        ) : (
          <>
            <Text variant="detail" color="secondText" selectable style={styles.link}>
              {link ?? 'Making a link…'}
            </Text>
            <Button icon="share-outline" label="Send link" disabled={isWaiting} onPress={handOut(sendLink)} />
            <Button
              variant="quiet"
              icon="link"
              label="Copy link"
              disabled={isWaiting}
              onPress={handOut(copyLink)}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: { gap: space.md },
  link: { padding: space.md, borderRadius: radius.field, backgroundColor: palette.background },
}));
