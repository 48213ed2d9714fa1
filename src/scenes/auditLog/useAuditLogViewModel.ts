import {useState} from 'react';

import {ACTION_TRAITS} from '@/components/ModerationSheet/actions';
import type {AuditEntry, ModerationAction} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useAuditEntryPagesInfiniteQuery} from '@/data/moderation/moderationApi';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

const FILTERS = [null, ...(Object.keys(ACTION_TRAITS) as ModerationAction[])];

function formatFilter(action: ModerationAction | null): string {
  return translateMessage(
    action ? `moderationActions.${action}.done` : 'moderation.audit.allActions',
  );
}

export function useAuditLogViewModel({navigation}: SceneProps<'AuditLog'>) {
  const [action, setAction] = useState<ModerationAction | null>(null);
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  const query = useAuditEntryPagesInfiniteQuery({action: action ?? undefined});

  function getPressHandler({matchId, player}: AuditEntry) {
    if (matchId) {
      return () => navigation.push('MatchDetail', {matchId});
    }
    return player
      ? () => navigation.push('ModerationRecord', {playerId: player.id})
      : undefined;
  }

  return {
    query,
    entries: usePageItems(query),
    action,
    setAction,
    filterLabel: formatFilter(action),
    filterOptions: FILTERS.map(value => ({value, label: formatFilter(value)})),
    isFilterVisible,
    setIsFilterVisible,
    getPressHandler,
  };
}
