import { useState, type ReactElement } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { useAccountActions } from '@/hooks/mutations/useAccountActions';
import { useProfile } from '@/hooks/queries/useProfile';
import { SettingLine } from './SettingLine';

export function AccountLines(): ReactElement {
  const { email } = useProfile();
  const { unsentCount, signOut, exportData, deleteForGood } = useAccountActions();
  const [question, setQuestion] = useState<'sign-out' | 'delete' | null>(null);
  const close = (): void => setQuestion(null);
  const unsent = unsentCount === 1 ? '1 change has' : `${unsentCount} changes have`;
  return (
    <>
      <SettingLine
        label="Export my data"
        icon="download-outline"
        detail="Everything, as one JSON file"
        onPress={exportData}
      />
      <SettingLine
        label="Sign out"
        icon="log-out-outline"
        detail={email}
        onPress={unsentCount > 0 ? () => setQuestion('sign-out') : signOut}
      />
      <SettingLine label="Delete account" icon="trash-outline" onPress={() => setQuestion('delete')} />
      {question === 'sign-out' && (
        <Confirm
          title="Sign out now?"
          message={`${unsent} not been sent yet. Unsent changes wait on this device until you sign in here again.`}
          action="Sign out anyway"
          onConfirm={signOut}
          onClose={close}
        />
      )}
      {question === 'delete' && (
        <Confirm
          title="Delete your account?"
          message="Your tasks, events, notes and transcripts go for good. So do the lists you own, also for the people you share them with. This cannot be undone."
          action="Delete everything"
          isDestructive
          onConfirm={deleteForGood}
          onClose={close}
        />
      )}
    </>
  );
}
