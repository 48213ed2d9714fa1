import {View} from 'react-native';

import {Avatar} from '@/components/Avatar';
import {Column} from '@/components/Column';
import {Icon, type IconName} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {Notification, NotificationCategory} from '@/data/api';
import {formatRelativeTime, translateMessage} from '@/i18n';

import {useStyles} from './styles';

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  invites: 'calendar',
  results: 'scoreboard-outline',
  leagues: 'format-list-numbered',
  tournaments: 'tournament',
  achievements: 'medal-outline',
  followers: 'account-plus',
  account: 'shield-outline',
};

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
  onPress?: () => void;
}

export function NotificationRow({
  notification,
  isNew,
  onPress,
}: NotificationRowProps) {
  const styles = useStyles();
  const {actor, category, title, body, createdAt} = notification;
  const icon = CATEGORY_ICONS[category];
  const age = formatRelativeTime(Math.min(Date.parse(createdAt), Date.now()));
  return (
    <Touchable
      disabled={!onPress}
      onPress={onPress}
      style={[styles.row, isNew && styles.newRow]}>
      {actor ? (
        <View>
          <Avatar player={actor} size={42} />
          <View style={styles.categoryMarker}>
            <Icon name={icon} size={12} />
          </View>
        </View>
      ) : (
        <View style={styles.categoryCircle}>
          <Icon name={icon} tone="gold" />
        </View>
      )}
      <Column isFlexible style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small">{body}</Text>
        <Text variant="caption" tone={isNew ? 'link' : 'mutedText'}>
          {isNew ? `${translateMessage('inbox.unread')} · ${age}` : age}
        </Text>
      </Column>
    </Touchable>
  );
}
