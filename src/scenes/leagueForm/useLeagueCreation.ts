import {
  useCreateLeagueMutation,
  useUpdateLeagueMutation,
  useUpdateSeasonMutation,
  type League,
} from '@/data/api';
import type {SeasonSettings} from '@/data/leagues/seasonSettings';
import {useIdempotentCreation} from '@/data/useIdempotentCreation';
import type {GameType} from '@/utils/gameTypes';

export interface LeagueValues {
  name: string;
  description: string;
  gameType: GameType;
  divisionCount: number;
  settings: SeasonSettings;
}

export function useLeagueCreation(): (values: LeagueValues) => Promise<League> {
  const [createLeague] = useCreateLeagueMutation();
  const [updateLeague] = useUpdateLeagueMutation();
  const [updateSeason] = useUpdateSeasonMutation();
  return useIdempotentCreation<LeagueValues, League>({
    create: ({settings, ...values}) =>
      createLeague({leagueCreation: {...values, ...settings}}).unwrap(),
    async update({id, season}, {settings, ...leagueUpdate}) {
      await updateLeague({leagueId: id, leagueUpdate}).unwrap();
      await updateSeason({
        seasonId: season.id,
        seasonUpdate: {...settings, appliesToAllDivisions: true},
      }).unwrap();
    },
  });
}
