import {View} from 'react-native';

import {translateMessage} from '@/i18n';

import {Column} from '../Column';
import type {FieldProps} from '../Field';
import {FieldError} from '../Field/FieldError';
import {FittedText} from '../FittedText';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {Text} from '../Text';
import {useStyles} from './styles';

interface StepperProps extends FieldProps {
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  hint,
  error,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
  isDisabled = false,
}: StepperProps) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <FittedText variant="bodyStrong">{label}</FittedText>
          {hint !== undefined && (
            <Text variant="small" tone="mutedText">
              {hint}
            </Text>
          )}
        </Column>
        <View style={styles.control}>
          <IconButton
            icon="minus"
            label={translateMessage('common.decrease', {label})}
            isDisabled={isDisabled || value <= minimum}
            onPress={() => onChange(Math.max(value - step, minimum))}
          />
          <Text
            aria-live="polite"
            variant="heading"
            align="center"
            style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon="plus"
            label={translateMessage('common.increase', {label})}
            isDisabled={isDisabled || value >= maximum}
            onPress={() => onChange(Math.min(value + step, maximum))}
          />
        </View>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
