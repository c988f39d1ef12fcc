import { zodResolver } from '@hookform/resolvers/zod';
import { listFieldsSchema, listKindSchema } from '@organizer/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { createList } from '@/hooks/mutations/list-actions';
import { space } from '@/theme/scale';
import { KINDS } from './kinds';

const newListSchema = listFieldsSchema.pick({ name: true, kind: true });

/** The button and its form. A name left in the form is there again when it reopens. */
export function NewList(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(newListSchema),
    defaultValues: { name: '', kind: 'grocery' as const },
  });
  const { field: chosen } = useController({ control, name: 'kind' });
  const create = handleSubmit((fields) => {
    setOpen(false);
    reset();
    router.navigate(`/list/${createList(fields)}`);
  });
  return (
    <>
      <Button variant="quiet" icon="add" label="New list" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="New list" onClose={() => setOpen(false)}>
          <Field
            control={control}
            name="name"
            label="List name"
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={() => void create()}
          />
          <View role="radiogroup" aria-label="Kind" style={styles.kinds}>
            {listKindSchema.options.map((kind) => (
              <Choice
                key={kind}
                label={KINDS[kind].label}
                detail={KINDS[kind].detail}
                icon={KINDS[kind].icon}
                isChosen={kind === chosen.value}
                onPress={() => chosen.onChange(kind)}
              />
            ))}
          </View>
          <Button label="Create list" onPress={create} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ kinds: { marginVertical: space.md } });
