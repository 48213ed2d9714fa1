import {Chip} from '@/components/Chip';
import {Row} from '@/components/Row';

interface NumberPickerProps {
  label: string;
  /** The options run from 1 to `maximum`. */
  maximum: number;
  value: number | null;
  disabledValues?: number[];
  onChange: (value: number) => void;
}

export function NumberPicker({
  label,
  maximum,
  value,
  disabledValues = [],
  onChange,
}: NumberPickerProps) {
  const options = Array.from({length: maximum}, (_item, index) => index + 1);
  return (
    <Row isWrapping role="radiogroup" aria-label={label} gap="sm">
      {options.map(option => (
        <Chip
          requiresWriteAccess
          key={option}
          role="radio"
          label={String(option)}
          isSelected={option === value}
          isDisabled={disabledValues.includes(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
