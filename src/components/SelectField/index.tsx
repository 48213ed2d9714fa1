import {Field, type FieldProps} from '../Field';
import {useStyles} from '../Field/styles';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable, type AvailabilityProps} from '../Touchable';

interface SelectFieldProps extends FieldProps, AvailabilityProps {
  value?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function SelectField({
  label,
  error,
  hint,
  value,
  placeholder = '',
  icon,
  onPress,
  ...availability
}: SelectFieldProps) {
  const styles = useStyles();
  const text = value ?? placeholder;
  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        {...availability}
        aria-label={`${label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.box, Boolean(error) && styles.invalidBox]}>
        {icon && <Icon name={icon} size={20} tone="mutedText" />}
        <Text tone={value ? 'text' : 'mutedText'} style={styles.selectedValue}>
          {text}
        </Text>
        <Icon name="chevron-down" tone="mutedText" />
      </Touchable>
    </Field>
  );
}
