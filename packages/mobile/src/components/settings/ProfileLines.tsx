import { profileFieldsSchema } from '@organizer/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useProfileEdit } from '@/hooks/mutations/useProfileEdit';
import { useProfile } from '@/hooks/queries/useProfile';
import { formatLead } from '@/lib/format-schedule';
import { TypedSetting } from './TypedSetting';

const typedMinutesSchema = z
  .string()
  .trim()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : Number.NaN))
  .pipe(profileFieldsSchema.shape.defaultReminderMin);

export function DisplayNameLine(): ReactElement {
  const { displayName } = useProfile();
  const editProfile = useProfileEdit();
  return (
    <TypedSetting
      label="Display name"
      icon="person-outline"
      detail={displayName || 'Shown to people you share a list with'}
      text={displayName}
      schema={profileFieldsSchema.shape.displayName}
      input={{ label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' }}
      onSave={(name) => editProfile({ displayName: name })}
    />
  );
}

export function DefaultReminderLine(): ReactElement {
  const { defaultReminderMin } = useProfile();
  const editProfile = useProfileEdit();
  return (
    <TypedSetting
      label="Default reminder"
      icon="alarm-outline"
      detail={formatLead(defaultReminderMin, false)}
      text={String(defaultReminderMin)}
      schema={typedMinutesSchema}
      input={{ label: 'Minutes before', inputMode: 'numeric' }}
      onSave={(minutes) => editProfile({ defaultReminderMin: minutes })}
    />
  );
}
