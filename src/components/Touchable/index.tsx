import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useAppStatus} from '../AppStatus';
import {useStyles} from './styles';

export interface AvailabilityProps {
  isDisabled?: boolean;
  /** Disables the control while the account is suspended. */
  requiresWriteAccess?: boolean;
}

interface TouchableProps
  extends Omit<PressableProps, 'style'>, AvailabilityProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. `disabled` blocks presses; `isDisabled` also dims. */
export function Touchable({
  isDisabled = false,
  requiresWriteAccess = false,
  disabled,
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  const {isReadOnly} = useAppStatus();
  const isUnavailable = isDisabled || (requiresWriteAccess && isReadOnly);
  return (
    <Pressable
      role={role}
      disabled={isUnavailable || disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isUnavailable && styles.unavailable,
      ]}
      {...props}
    />
  );
}
