import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {
  useEnterLeagueResultMutation,
  type League,
  type Match,
  type TableRow,
} from '@/data/api';
import type {ApiError} from '@/data/api/errors';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {StackNavigation} from '@/navigation/types';
import {showSuccessToast} from '@/services/toasts';

export type SideName = 'a' | 'b';

interface Side {
  row: TableRow | null;
  frames: number;
}

const EMPTY_SIDE: Side = {row: null, frames: 0};

function findError(a: Side, b: Side): string | undefined {
  if (!a.row || !b.row) {
    return translateMessage('leagueConsole.entry.missingPlayers');
  }
  return a.frames === b.frames
    ? translateMessage('leagueConsole.entry.equalFrames')
    : undefined;
}

export function useLeagueResultFormViewModel({season, rows}: League) {
  const navigation = useNavigation<StackNavigation>();
  // One id per form makes a retry after a lost response idempotent.
  const [resultId] = useState(() => createUuid());
  const [sides, setSides] = useState({a: EMPTY_SIDE, b: EMPTY_SIDE});
  const [playedAt, setPlayedAt] = useState(() => new Date());
  const [pickedSide, setPickedSide] = useState<SideName | null>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [duplicateRefusal, setDuplicateRefusal] = useState<ApiError>();
  const {a, b} = sides;
  const error = findError(a, b);

  function handleSaved(match: Match) {
    setDuplicateRefusal(undefined);
    if (match.friendlyReason) {
      // Match Detail explains why the result earns no points.
      navigation.replace('MatchDetail', {matchId: match.id});
    } else {
      showSuccessToast(translateMessage('leagueConsole.entry.success'));
      navigation.goBack();
    }
  }

  function handleRefusal(refusal: ApiError): boolean {
    const isDuplicate = refusal.code === 'possible_duplicate';
    setDuplicateRefusal(isDuplicate ? refusal : undefined);
    return isDuplicate;
  }

  const {submit, isSubmitting} = useSubmit(useEnterLeagueResultMutation(), {
    onSuccess: handleSaved,
    onError: handleRefusal,
  });

  function updateSide(name: SideName, change: Partial<Side>) {
    setSides(current => ({...current, [name]: {...current[name], ...change}}));
  }

  function submitResult(isSeparateMatch: boolean) {
    setIsErrorShown(true);
    if (a.row && b.row && error === undefined) {
      submit({
        seasonId: season.id,
        leagueResult: {
          id: resultId,
          playerAId: a.row.player.id,
          playerBId: b.row.player.id,
          framesA: a.frames,
          framesB: b.frames,
          playedAt: playedAt.toISOString(),
          isSeparateMatch,
        },
      });
    }
  }

  const takenPlayerId = (pickedSide === 'a' ? b : a).row?.player.id;
  return {
    sides,
    updateSide,
    playedAt,
    setPlayedAt,
    pickedSide,
    setPickedSide,
    pickableRows: rows.filter(row => row.player.id !== takenPlayerId),
    error: isErrorShown ? error : undefined,
    isDirty: a !== EMPTY_SIDE || b !== EMPTY_SIDE,
    isSubmitting,
    submitResult: () => submitResult(false),
    duplicateRefusal,
    saveSeparateMatch: () => submitResult(true),
    dismissDuplicate: () => setDuplicateRefusal(undefined),
  };
}
