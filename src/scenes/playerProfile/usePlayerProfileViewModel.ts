import {useState} from 'react';

import {
  type PlayerProfile,
  useBlockPlayerMutation,
  useGetPlayerQuery,
  useListOpenInvitesQuery,
} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useFollows} from '@/data/players/useFollows';
import {useShareProfile} from '@/data/players/useShareProfile';
import {useReportForm} from '@/data/reports/useReportForm';
import {useAccount} from '@/data/session/hooks';
import {usePastTournamentPagesInfiniteQuery} from '@/data/tournaments/tournamentPages';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';
import type {GameType} from '@/utils/gameTypes';
import {getMostPlayedGameType} from '@/utils/ratings';

const TOURNAMENT_PAGE_SIZE = 5;

export function usePlayerProfileViewModel({
  navigation,
  route,
}: SceneProps<'PlayerProfile'>) {
  const {playerId} = route.params;
  const account = useAccount();
  const isOwn = account.id === playerId;
  const query = useGetPlayerQuery({playerId});
  const tournamentQuery = usePastTournamentPagesInfiniteQuery({
    playerId,
    limit: TOURNAMENT_PAGE_SIZE,
  });
  const inviteQuery = useListOpenInvitesQuery(undefined, {skip: isOwn});
  const [chosenGameType, setGameType] = useState<GameType>();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'block' | null>(
    null,
  );
  const gameType =
    chosenGameType ?? getMostPlayedGameType(query.currentData?.games ?? []);
  const block = useSubmit(useBlockPlayerMutation(), {
    successMessage: translateMessage('players.block.done'),
    onSuccess() {
      setVisibleSheet(null);
      navigation.goBack();
    },
  });

  return {
    query,
    isOwn,
    isModerator: account.role === 'moderator',
    tournamentQuery,
    tournaments: usePageItems(tournamentQuery) ?? [],
    openInvites:
      inviteQuery.currentData?.items.filter(invite =>
        [invite.fromId, invite.toId].includes(playerId),
      ) ?? [],
    refresh: () => Promise.all([query.refetch(), tournamentQuery.refetch()]),
    gameType,
    setGameType,
    follows: useFollows(),
    reportForm: useReportForm('user', playerId),
    shareProfile: useShareProfile(),
    visibleSheet,
    setVisibleSheet,
    isBlocking: block.isSubmitting,
    blockPlayer: () => block.submit({playerId}),
    openInviteForm: () =>
      navigation.navigate('InviteForm', {opponentId: playerId, gameType}),
    openRecordMatch: () =>
      navigation.navigate('RecordMatch', {opponentId: playerId, gameType}),
    openModerationRecord: () =>
      navigation.navigate('ModerationRecord', {playerId}),
    openInvite: (inviteId: string) =>
      navigation.navigate('InviteDetail', {inviteId}),
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
    openTournament: (tournamentId: string) =>
      navigation.navigate('TournamentDetail', {tournamentId}),
  };
}

export type PlayerProfileViewModel = ReturnType<
  typeof usePlayerProfileViewModel
>;

export interface ProfileSectionProps {
  player: PlayerProfile;
  viewModel: PlayerProfileViewModel;
}
