import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from '@/ui/controls/TextField';

type FormTextFieldProps<Input extends FieldValues, Output> = ComponentProps<typeof TextField> & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** A `TextField` bound to one field of a react-hook-form form. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...textFieldProps}
    />
  );
}
