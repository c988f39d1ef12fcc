import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, profileFieldsSchema } from '@organizer/shared';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { messageOf } from '@/lib/failure';
import { useProfileEdit } from '../mutations/useProfileEdit';
import { useProfile } from '../queries/useProfile';

const nameFormSchema = profileFieldsSchema.pick({ displayName: true });

export interface NameForm {
  /** Null when the user has a name already, and is not asked. */
  control: Control<{ displayName: string }> | null;
  /** Saves the name, then takes the step that needed it. */
  submit: (step: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
  /** Why the step failed. */
  error?: string;
}

/** "sam.lee@example.com" gives "Sam". */
function suggestName(email: string): string {
  const word = email.replace(/[^a-z].*/, '').slice(0, LIMITS.displayNameChars);
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Asks for a display name beside the first step that shows the user to others. */
export function useNameForm(): NameForm {
  const { displayName, email } = useProfile();
  const editProfile = useProfileEdit();
  const [isAsked] = useState(displayName === '');
  const [error, setError] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: displayName || suggestName(email) },
  });
  return {
    control: isAsked ? control : null,
    submit: (step) =>
      handleSubmit(async (fields) => {
        setError(undefined);
        if (isAsked && fields.displayName !== displayName) void editProfile(fields);
        await step().catch((failure) => setError(messageOf(failure)));
      })(),
    isBusy: formState.isSubmitting,
    error,
  };
}
