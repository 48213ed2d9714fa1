import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface CardProps {
  children: ReactNode;
  isGlowing?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isGlowing = false,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isGlowing && styles.glow, style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}>
      {children}
    </Touchable>
  );
}
