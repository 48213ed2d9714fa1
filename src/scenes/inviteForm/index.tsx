import {EmptyState} from '@/components/EmptyState';
import {QueryFallback} from '@/components/QueryBoundary/QueryFallback';
import {Screen} from '@/components/Screen';
import {CardSkeleton, ListSkeleton, Skeleton} from '@/components/Skeleton';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {InviteForm} from './InviteForm';
import {type InviteParams, useInviteSubject} from './useInviteSubject';

function getLabelKeys({counteredInviteId, leagueSeasonId}: InviteParams) {
  if (counteredInviteId) {
    return ['invites.form.counterTitle', 'invites.form.sendCounter'] as const;
  }
  return leagueSeasonId
    ? (['invites.challengeTitle', 'invites.form.sendChallenge'] as const)
    : (['invites.form.title', 'invites.form.send'] as const);
}

export function InviteFormScene(props: SceneProps<'InviteForm'>) {
  // A link may lack every parameter.
  const params: InviteParams = props.route.params ?? {};
  const {query, subject} = useInviteSubject(params);
  const [titleKey, submitKey] = getLabelKeys(params);
  const title = translateMessage(titleKey);
  if (subject) {
    return (
      <InviteForm
        {...props}
        key={subject.opponent.id}
        subject={subject}
        title={title}
        submitLabel={translateMessage(submitKey)}
      />
    );
  }
  const skeleton = (
    <>
      <Skeleton height={44} />
      <CardSkeleton height={86} />
      <ListSkeleton rowCount={2} />
    </>
  );
  return (
    <Screen title={title}>
      {query && query.currentData === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <EmptyState
          illustration="search"
          title={translateMessage('invites.form.unavailableTitle')}
          message={translateMessage('invites.form.unavailableMessage')}
          action={{
            label: translateMessage('common.back'),
            variant: 'outline',
            onPress: props.navigation.goBack,
          }}
        />
      )}
    </Screen>
  );
}
