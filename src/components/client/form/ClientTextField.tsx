import {
  useController,
  useFormContext,
  type FieldPath,
  type FieldPathByValue,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/common/TextField';
import type { ClientFormInput } from '@/domain/clientForm';

interface ClientTextFieldProps extends TextFieldProps {
  name: FieldPathByValue<ClientFormInput, string>;
  /** The field that the return key focuses. */
  nextName?: FieldPath<ClientFormInput>;
}

export function ClientTextField({ name, nextName, ...textFieldProps }: ClientTextFieldProps) {
  const { control, setFocus } = useFormContext<ClientFormInput>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const returnKeyProps: Partial<TextFieldProps> | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...returnKeyProps}
      {...textFieldProps}
    />
  );
}
