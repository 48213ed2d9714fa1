import {ActionSheet} from '@/components/ActionSheet';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {buildSheetActions} from '@/components/ModerationSheet/actions';
import {QueryBoundary} from '@/components/QueryBoundary';
import {RestoreButton} from '@/components/RestoreButton';
import {RestoreSheet} from '@/components/RestoreSheet';
import {Screen} from '@/components/Screen';
import {CardSkeleton, ListSkeleton} from '@/components/Skeleton';
import type {CaseSummary} from '@/data/api';
import {formatRelativeTime, translateMessage} from '@/i18n';
import {formatCaseCause, formatCaseSubject} from '@/i18n/moderation';
import type {SceneProps} from '@/navigation/types';

import {
  DecisionSection,
  MatchSection,
  PartySection,
} from './BackgroundSections';
import {DecisionSheet} from './DecisionSheet';
import {StatementSection} from './StatementSection';
import {SubjectSection} from './SubjectSection';
import {
  type CaseSectionProps,
  useModerationCaseViewModel,
} from './useModerationCaseViewModel';

function CaseNotice({summary}: {summary: CaseSummary}) {
  if (!summary.isOpen) {
    return (
      <Banner
        tone="positive"
        message={translateMessage('moderation.case.closed')}
      />
    );
  }
  if (summary.isOwn) {
    return <Banner message={translateMessage('moderation.case.own')} />;
  }
  const cause = formatCaseCause(summary);
  const title = translateMessage('moderation.case.opened', {
    time: formatRelativeTime(summary.openedAt),
  });
  return (
    cause !== undefined && (
      <Banner tone="warning" title={title} message={cause} />
    )
  );
}

function renderFooter({detail, viewModel}: CaseSectionProps) {
  const {match} = detail.summary;
  const {restoration} = viewModel;
  if (detail.actions.length > 0) {
    return (
      <Button
        requiresWriteAccess
        variant="gradient"
        icon="gavel"
        label={translateMessage('moderation.case.decide')}
        onPress={() => viewModel.setIsMenuVisible(true)}
      />
    );
  }
  return (
    match &&
    restoration.canRestore(match) && (
      <RestoreButton size="large" onPress={() => restoration.open(match)} />
    )
  );
}

export function ModerationCaseScene(props: SceneProps<'ModerationCase'>) {
  const viewModel = useModerationCaseViewModel(props);
  const {query, title, action} = viewModel;

  if (viewModel.isGone) {
    return (
      <Screen title={title}>
        <EmptyState
          illustration="shield"
          title={translateMessage('moderation.case.goneTitle')}
          action={{
            label: translateMessage('moderation.case.backToQueue'),
            onPress: viewModel.openQueue,
          }}
        />
      </Screen>
    );
  }

  const footer =
    query.currentData && renderFooter({detail: query.currentData, viewModel});
  const skeleton = (
    <>
      <CardSkeleton height={260} />
      <CardSkeleton height={140} />
      <ListSkeleton rowCount={3} />
    </>
  );
  return (
    <Screen title={title} footer={footer} onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {detail => (
          <>
            <CaseNotice summary={detail.summary} />
            <SubjectSection detail={detail} viewModel={viewModel} />
            <StatementSection summary={detail.summary} />
            <PartySection detail={detail} viewModel={viewModel} />
            <DecisionSection detail={detail} />
            <MatchSection detail={detail} viewModel={viewModel} />
            <ActionSheet
              isVisible={viewModel.isMenuVisible && detail.summary.isOpen}
              title={translateMessage('moderation.case.decide')}
              message={formatCaseSubject(detail.summary)}
              actions={buildSheetActions(detail.actions, viewModel.setAction)}
              onClose={() => viewModel.setIsMenuVisible(false)}
            />
            {action && (
              <DecisionSheet
                detail={detail}
                viewModel={viewModel}
                action={action}
              />
            )}
            <RestoreSheet restoration={viewModel.restoration} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
