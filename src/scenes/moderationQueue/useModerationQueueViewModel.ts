import {useState} from 'react';

import type {CaseKind, CaseSummary} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useCasePagesInfiniteQuery} from '@/data/moderation/moderationApi';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

export function useModerationQueueViewModel({
  navigation,
}: SceneProps<'ModerationQueue'>) {
  const [kind, setKind] = useState<CaseKind>();
  const query = useCasePagesInfiniteQuery({kind});
  // `data` keeps the previous filter's counts while the next one loads.
  const counts = query.data?.pages[0]?.counts ?? [];
  const totalCount = counts.reduce((total, {count}) => total + count, 0);
  const kindOptions = counts
    .filter(item => item.count > 0 || item.kind === kind)
    .map(item => ({
      value: item.kind,
      label: `${translateMessage(`moderation.kinds.${item.kind}.filter`)} · ${item.count}`,
    }));

  return {
    query,
    cases: usePageItems(query),
    kind,
    setKind,
    hasFilters: kindOptions.length > 0,
    filterOptions: [
      {
        value: undefined,
        label: `${translateMessage('common.all')} · ${totalCount}`,
      },
      ...kindOptions,
    ],
    openCase: (summary: CaseSummary) =>
      navigation.navigate('ModerationCase', {
        kind: summary.kind,
        caseId: summary.id,
      }),
    openCities: () => navigation.navigate('ModerationCities'),
    openAuditLog: () => navigation.navigate('AuditLog'),
  };
}
