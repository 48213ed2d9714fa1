import {Icon} from '../Icon';
import {Row} from '../Row';
import {Text} from '../Text';
import {useStyles} from './styles';

export function FieldError({message}: {message?: string}) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} tone="negative" />
      <Text
        role="alert"
        aria-live="polite"
        variant="small"
        tone="negative"
        style={styles.flexible}>
        {message}
      </Text>
    </Row>
  );
}
