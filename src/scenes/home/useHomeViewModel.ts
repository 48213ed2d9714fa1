import {useNavigation} from '@react-navigation/native';

import {
  api,
  useAcceptInviteMutation,
  useGetHomeQuery,
  type Home,
} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {leaguePagesApi} from '@/data/leagues/pagedQueries';
import {selectScoreboard} from '@/data/liveScore/liveScoreSlice';
import {useResultResponse} from '@/data/matches/useResultResponse';
import {useOfflineQueue} from '@/data/offlineQueue/useOfflineQueue';
import {useAccount} from '@/data/session/hooks';
import {useAppSelector} from '@/data/store/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {GameType} from '@/utils/gameTypes';

export function useHomeViewModel() {
  const navigation = useNavigation();
  const query = useGetHomeQuery();
  const {queuedMatches} = useOfflineQueue();
  // Both are fetched ahead for offline use, so reading them sends no request.
  const leagueQuery =
    leaguePagesApi.endpoints.leaguePages.useInfiniteQueryState({});
  const achievements = api.endpoints.listAchievements.useQueryState().data;
  const resultResponse = useResultResponse(query.refetch);
  const acceptance = useSubmit(useAcceptInviteMutation(), {
    successMessage: translateMessage('home.waiting.accepted'),
    onSuccess: query.refetch,
  });
  return {
    query,
    account: useAccount(),
    hasScoreboard: useAppSelector(state => selectScoreboard(state) !== null),
    queuedMatchCount: queuedMatches.length,
    refusedMatchCount: queuedMatches.filter(match => match.refusal).length,
    newAchievements: achievements?.items.filter(({isNew}) => isNew) ?? [],
    isInLeague: usePageItems(leagueQuery)?.some(({ownRow}) => ownRow !== null),
    resultResponse,
    acceptingInviteId: acceptance.pendingArg?.inviteId,
    acceptInvite: (inviteId: string) => acceptance.submit({inviteId}),
    openTab: (screen: 'Leagues' | 'Players' | 'Profile') =>
      navigation.navigate('Tabs', {screen}),
    openInbox: () => navigation.navigate('Inbox'),
    openStats: (gameType: GameType) => navigation.navigate('Stats', {gameType}),
    openHistory: () => navigation.navigate('MatchHistory'),
    openSchedule: () =>
      navigation.navigate('MatchHistory', {status: 'scheduled'}),
    openAchievements: () => navigation.navigate('Achievements'),
    openRankings: () => navigation.navigate('Rankings'),
    openRecordMatch: () => navigation.navigate('RecordMatch'),
    openLiveScore: () => navigation.navigate('LiveScore'),
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
    openConfirmation: (matchId: string) =>
      navigation.navigate('ConfirmResult', {matchId}),
    openTournament: (tournamentId: string) =>
      navigation.navigate('TournamentDetail', {tournamentId}),
    openInvite: (inviteId: string) =>
      navigation.navigate('InviteDetail', {inviteId}),
  };
}

export type HomeViewModel = ReturnType<typeof useHomeViewModel>;

export type HomeSectionProps = HomeViewModel & {home: Home};
