import {Keyboard} from 'react-native';

import {formatDateTime, formatLongDate, translateMessage} from '@/i18n';
import {useServices} from '@/services';

import type {FieldProps} from '../Field';
import {ListRow} from '../ListRow';
import {SelectField} from '../SelectField';
import {Text} from '../Text';
import type {AvailabilityProps} from '../Touchable';

interface DateTimeFieldProps extends FieldProps, AvailabilityProps {
  value: Date | null;
  onChange: (value: Date) => void;
  mode: 'date' | 'datetime';
  minimumDate?: Date;
  maximumDate?: Date;
  /** Where the picker opens while `value` is null. */
  initialDate?: Date;
  /** `row` is for use inside a `ListGroup`. */
  appearance?: 'field' | 'row';
}

export function DateTimeField({
  label,
  error,
  hint,
  value,
  onChange,
  mode,
  minimumDate,
  maximumDate,
  initialDate,
  appearance = 'field',
  ...availability
}: DateTimeFieldProps) {
  const {dateTimePicker} = useServices();
  const isDateOnly = mode === 'date';
  const text = value && (isDateOnly ? formatLongDate : formatDateTime)(value);
  const placeholder = translateMessage(
    isDateOnly ? 'common.chooseDate' : 'common.chooseDateTime',
  );

  async function openPicker() {
    // The native picker throws on an empty range, which bounds from two time zones can form.
    const isRangeEmpty =
      minimumDate && maximumDate && minimumDate > maximumDate;
    Keyboard.dismiss();
    const pickedDate = await dateTimePicker.pickDateTime({
      mode,
      title: label,
      value: value ?? initialDate ?? new Date(),
      minimumDate: isRangeEmpty ? undefined : minimumDate,
      maximumDate,
    });
    if (pickedDate) {
      onChange(pickedDate);
    }
  }

  if (appearance === 'row') {
    const errorText = error && (
      <Text role="alert" variant="small" tone="negative">
        {error}
      </Text>
    );
    return (
      <ListRow
        {...availability}
        icon="calendar"
        title={text ?? placeholder}
        subtitle={errorText || label}
        onPress={openPicker}
      />
    );
  }
  return (
    <SelectField
      {...availability}
      icon="calendar"
      label={label}
      error={error}
      hint={hint}
      value={text}
      placeholder={placeholder}
      onPress={openPicker}
    />
  );
}
