import {Banner} from '@/components/Banner';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {IconButton} from '@/components/IconButton';
import {MatchFacts} from '@/components/MatchFacts';
import {MatchScoreCard} from '@/components/MatchScoreCard';
import {MatchSkeleton} from '@/components/MatchSkeleton';
import {ProjectionCard} from '@/components/ProjectionCard';
import {QueryBoundary} from '@/components/QueryBoundary';
import {ReportSheet} from '@/components/ReportSheet';
import {Screen} from '@/components/Screen';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {MatchActions} from './MatchActions';
import {ModerationSection} from './ModerationSection';
import {StatusNotice} from './StatusNotice';
import {Timeline} from './Timeline';
import {useMatchDetailViewModel} from './useMatchDetailViewModel';

export function MatchDetailScene(props: SceneProps<'MatchDetail'>) {
  const viewModel = useMatchDetailViewModel(props);
  const {query, accountId, cancellation, setCancellation} = viewModel;
  return (
    <Screen
      title={translateMessage('matchDetail.title')}
      actions={
        viewModel.isReportable && (
          <IconButton
            requiresWriteAccess
            icon="flag-outline"
            label={translateMessage('report.match.title')}
            onPress={viewModel.reportForm.open}
          />
        )
      }
      onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<MatchSkeleton />}>
        {match => (
          <>
            <MatchScoreCard
              match={match}
              playerId={accountId}
              onPressPlayer={viewModel.openPlayer}
            />
            <StatusNotice match={match} accountId={accountId} />
            {match.friendlyReason && (
              <Banner
                icon="handshake-outline"
                title={translateMessage('matchDetail.friendlyTitle')}
                message={translateMessage(
                  `matchDetail.friendlyReasons.${match.friendlyReason}`,
                )}
              />
            )}
            <ProjectionCard match={match} playerId={accountId} />
            <MatchActions
              match={match}
              accountId={accountId}
              response={viewModel.response}
              onCancel={setCancellation}
            />
            <MatchFacts match={match} />
            <ModerationSection match={match} />
            <Timeline match={match} />
          </>
        )}
      </QueryBoundary>
      {cancellation && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={translateMessage(`matchDetail.${cancellation}.title`)}
          message={translateMessage(`matchDetail.${cancellation}.message`)}
          confirmLabel={translateMessage(`matchDetail.${cancellation}.action`)}
          cancelLabel={translateMessage('matchDetail.keep')}
          isLoading={viewModel.isCancelling}
          onConfirm={viewModel.submitCancellation}
          onClose={() => setCancellation(undefined)}
        />
      )}
      <ReportSheet form={viewModel.reportForm} />
    </Screen>
  );
}
