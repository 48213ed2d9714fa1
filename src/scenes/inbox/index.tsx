import {Banner} from '@/components/Banner';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';
import {buildDeepLink} from '@/utils/deepLinks';

import {NotificationRow} from './NotificationRow';
import {useInboxViewModel} from './useInboxViewModel';

const INBOX_LINK = buildDeepLink('inbox');

export function InboxScene(props: SceneProps<'Inbox'>) {
  const viewModel = useInboxViewModel(props);
  const {status, enableNotifications} = viewModel.permission;
  const permissionBanner = (status === 'undetermined' ||
    status === 'denied') && (
    <Banner
      icon={status === 'denied' ? 'bell-off-outline' : 'bell-ring-outline'}
      title={translateMessage(`inbox.permission.${status}.title`)}
      message={translateMessage(`inbox.permission.${status}.message`)}
      action={{
        label: translateMessage(`inbox.permission.${status}.action`),
        onPress: enableNotifications,
      }}
    />
  );
  return (
    <Screen isScrollable={false} title={translateMessage('inbox.title')}>
      <PagedList
        query={viewModel.query}
        items={viewModel.notifications}
        getKey={notification => notification.id}
        header={permissionBanner}
        empty={
          <EmptyState
            illustration="bell"
            title={translateMessage('inbox.emptyTitle')}
            message={translateMessage('inbox.emptyMessage')}
            action={{
              label: translateMessage('inbox.findOpponent'),
              onPress: viewModel.openPlayers,
            }}
          />
        }
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            isNew={viewModel.isNew(notification)}
            onPress={
              notification.link === INBOX_LINK
                ? undefined
                : () => viewModel.openLink(notification.link)
            }
          />
        )}
      />
    </Screen>
  );
}
