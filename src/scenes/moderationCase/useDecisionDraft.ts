import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {
  type CaseDetail,
  type ModerationAction,
  useSearchPlayersQuery,
} from '@/data/api';
import {useVoidPreview} from '@/data/moderation/useVoidPreview';
import {useAccount} from '@/data/session/hooks';
import {canVoidMatch, toggleId} from '@/utils/moderation';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

const CANDIDATE_COUNT = 5;

function useOrganizerChoice({summary}: CaseDetail, isActive: boolean) {
  const [searchText, setSearchText] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const search = {
    query: useDebouncedValue(searchText.trim()),
    limit: CANDIDATE_COUNT,
  };
  const query = useSearchPlayersQuery(isActive ? search : skipToken);
  const options = (query.currentData?.items ?? [])
    .filter(player => !summary.parties.some(({id}) => id === player.id))
    .map(player => ({
      value: player.id,
      label: player.displayName,
      description: player.cityName,
    }));
  return {
    query,
    options,
    searchText,
    onChangeSearchText: setSearchText,
    value: options.find(({value}) => value === chosenId)?.value,
    onChange: setChosenId,
  };
}

/** The choices that `action` needs besides its reason. */
export function useDecisionDraft(detail: CaseDetail, action: ModerationAction) {
  const {summary, records, matches} = detail;
  const moderatorId = useAccount().id;
  const isReport = summary.reports.length > 0;
  const isVoid = action === 'void_match' || action === 'uphold_dispute';
  const isReassignment = action === 'reassign_event';
  const hasFaultyPlayer = isReport && action !== 'dismiss_report';

  const faultyCandidates = records
    .filter(record => isVoid || record.actions.includes(action))
    .map(record => record.player);
  const [faultyPlayerId, setFaultyPlayerId] = useState<
    string | null | undefined
  >(faultyCandidates.length === 1 ? faultyCandidates[0]?.id : undefined);
  const [matchIds, setMatchIds] = useState(
    isVoid && summary.match ? [summary.match.id] : [],
  );
  // A report that arrives while the sheet is open stays unselected, so none closes unread.
  const [reportIds, setReportIds] = useState(summary.reports.map(({id}) => id));
  const previewQuery = useVoidPreview(matchIds);
  const organizerChoice = useOrganizerChoice(detail, isReassignment);
  const playerId = isReassignment ? organizerChoice.value : faultyPlayerId;
  const needsPlayer = hasFaultyPlayer || isReassignment;

  return {
    isVoid,
    canChooseMatches: isVoid && isReport,
    voidableMatches: matches.filter(match => canVoidMatch(match, moderatorId)),
    matchIds,
    setMatchIds,
    previewQuery,
    hasFaultyPlayer,
    faultyCandidates,
    faultyPlayerId,
    setFaultyPlayerId,
    otherReports: summary.reports.filter(({id}) => id !== summary.id),
    reportIds,
    toggleReport: (reportId: string) =>
      setReportIds(toggleId(reportIds, reportId)),
    organizerChoice: isReassignment ? organizerChoice : undefined,
    isComplete:
      (!needsPlayer || playerId !== undefined) &&
      (!isVoid || previewQuery.currentData !== undefined),
    request: {
      action,
      matchIds,
      reportIds,
      playerId: needsPlayer ? playerId : undefined,
    },
  };
}

export type DecisionDraft = ReturnType<typeof useDecisionDraft>;
