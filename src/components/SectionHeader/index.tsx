import {View} from 'react-native';

import {Button, type ButtonProps} from '../Button';
import {Text} from '../Text';
import {useStyles} from './styles';

interface SectionHeaderProps {
  title: string;
  action?: Omit<ButtonProps, 'variant' | 'size'>;
}

export function SectionHeader({title, action}: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <View style={styles.underline} />
      </View>
      {action && <Button variant="link" size="small" {...action} />}
    </View>
  );
}
