import type {ReactNode} from 'react';
import {View} from 'react-native';

import {FittedText} from '../FittedText';
import {Icon} from '../Icon';
import {getMedalColor} from '../PlaceBadge';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface PodiumPlayerProps {
  position: number;
  name: string;
  avatar: ReactNode;
  accessibilityLabel: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function PodiumPlayer({
  position,
  name,
  avatar,
  accessibilityLabel,
  onPress,
  children,
}: PodiumPlayerProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={styles.player}>
      {position === 1 && <Icon name="crown" size={24} tone="gold" />}
      <View style={[styles.avatarRing, {borderColor: getMedalColor(position)}]}>
        {avatar}
      </View>
      <FittedText
        variant="smallStrong"
        align="center"
        numberOfLines={2}
        style={styles.name}>
        {name}
      </FittedText>
      {children}
    </Touchable>
  );
}
