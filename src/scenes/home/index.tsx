import {QueryBoundary} from '@/components/QueryBoundary';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {CardSkeleton, ListSkeleton, Skeleton} from '@/components/Skeleton';

import {FollowingSection} from './FollowingSection';
import {GreetingHeader} from './GreetingHeader';
import {MainActions} from './MainActions';
import {Notices} from './Notices';
import {RatingsSection} from './RatingsSection';
import {RecordLinks} from './RecordLinks';
import {SentSection} from './SentSection';
import {UpcomingSection} from './UpcomingSection';
import {useHomeViewModel} from './useHomeViewModel';
import {WaitingSection} from './WaitingSection';

function HomeSkeleton() {
  return (
    <>
      <CardSkeleton height={134} />
      <Row>
        <CardSkeleton isFlexible height={74} />
        <CardSkeleton isFlexible height={74} />
      </Row>
      <Skeleton height={52} />
      <Skeleton width="40%" height={24} />
      <ListSkeleton rowCount={4} />
    </>
  );
}

export function HomeScene() {
  const viewModel = useHomeViewModel();
  return (
    <Screen
      header={<GreetingHeader {...viewModel} />}
      onRefresh={viewModel.query.refetch}>
      <QueryBoundary query={viewModel.query} skeleton={<HomeSkeleton />}>
        {home => {
          const section = {...viewModel, home};
          return (
            <>
              <RatingsSection {...section} />
              <MainActions {...section} />
              <Notices {...section} />
              <WaitingSection {...section} />
              <UpcomingSection {...section} />
              <SentSection {...section} />
              <FollowingSection {...section} />
              <RecordLinks {...section} />
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
