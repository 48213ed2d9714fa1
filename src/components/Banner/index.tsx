import {View} from 'react-native';

import {useTheme, type Tone} from '@/theme';

import {Button, type ButtonProps} from '../Button';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {useStyles} from './styles';

type BannerTone = 'info' | 'warning' | 'negative' | 'positive';

interface BannerProps {
  message: string;
  title?: string;
  /** Truncates `message` after this many lines. */
  maximumLineCount?: number;
  tone?: BannerTone;
  icon?: IconName;
  action?: Omit<ButtonProps, 'variant' | 'size'>;
}

const APPEARANCES: Record<BannerTone, {accent: Tone; icon: IconName}> = {
  info: {accent: 'mutedText', icon: 'information-outline'},
  warning: {accent: 'gold', icon: 'alert-outline'},
  negative: {accent: 'negative', icon: 'alert-circle-outline'},
  positive: {accent: 'positive', icon: 'check-circle-outline'},
};

export function Banner({
  message,
  title,
  maximumLineCount,
  tone = 'info',
  icon = APPEARANCES[tone].icon,
  action,
}: BannerProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {accent} = APPEARANCES[tone];
  // A grey tint would give the banner the colour of the light background.
  const isTinted = isDark || tone !== 'info';
  return (
    <View style={styles.banner}>
      {isTinted && (
        <View style={[styles.tint, {backgroundColor: colors[accent]}]} />
      )}
      <Icon name={icon} size={20} tone={accent} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="smallStrong">{title}</Text>}
        <Text variant="small" numberOfLines={maximumLineCount}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button variant="link" size="small" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
