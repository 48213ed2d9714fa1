import {useState} from 'react';

import {
  type Match,
  type ModerationAction,
  type Penalty,
  type PlayerRecord,
  useApplyPlayerActionMutation,
  useReversePenaltyMutation,
  useVoidMatchesMutation,
} from '@/data/api';
import {schemaLimits} from '@/data/api/generated/limits';
import {usePageItems} from '@/data/api/pagination';
import {usePlayerReviewPagesInfiniteQuery} from '@/data/moderation/moderationApi';
import {useVoidPreview} from '@/data/moderation/useVoidPreview';
import {useAccount} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';
import {canVoidMatch, toggleId} from '@/utils/moderation';

type RecordSheet =
  | {type: 'menu'}
  | {type: 'playerAction'; action: ModerationAction}
  | {type: 'penalty'; penalty: Penalty}
  | {type: 'void'};

const MAXIMUM_SELECTION_SIZE = schemaLimits.VoidRequest.matchIds.maxItems;

function useMatchSelection(matches: readonly Match[], moderatorId: string) {
  const [chosenIds, setChosenIds] = useState<string[]>();
  const voidableIds = matches
    .filter(match => canVoidMatch(match, moderatorId))
    .map(({id}) => id);
  const matchIds = chosenIds?.filter(id => voidableIds.includes(id)) ?? [];
  const isFull = matchIds.length >= MAXIMUM_SELECTION_SIZE;
  return {
    isAvailable: voidableIds.length > 0,
    isActive: chosenIds !== undefined,
    matchIds,
    canToggle: (id: string) => (isFull ? matchIds : voidableIds).includes(id),
    toggle: (id: string) => setChosenIds(toggleId(matchIds, id)),
    start: () => setChosenIds([]),
    stop: () => setChosenIds(undefined),
  };
}

export function useModerationRecordViewModel({
  navigation,
  route,
}: SceneProps<'ModerationRecord'>) {
  const {playerId} = route.params;
  const moderatorId = useAccount().id;
  const query = usePlayerReviewPagesInfiniteQuery({playerId});
  const matches = usePageItems(query);
  const selection = useMatchSelection(matches ?? [], moderatorId);
  const [sheet, setSheet] = useState<RecordSheet>();
  const closeSheet = () => setSheet(undefined);

  return {
    query,
    playerId,
    isOwn: playerId === moderatorId,
    record: query.currentData?.pages[0]?.record,
    matches,
    selection,
    sheet,
    setSheet,
    closeSheet,
    previewQuery: useVoidPreview(
      sheet?.type === 'void' ? selection.matchIds : [],
    ),
    playerAction: useSubmit(useApplyPlayerActionMutation(), {
      successMessage:
        sheet?.type === 'playerAction'
          ? translateMessage(`moderationActions.${sheet.action}.done`)
          : undefined,
      onSuccess: closeSheet,
    }),
    penaltyReversal: useSubmit(useReversePenaltyMutation(), {
      successMessage: translateMessage(
        'moderationActions.reverse_penalty.done',
      ),
      onSuccess: closeSheet,
    }),
    voiding: useSubmit(useVoidMatchesMutation(), {
      successMessage: translateMessage('moderation.record.voided'),
      onSuccess() {
        closeSheet();
        selection.stop();
      },
    }),
    openProfile: () => navigation.navigate('PlayerProfile', {playerId}),
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
  };
}

export interface RecordSectionProps {
  record: PlayerRecord;
  viewModel: ReturnType<typeof useModerationRecordViewModel>;
}
