import {useState} from 'react';

import {ACTION_TRAITS} from '@/components/ModerationSheet/actions';
import type {AuditEntry, ModerationAction} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useAuditEntryPagesInfiniteQuery} from '@/data/moderation/moderationApi';
import {useMatchRestoration} from '@/data/moderation/useMatchRestoration';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

const FILTERS = [null, ...(Object.keys(ACTION_TRAITS) as ModerationAction[])];
const VOIDING_ACTIONS: ModerationAction[] = ['void_match', 'uphold_dispute'];

function formatFilter(action: ModerationAction | null): string {
  return translateMessage(
    action ? `moderationActions.${action}.done` : 'moderation.audit.allActions',
  );
}

export function useAuditLogViewModel({navigation}: SceneProps<'AuditLog'>) {
  const [action, setAction] = useState<ModerationAction | null>(null);
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  const query = useAuditEntryPagesInfiniteQuery({action: action ?? undefined});
  const entries = usePageItems(query);
  const restoration = useMatchRestoration(
    entries?.map(({match}) => match) ?? [],
  );

  function getRestoreHandler({action: entryAction, match}: AuditEntry) {
    return VOIDING_ACTIONS.includes(entryAction) &&
      match &&
      restoration.canRestore(match)
      ? () => restoration.open(match)
      : undefined;
  }

  function getPressHandler({matchId, player}: AuditEntry) {
    if (matchId) {
      return () => navigation.navigate('MatchDetail', {matchId});
    }
    return player
      ? () => navigation.navigate('ModerationRecord', {playerId: player.id})
      : undefined;
  }

  return {
    query,
    entries,
    action,
    setAction,
    filterLabel: formatFilter(action),
    filterOptions: FILTERS.map(value => ({value, label: formatFilter(value)})),
    isFilterVisible,
    setIsFilterVisible,
    getPressHandler,
    restoration,
    getRestoreHandler,
  };
}
