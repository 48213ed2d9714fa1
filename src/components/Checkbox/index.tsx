import {View} from 'react-native';

import {FieldError} from '../Field/FieldError';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable, type AvailabilityProps} from '../Touchable';
import {useStyles} from './styles';

interface CheckboxProps extends AvailabilityProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  error,
  ...availability
}: CheckboxProps) {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        {...availability}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}>
        <View style={[styles.box, isChecked && styles.checkedBox]}>
          {isChecked && <Icon name="check-bold" size={16} tone="onPrimary" />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}
