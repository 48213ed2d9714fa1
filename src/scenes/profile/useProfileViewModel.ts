import {useNavigation} from '@react-navigation/native';

import {useGetAccountQuery, useGetHomeQuery} from '@/data/api';
import {useAccount} from '@/data/session/hooks';

type ProfileLink =
  | 'Stats'
  | 'MatchHistory'
  | 'Achievements'
  | 'Rankings'
  | 'Reputation'
  | 'Clubs'
  | 'OrganizerConsole'
  | 'ModerationQueue'
  | 'Settings'
  | 'EditProfile';

export function useProfileViewModel() {
  const navigation = useNavigation();
  const account = useAccount();
  const {refetch} = useGetAccountQuery();
  const homeQuery = useGetHomeQuery();
  return {
    account,
    homeQuery,
    isModerator: account.role === 'moderator',
    refreshProfile: () => Promise.all([refetch(), homeQuery.refetch()]),
    openScene: (name: ProfileLink) => navigation.navigate(name),
    openPublicProfile: () =>
      navigation.navigate('PlayerProfile', {playerId: account.id}),
  };
}
