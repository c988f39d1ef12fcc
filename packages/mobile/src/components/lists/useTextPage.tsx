import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z, type ZodType } from 'zod';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { space } from '@/theme/scale';

interface TextPageOptions {
  label: string;
  text: string;
  schema: ZodType<string, string>;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** A sheet's page for rewording something, and the sheet's way out, which keeps what was typed. */
export function useTextPage({ label, text, schema, onSave, onClose }: TextPageOptions): {
  page: ReactElement;
  close: () => void;
} {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text },
  });
  const { isDirty, isSubmitted } = formState;
  const save = handleSubmit((form) => {
    onClose();
    onSave(form.text);
  });
  const page = (
    <>
      <Field
        control={control}
        name="text"
        label={label}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
      <Button label="Save" onPress={save} style={styles.save} />
    </>
  );
  // Text that cannot be saved shows its error once; closing again gives it up.
  const hasShownError = isSubmitted && formState.errors.text !== undefined;
  return { page, close: () => (isDirty && !hasShownError ? void save() : onClose()) };
}

const styles = StyleSheet.create({ save: { marginTop: space.lg } });
