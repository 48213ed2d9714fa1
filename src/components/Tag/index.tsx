import {View} from 'react-native';

import type {Tone} from '@/theme';

import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {useStyles} from './styles';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({label, tone = 'mutedText', icon}: TagProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.tag}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}
