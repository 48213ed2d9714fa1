import {Banner} from '@/components/Banner';
import {MatchFacts} from '@/components/MatchFacts';
import {MatchScoreCard} from '@/components/MatchScoreCard';
import {MatchSkeleton} from '@/components/MatchSkeleton';
import {ProjectionCard} from '@/components/ProjectionCard';
import {QueryBoundary} from '@/components/QueryBoundary';
import {ResultActions} from '@/components/ResultActions';
import {Screen} from '@/components/Screen';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {ResultClaim} from './ResultClaim';
import {useConfirmResultViewModel} from './useConfirmResultViewModel';

export function ConfirmResultScene(props: SceneProps<'ConfirmResult'>) {
  const {query, accountId, response, canAnswer, openMatch, openPlayer} =
    useConfirmResultViewModel(props);
  return (
    <Screen
      title={translateMessage('confirmResult.title')}
      onRefresh={query.refetch}
      footer={
        canAnswer && (
          <ResultActions
            size="large"
            matchId={props.route.params.matchId}
            response={response}
          />
        )
      }>
      <QueryBoundary query={query} skeleton={<MatchSkeleton />}>
        {match => (
          <>
            {canAnswer ? (
              <ResultClaim match={match} accountId={accountId} />
            ) : (
              <Banner
                message={translateMessage('confirmResult.nothingToAnswer')}
                action={{
                  label: translateMessage('confirmResult.openMatch'),
                  onPress: openMatch,
                }}
              />
            )}
            <MatchScoreCard
              match={match}
              playerId={accountId}
              onPressPlayer={openPlayer}
            />
            <ProjectionCard match={match} playerId={accountId} />
            <MatchFacts match={match} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
