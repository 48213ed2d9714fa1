import {Button} from '@/components/Button';
import {FollowButton} from '@/components/FollowButton';
import {IconButton} from '@/components/IconButton';
import {QueryBoundary} from '@/components/QueryBoundary';
import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {CardSkeleton, ListSkeleton, Skeleton} from '@/components/Skeleton';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {AchievementSection} from './AchievementSection';
import {GameSection} from './GameSection';
import {MatchSection, TournamentSection} from './HistorySections';
import {IdentitySection} from './IdentitySection';
import {ProfileSheets} from './ProfileSheets';
import {usePlayerProfileViewModel} from './usePlayerProfileViewModel';

export function PlayerProfileScene(props: SceneProps<'PlayerProfile'>) {
  const viewModel = usePlayerProfileViewModel(props);
  const {query} = viewModel;
  const player = isRefused(query) ? undefined : query.currentData;

  const menuButton = player && (
    <IconButton
      icon="dots-horizontal"
      label={translateMessage('common.more')}
      onPress={() => viewModel.setVisibleSheet('menu')}
    />
  );
  const footer = player && !viewModel.isOwn && (
    <Row isWrapping gap="sm">
      <FollowButton
        appearance="button"
        player={player}
        follows={viewModel.follows}
      />
      <Button
        requiresWriteAccess
        isFlexible
        variant="gradient"
        icon="billiards"
        label={translateMessage('players.invite')}
        isDisabled={!player.isActive}
        onPress={viewModel.openInviteForm}
      />
    </Row>
  );
  const skeleton = (
    <>
      <CardSkeleton height={96} />
      <Skeleton height={44} />
      <CardSkeleton height={150} />
      <ListSkeleton rowCount={4} />
    </>
  );

  return (
    <Screen
      title={translateMessage('players.profile.title')}
      actions={menuButton}
      footer={footer}
      onRefresh={viewModel.refresh}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {profile => (
          <>
            <IdentitySection player={profile} viewModel={viewModel} />
            <GameSection player={profile} viewModel={viewModel} />
            <AchievementSection achievements={profile.achievements} />
            <MatchSection player={profile} viewModel={viewModel} />
            <TournamentSection viewModel={viewModel} />
            <ProfileSheets player={profile} viewModel={viewModel} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
