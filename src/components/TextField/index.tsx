import {Field, type FieldProps} from '../Field';
import {InputBox, type InputBoxProps} from '../Field/InputBox';

type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({label, error, hint, ...props}: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox label={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}
