import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {translateMessage} from '@/i18n';

import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function Header({title, actions, onBack}: HeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={translateMessage('common.back')}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
        style={styles.backButton}>
        <View style={styles.backFrame} />
        <Icon name="chevron-left" size={24} />
      </Touchable>
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}
