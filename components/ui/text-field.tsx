import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field } from './field';
import { InputBox, type InputBoxProps } from './input-box';

interface TextFieldProps<Values extends FieldValues, Output> extends InputBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A labelled input bound to a form. It has no maxLength, which would truncate pasted text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={inputProps.label} error={error?.message}>
      <InputBox
        ref={ref}
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
