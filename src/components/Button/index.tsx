import {ActivityIndicator, View} from 'react-native';

import {mainButtonColors, useTheme, type Tone} from '@/theme';

import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable, type AvailabilityProps} from '../Touchable';
import {GradientFill} from './GradientFill';
import {useStyles} from './styles';

type ButtonVariant = 'gradient' | 'primary' | 'outline' | 'danger' | 'link';

export interface ButtonProps extends AvailabilityProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  gradient: 'onPrimary',
  primary: 'onPrimary',
  outline: 'text',
  danger: 'negative',
  link: 'link',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'gradient' ? 'large' : 'regular',
  icon,
  isLoading = false,
  isFlexible = false,
  accessibilityLabel,
  ...availability
}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const tone = LABEL_TONES[variant];
  const isGradient = variant === 'gradient';
  return (
    <Touchable
      {...availability}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.target, isFlexible && styles.flexible]}>
      <View
        style={[
          styles.surface,
          styles[size],
          styles[variant],
          isFlexible && size !== 'small' && styles.filling,
        ]}>
        {isGradient && <GradientFill />}
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && (
            <Icon
              name={icon}
              size={size === 'small' ? 16 : 20}
              tone={tone}
              color={isGradient ? mainButtonColors.icon : undefined}
            />
          )}
          <Text
            variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
            tone={tone}
            align={variant === 'link' ? 'left' : 'center'}
            style={styles.label}>
            {label}
          </Text>
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[tone]}
            style={styles.spinner}
          />
        )}
      </View>
    </Touchable>
  );
}
