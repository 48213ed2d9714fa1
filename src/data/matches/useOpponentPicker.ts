import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {matchesSearchText} from '@/utils/searchText';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

import {
  type PlayerCard,
  useListKnownOpponentsQuery,
  useSearchPlayersQuery,
} from '../api';
import {useIsOffline} from '../connectivity/useIsOffline';
import {useShareProfile} from '../players/useShareProfile';
import {useAccount} from '../session/hooks';

const MAX_SECTION_LENGTH = 15;

export interface OpponentPicker {
  isOpen: boolean;
  open(): void;
  close(): void;
  searchText: string;
  setSearchText(text: string): void;
  /** Recent opponents first, then followed players and fellow entrants. Available offline. */
  knownPlayers: PlayerCard[];
  /** The server's other results. */
  otherPlayers: PlayerCard[];
  isSearching: boolean;
  isSearchUnavailable: boolean;
  isTruncated: boolean;
  /** For an opponent who has no account yet. */
  shareOwnProfile(): void;
}

export function useOpponentPicker(): OpponentPicker {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const isOffline = useIsOffline();
  const account = useAccount();
  const shareProfile = useShareProfile();
  const query = useDebouncedValue(searchText.trim());
  const isTyping = query !== searchText.trim();
  const search = useSearchPlayersQuery(
    isOpen && !isOffline ? {query, limit: 2 * MAX_SECTION_LENGTH} : skipToken,
  );
  const knownResults = (useListKnownOpponentsQuery().data?.items ?? []).filter(
    ({displayName}) => matchesSearchText(displayName, searchText),
  );
  const otherResults = (
    isTyping ? [] : (search.currentData?.items ?? [])
  ).filter(player => !knownResults.some(({id}) => id === player.id));

  return {
    isOpen,
    open: () => setIsOpen(true),
    close() {
      setIsOpen(false);
      setSearchText('');
    },
    searchText,
    setSearchText,
    knownPlayers: knownResults.slice(0, MAX_SECTION_LENGTH),
    otherPlayers: otherResults.slice(0, MAX_SECTION_LENGTH),
    isSearching:
      !isOffline && (isTyping || (search.isFetching && !search.currentData)),
    isSearchUnavailable: isOffline || search.isError,
    isTruncated:
      Math.max(knownResults.length, otherResults.length) > MAX_SECTION_LENGTH,
    shareOwnProfile: () => shareProfile(account),
  };
}
