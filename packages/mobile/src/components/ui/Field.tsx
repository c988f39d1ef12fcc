import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/scale';
import { ErrorLine } from './ErrorLine';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface FieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form's text box, with its label above and its error below. */
export function Field<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Text variant="detail" strong color="secondText" aria-hidden>
        {props.label}
      </Text>
      <Input
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...props}
      />
      <ErrorLine message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
