import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z, type ZodType } from 'zod';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import type { InputProps } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/theme/scale';
import { SettingLine } from './SettingLine';

interface TypedSettingProps<Value> {
  label: string;
  icon: IconName;
  detail: string;
  text: string;
  schema: ZodType<Value, string>;
  input: InputProps;
  onSave: (value: Value) => unknown;
}

/** A line whose value is typed into a sheet. Text left unsaved is there again when the sheet reopens. */
export function TypedSetting<Value>({
  text,
  schema,
  input,
  onSave,
  ...line
}: TypedSettingProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text },
  });
  const save = handleSubmit((form) => {
    setOpen(false);
    onSave(form.text);
  });
  return (
    <>
      <SettingLine {...line} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={line.label} onClose={() => setOpen(false)}>
          <Field
            {...input}
            control={control}
            name="text"
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={() => void save()}
          />
          <Button label="Save" onPress={save} style={styles.save} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ save: { marginTop: space.lg } });
