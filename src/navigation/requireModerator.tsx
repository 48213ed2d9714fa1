import {useNavigation} from '@react-navigation/native';
import type {ComponentType} from 'react';

import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';

function RestrictedScreen() {
  const navigation = useNavigation();
  return (
    <Screen title={translateMessage('moderation.queue.title')}>
      <EmptyState
        illustration="shield"
        title={translateMessage('moderation.restricted.title')}
        message={translateMessage('moderation.restricted.message')}
        action={{
          label: translateMessage('common.loadError.goHome'),
          onPress: () =>
            navigation.navigate('Tabs', {screen: 'Home'}, {pop: true}),
        }}
      />
    </Screen>
  );
}

/** Mounts `Scene` only for a moderator. Any other account can still reach its route by a link. */
export function requireModerator<Props extends object>(
  Scene: ComponentType<Props>,
) {
  return function ModeratorScene(props: Props) {
    return useAccount().role === 'moderator' ? (
      <Scene {...props} />
    ) : (
      <RestrictedScreen />
    );
  };
}
