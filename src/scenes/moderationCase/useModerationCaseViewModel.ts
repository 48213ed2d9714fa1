import {useState} from 'react';

import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {
  type CaseDetail,
  type DecisionRequest,
  type ModerationAction,
  useDecideModerationCaseMutation,
  useGetModerationCaseQuery,
} from '@/data/api';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

export function useModerationCaseViewModel({
  navigation,
  route,
}: SceneProps<'ModerationCase'>) {
  // A link with an unknown kind has none. The lookup of its id as a dispute then finds nothing.
  const {caseId, kind = 'dispute'} = route.params;
  const query = useGetModerationCaseQuery({caseId, kind});
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [action, setAction] = useState<ModerationAction>();
  const decision = useSubmit(useDecideModerationCaseMutation(), {
    successMessage:
      action && translateMessage(`moderationActions.${action}.done`),
    onSuccess() {
      setAction(undefined);
      navigation.goBack();
    },
    onError({code}) {
      if (code === 'case_closed') {
        setAction(undefined);
      }
      return false;
    },
  });

  return {
    query,
    title: translateMessage(`moderation.kinds.${kind}.name`),
    isGone: isRefused(query),
    isMenuVisible,
    setIsMenuVisible,
    action,
    setAction,
    isDeciding: decision.isSubmitting,
    decideCase: (request: Omit<DecisionRequest, 'kind'>) =>
      decision.submit({caseId, decisionRequest: {...request, kind}}),
    openQueue: () => navigation.popTo('ModerationQueue'),
    openRecord: (playerId: string) =>
      navigation.push('ModerationRecord', {playerId}),
    openMatch: (matchId: string) => navigation.push('MatchDetail', {matchId}),
  };
}

export interface CaseSectionProps {
  detail: CaseDetail;
  viewModel: ReturnType<typeof useModerationCaseViewModel>;
}
