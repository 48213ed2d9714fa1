import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '../Text';
import {FieldError} from './FieldError';
import {useStyles} from './styles';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** The label above a form control and the error or hint below it. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="smallStrong" tone="mutedText">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="small" tone="mutedText">
          {hint}
        </Text>
      )}
    </View>
  );
}
