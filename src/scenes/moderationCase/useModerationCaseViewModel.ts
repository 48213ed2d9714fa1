import {useState} from 'react';

import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {
  type CaseDetail,
  type DecisionRequest,
  type ModerationAction,
  useDecideModerationCaseMutation,
  useGetModerationCaseQuery,
} from '@/data/api';
import {useMatchRestoration} from '@/data/moderation/useMatchRestoration';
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
  const summary = query.currentData?.summary;
  // Another moderator may decide the case while the sheet is open.
  if (action && summary?.isOpen === false) {
    setAction(undefined);
  }
  const decision = useSubmit(useDecideModerationCaseMutation(), {
    successMessage:
      action && translateMessage(`moderationActions.${action}.done`),
    onSuccess() {
      setAction(undefined);
      navigation.goBack();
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
    restoration: useMatchRestoration([summary?.match]),
    isDeciding: decision.isSubmitting,
    decideCase: (request: Omit<DecisionRequest, 'kind'>) =>
      decision.submit({caseId, decisionRequest: {...request, kind}}),
    openQueue: () => navigation.popTo('ModerationQueue'),
    openRecord: (playerId: string) =>
      navigation.navigate('ModerationRecord', {playerId}),
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
  };
}

export interface CaseSectionProps {
  detail: CaseDetail;
  viewModel: ReturnType<typeof useModerationCaseViewModel>;
}
