import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {LeagueSummary} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useLeaguePagesInfiniteQuery} from '@/data/leagues/pagedQueries';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';
import type {GameType} from '@/utils/gameTypes';

export function useLeaguesViewModel() {
  const navigation = useNavigation();
  const city = useAccount().city.name;
  const [gameType, setGameType] = useState<GameType>();
  const query = useLeaguePagesInfiniteQuery({gameType});
  const leagues = usePageItems(query);

  /** Returns the title of the section that starts at `index`, if one does. */
  function getSectionTitle(index: number) {
    const isOwn = Boolean(leagues?.[index]?.ownRow);
    if (index > 0 && Boolean(leagues?.[index - 1]?.ownRow) === isOwn) {
      return undefined;
    }
    return isOwn
      ? translateMessage('leagues.ownSection')
      : translateMessage('leagues.citySection', {city});
  }

  return {
    query,
    leagues,
    gameType,
    setGameType,
    getSectionTitle,
    emptyTitle: gameType
      ? translateMessage('leagues.empty.filteredTitle', {
          city,
          game: translateMessage(`gameTypes.${gameType}`),
        })
      : translateMessage('leagues.empty.title', {city}),
    openLeague: ({id, season, ownRow}: LeagueSummary) =>
      navigation.navigate('LeagueDetail', {
        leagueId: id,
        // A player who changed division may be in a season after its current one.
        seasonNumber:
          ownRow && season?.status === 'open' ? season.number : undefined,
      }),
    openLeagueForm: () => navigation.navigate('LeagueForm'),
  };
}
