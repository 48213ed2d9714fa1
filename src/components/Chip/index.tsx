import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable, type AvailabilityProps} from '../Touchable';
import {useStyles} from './styles';

interface ChipProps extends AvailabilityProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  leading?: ReactNode;
  role?: 'checkbox' | 'radio';
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  leading,
  role = 'checkbox',
  onLayout,
  ...availability
}: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'mutedText';
  return (
    <Touchable
      {...availability}
      role={role}
      aria-checked={isSelected}
      onLayout={onLayout}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="smallStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
