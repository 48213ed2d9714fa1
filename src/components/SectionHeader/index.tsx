import {View} from 'react-native';

import {useIsLargeText} from '@/utils/useIsLargeText';

import {Button, type ButtonProps} from '../Button';
import {FittedText} from '../FittedText';
import {useStyles} from './styles';

interface SectionHeaderProps {
  title: string;
  action?: Omit<ButtonProps, 'variant' | 'size'>;
}

export function SectionHeader({title, action}: SectionHeaderProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <View style={[styles.title, isLargeText && styles.wideTitle]}>
        <FittedText variant="heading" role="heading" aria-level={2}>
          {title}
        </FittedText>
        <View style={styles.underline} />
      </View>
      {action && <Button variant="link" size="small" {...action} />}
    </View>
  );
}
