import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '../Text';
import {useStyles} from './styles';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function TabHeader({title, actions}: TabHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.tabBar}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}>
        {title}
      </Text>
      <View style={styles.tabActions}>{actions}</View>
    </View>
  );
}
