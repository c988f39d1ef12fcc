import type { InvitePreview } from '@organizer/shared';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Blank } from '@/components/common/Blank';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Icon } from '@/components/ui/Icon';
import { nameOf } from '@/hooks/sharing/membership';
import { acceptInvite, leaveInvite, openJoinedList, useInvite } from '@/hooks/sharing/useInvite';
import { useNameForm } from '@/hooks/sharing/useNameForm';
import { usePalette } from '@/hooks/usePalette';
import { NameField } from './NameField';
import { OpenInApp } from './OpenInApp';

/** What to do about each refusal that trying again will not change. */
const NEXT_STEPS: Partial<Record<string, string>> = {
  invite_expired: 'Ask for a new link.',
  invite_used: 'A link works for one person. Ask for your own.',
  invite_unknown: 'Check that the whole link was copied, or ask for a new one.',
};

const PEOPLE = <Icon name="people-outline" size={56} color="accent" />;

function Offer({ token, invite }: { token: string; invite: InvitePreview }): ReactElement {
  const form = useNameForm();
  const choices = (
    <>
      <NameField form={form} />
      <ErrorLine message={form.error} />
      <Button label="Accept" disabled={form.isBusy} onPress={() => form.submit(() => acceptInvite(token))} />
      <Button variant="quiet" label="Decline" onPress={leaveInvite} />
    </>
  );
  const owner = nameOf({ displayName: invite.ownerName });
  return (
    <Screen footer={choices}>
      <Blank
        figure={PEOPLE}
        title={invite.listName}
        hint={`${owner} invited you to this list. Your own tasks, events and notes stay private.`}
      >
        <OpenInApp token={token} />
      </Blank>
    </Screen>
  );
}

export function JoinInvite({ token }: { token: string }): ReactElement {
  const { accent } = usePalette();
  const { answer: invite, failure, retry } = useInvite(token);
  if (invite?.isMember) {
    return (
      <Screen footer={<Button label="Open the list" onPress={() => openJoinedList(invite.listId)} />}>
        <Blank figure={PEOPLE} title={invite.listName} hint="You're already on this list." />
      </Screen>
    );
  }
  if (invite) return <Offer token={token} invite={invite} />;

  const nextStep = failure && NEXT_STEPS[failure.code];
  const ways = (
    <>
      {failure && !nextStep && <Button label="Try again" onPress={retry} />}
      <Button variant="quiet" label="Go to the Inbox" onPress={leaveInvite} />
    </>
  );
  return (
    <Screen footer={ways}>
      {failure ? (
        <Blank title={failure.message} hint={nextStep} />
      ) : (
        <Blank title="Opening the invite" figure={<ActivityIndicator aria-hidden color={accent} />} />
      )}
    </Screen>
  );
}
