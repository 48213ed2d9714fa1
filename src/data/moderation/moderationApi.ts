import {
  api,
  type AuditEntry,
  type CaseSummary,
  type CityUsage,
  type GetPlayerReviewApiArg,
  type ListAuditEntriesApiArg,
  type ListCityUsageApiArg,
  type ListModerationCasesApiArg,
  type Match,
  type ModerationQueue,
  type PlayerReview,
  type VoidPreview,
} from '../api';
import {buildPagedQuery} from '../api/pagination';

const moderationApi = api.injectEndpoints({
  endpoints: build => ({
    casePages: buildPagedQuery<
      ListModerationCasesApiArg,
      CaseSummary,
      ModerationQueue
    >(build, 'moderation', params => ({url: '/moderation/cases', params})),
    playerReviewPages: buildPagedQuery<
      GetPlayerReviewApiArg,
      Match,
      PlayerReview
    >(build, 'moderation', ({playerId, ...params}) => ({
      url: `/moderation/players/${encodeURIComponent(playerId)}`,
      params,
    })),
    cityUsagePages: buildPagedQuery<ListCityUsageApiArg, CityUsage>(
      build,
      'moderation',
      params => ({url: '/moderation/cities', params}),
    ),
    auditEntryPages: buildPagedQuery<ListAuditEntriesApiArg, AuditEntry>(
      build,
      'moderation',
      params => ({url: '/moderation/audit-log', params}),
    ),
    // The generated client treats every POST as a mutation, but this one only reads.
    voidPreview: build.query<VoidPreview, readonly string[]>({
      query: matchIds => ({
        url: '/moderation/voids/preview',
        method: 'POST',
        body: {matchIds},
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useCasePagesInfiniteQuery,
  usePlayerReviewPagesInfiniteQuery,
  useCityUsagePagesInfiniteQuery,
  useAuditEntryPagesInfiniteQuery,
  useVoidPreviewQuery,
} = moderationApi;
