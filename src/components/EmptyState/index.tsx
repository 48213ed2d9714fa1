import {View} from 'react-native';

import {useIsNarrow} from '@/utils/useIsNarrow';

import {Button, type ButtonProps} from '../Button';
import {Card} from '../Card';
import {Column} from '../Column';
import {Illustration, type IllustrationName} from '../Illustration';
import {Row} from '../Row';
import {Text} from '../Text';
import {useStyles} from './styles';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** A card for one section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  if (isCompact) {
    return (
      <Card>
        <Row>
          <Illustration name={illustration} width={isNarrow ? 56 : 84} />
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            {message !== undefined && (
              <Text variant="small" tone="mutedText">
                {message}
              </Text>
            )}
          </Column>
        </Row>
        {action && <Button variant="outline" {...action} />}
      </Card>
    );
  }
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={isNarrow ? 160 : 208} />
      <Text variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="mutedText" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
