import {View} from 'react-native';

import {translateMessage} from '@/i18n';
import type {Tone} from '@/theme';

import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable, type AvailabilityProps} from '../Touchable';
import {useStyles} from './styles';

interface IconButtonProps extends AvailabilityProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  tone?: Tone;
}

const MAXIMUM_BADGE_COUNT = 99;

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  tone,
  ...availability
}: IconButtonProps) {
  const styles = useStyles();
  const hasBadge = badgeCount > 0;
  return (
    <Touchable
      {...availability}
      aria-label={
        hasBadge
          ? translateMessage('common.labelWithBadge', {
              label,
              count: badgeCount,
            })
          : label
      }
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} size={24} tone={tone} />
      {hasBadge && (
        <View style={styles.badge}>
          <Text variant="caption" tone="onPrimary" maxFontSizeMultiplier={1.3}>
            {badgeCount > MAXIMUM_BADGE_COUNT
              ? `${MAXIMUM_BADGE_COUNT}+`
              : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
