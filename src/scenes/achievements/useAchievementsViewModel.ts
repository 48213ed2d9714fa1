import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {
  useListAchievementsQuery,
  useMarkAchievementsSeenMutation,
  type AchievementCode,
} from '@/data/api';
import {useIsOffline} from '@/data/connectivity/useIsOffline';
import {useSuspension} from '@/data/session/hooks';

export function useAchievementsViewModel() {
  const navigation = useNavigation();
  const query = useListAchievementsQuery();
  const [markSeen] = useMarkAchievementsSeenMutation();
  const [revealedCodes, setRevealedCodes] = useState<AchievementCode[]>([]);
  const isOffline = useIsOffline();
  const {isSuspended} = useSuspension();
  const achievements = query.currentData?.items ?? [];
  // A reveal that the server cannot record would be repeated, so it waits.
  const unrevealedAchievements =
    isOffline || isSuspended
      ? []
      : achievements.filter(
          ({code, isNew}) => isNew && !revealedCodes.includes(code),
        );

  function markRevealed(count: number) {
    const codes = unrevealedAchievements.slice(0, count).map(({code}) => code);
    setRevealedCodes([...revealedCodes, ...codes]);
    void markSeen({seenAchievementsRequest: {codes}});
  }

  return {
    query,
    earnedAchievements: achievements.filter(({earnedAt}) => earnedAt !== null),
    lockedAchievements: achievements.filter(({earnedAt}) => earnedAt === null),
    unrevealedAchievements,
    revealNext: () => markRevealed(1),
    skipReveals: () => markRevealed(unrevealedAchievements.length),
    openRecordMatch: () => navigation.navigate('RecordMatch'),
  };
}
