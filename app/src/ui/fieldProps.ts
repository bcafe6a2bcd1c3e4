import type { TextFieldProps } from './TextField.tsx';

/** The part of a TanStack Form field that a text box needs. */
interface FormField {
  state: { value: string; meta: { errors: readonly (string | { message: string } | undefined)[] } };
  handleChange: (value: string) => void;
  handleBlur: () => void;
}

/** Binds a TanStack Form field to a `TextField`. */
export function fieldProps(
  field: FormField,
): Required<Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'>> &
  Pick<TextFieldProps, 'error'> {
  const [problem] = field.state.meta.errors;
  return {
    value: field.state.value,
    onChangeText: field.handleChange,
    onBlur: field.handleBlur,
    error: typeof problem === 'object' ? problem.message : problem,
  };
}
