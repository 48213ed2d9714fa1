import {View} from 'react-native';

import {Avatar} from '@/components/Avatar';
import {Column} from '@/components/Column';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';
import {FIXED_WIDTH_FONT_SCALE} from '@/theme';
import {getFirstName} from '@/utils/names';

import {useStyles} from './styles';
import type {HomeViewModel} from './useHomeViewModel';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function GreetingHeader({account, query, openInbox}: HomeViewModel) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Avatar player={account} size={44} />
      <Column isFlexible>
        <Text
          variant="small"
          tone="mutedText"
          maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
          {translateMessage(
            `home.greeting.${getDayPeriod(new Date().getHours())}`,
          )}
        </Text>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
          {getFirstName(account.displayName)}
        </Text>
      </Column>
      <IconButton
        icon="bell-outline"
        label={translateMessage('home.inbox')}
        badgeCount={query.currentData?.unreadCount}
        onPress={openInbox}
      />
    </View>
  );
}
