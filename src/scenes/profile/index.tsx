import {IconButton} from '@/components/IconButton';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {useIsStale} from '@/components/QueryBoundary/queryStatus';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {SyncLabel} from '@/components/SyncLabel';
import {formatInteger, translateMessage} from '@/i18n';

import {AccountCard} from './AccountCard';
import {useProfileViewModel} from './useProfileViewModel';

export function ProfileScene() {
  const {
    account,
    homeQuery,
    isModerator,
    refreshProfile,
    openScene,
    openPublicProfile,
  } = useProfileViewModel();
  const isStale = useIsStale(homeQuery);
  return (
    <Screen
      isTabRoot
      title={translateMessage('tabs.Profile')}
      onRefresh={refreshProfile}
      actions={
        <>
          <IconButton
            requiresWriteAccess
            icon="pencil-outline"
            label={translateMessage('profile.edit')}
            onPress={() => openScene('EditProfile')}
          />
          <IconButton
            icon="cog-outline"
            label={translateMessage('profile.settings')}
            onPress={() => openScene('Settings')}
          />
        </>
      }>
      {isStale && <SyncLabel syncedAt={homeQuery.fulfilledTimeStamp} />}
      <AccountCard
        account={account}
        ratings={homeQuery.data?.ratings}
        onPress={openPublicProfile}
      />

      <SectionHeader title={translateMessage('profile.yourGame')} />
      <ListGroup>
        <ListRow
          icon="chart-line"
          title={translateMessage('profile.stats')}
          onPress={() => openScene('Stats')}
        />
        <ListRow
          icon="history"
          title={translateMessage('profile.history')}
          onPress={() => openScene('MatchHistory')}
        />
        <ListRow
          icon="medal-outline"
          title={translateMessage('profile.achievements')}
          onPress={() => openScene('Achievements')}
        />
        <ListRow
          icon="handshake-outline"
          title={translateMessage('profile.reputation')}
          value={formatInteger(account.reputation)}
          onPress={() => openScene('Reputation')}
        />
      </ListGroup>

      <SectionHeader title={translateMessage('profile.community')} />
      <ListGroup>
        <ListRow
          icon="podium"
          title={translateMessage('profile.rankings')}
          onPress={() => openScene('Rankings')}
        />
        <ListRow
          icon="map-marker-outline"
          title={translateMessage('profile.clubs')}
          onPress={() => openScene('Clubs')}
        />
        <ListRow
          icon="clipboard-edit-outline"
          title={translateMessage('profile.organizerConsole')}
          onPress={() => openScene('OrganizerConsole')}
        />
        {isModerator && (
          <ListRow
            icon="shield-check-outline"
            title={translateMessage('profile.moderationQueue')}
            onPress={() => openScene('ModerationQueue')}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
