import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import type { NameForm } from '@/hooks/sharing/useNameForm';

export function NameField({ form: { control } }: { form: NameForm }): ReactElement | null {
  if (!control) return null;
  return (
    <Field
      control={control}
      name="displayName"
      label="Your name, as others will see it"
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      selectTextOnFocus
    />
  );
}
