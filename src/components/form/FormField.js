import { useController } from 'react-hook-form';
import { DateField } from './DateField';
import { InputFrame } from './InputFrame';
import { TextField } from './TextField';

/** Editing an input clears the server's error for it. */
function useFormInput(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChange: value => {
      form.clearErrors(name);
      field.onChange(value);
    },
  };
}

/** A text input of a `useApiForm` form. */
export function FormTextField({ form, name, ...props }) {
  const { onChange, ...input } = useFormInput(form, name);
  return <TextField {...input} onChangeText={onChange} {...props} />;
}

/** A date input of a `useApiForm` form. */
export function FormDateField({ form, name, ...props }) {
  const { value, onChange, error } = useFormInput(form, name);
  return (
    <DateField value={value} onChange={onChange} error={error} {...props} />
  );
}

/** Any other input of a `useApiForm` form: `children` is `({value, onChange}) => element`. */
export function FormField({ form, name, label, hint, children }) {
  const { value, onChange, error } = useFormInput(form, name);
  return (
    <InputFrame label={label} hint={hint} error={error}>
      {children({ value, onChange })}
    </InputFrame>
  );
}
