import type {IconName} from '@/components/Icon';
import {ListGroup} from '@/components/ListGroup';
import {QueryBoundary} from '@/components/QueryBoundary';
import {SectionHeader} from '@/components/SectionHeader';
import {ListSkeleton} from '@/components/Skeleton';
import {SwitchRow} from '@/components/SwitchRow';
import {Text} from '@/components/Text';
import type {NotificationSettings} from '@/data/api';
import {translateMessage} from '@/i18n';

import {PermissionBanner} from './PermissionBanner';
import {useNotificationSettings} from './useNotificationSettings';

const CATEGORIES: {category: keyof NotificationSettings; icon: IconName}[] = [
  {category: 'invites', icon: 'email-fast-outline'},
  {category: 'results', icon: 'scoreboard-outline'},
  {category: 'leagues', icon: 'format-list-numbered'},
  {category: 'tournaments', icon: 'tournament'},
  {category: 'achievements', icon: 'medal-outline'},
  {category: 'followers', icon: 'account-plus-outline'},
];

export function NotificationSection() {
  const {query, setCategoryEnabled} = useNotificationSettings();
  return (
    <>
      <SectionHeader title={translateMessage('settings.notifications.title')} />
      <PermissionBanner />
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton rowCount={CATEGORIES.length} />}>
        {settings => (
          <>
            <ListGroup>
              {CATEGORIES.map(({category, icon}) => (
                <SwitchRow
                  requiresWriteAccess
                  key={category}
                  icon={icon}
                  title={translateMessage(
                    `settings.notifications.${category}.title`,
                  )}
                  subtitle={translateMessage(
                    `settings.notifications.${category}.hint`,
                  )}
                  value={settings[category]}
                  onChange={isEnabled =>
                    setCategoryEnabled(category, isEnabled)
                  }
                />
              ))}
            </ListGroup>
            <Text variant="small" tone="mutedText">
              {translateMessage('settings.notifications.inboxHint')}
            </Text>
          </>
        )}
      </QueryBoundary>
    </>
  );
}
