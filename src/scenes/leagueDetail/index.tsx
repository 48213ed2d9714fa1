import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {PendingScreen} from '@/components/PendingScreen';
import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {Screen} from '@/components/Screen';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {LeagueSheets} from './LeagueSheets';
import {MatchesTab} from './MatchesTab';
import {PastSeasonsTab} from './PastSeasonsTab';
import {TableTab} from './TableTab';
import {
  useLeagueDetailViewModel,
  type LeagueSectionProps,
} from './useLeagueDetailViewModel';

const TAB_COMPONENTS = {
  table: TableTab,
  matches: MatchesTab,
  pastSeasons: PastSeasonsTab,
};

function JoinButton({league, viewModel}: LeagueSectionProps) {
  const label =
    league.group.divisionCount > 1
      ? translateMessage('leagues.join.division', {
          division: league.joinSeason?.division ?? league.group.divisionCount,
        })
      : translateMessage('leagues.join.league');
  return (
    <Button
      requiresWriteAccess
      variant="gradient"
      icon="plus"
      label={label}
      isLoading={viewModel.isJoining}
      onPress={viewModel.joinLeague}
    />
  );
}

export function LeagueDetailScene(props: SceneProps<'LeagueDetail'>) {
  const viewModel = useLeagueDetailViewModel(props);
  const {league, query, title} = viewModel;

  if (league === undefined || isRefused(query)) {
    return (
      <PendingScreen
        title={title}
        query={query}
        cardHeights={[78, 44]}
        rowCount={8}
      />
    );
  }

  const section = {league, viewModel};
  const Tab = TAB_COMPONENTS[viewModel.tab];
  return (
    <Screen
      isScrollable={false}
      title={title}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={translateMessage('common.more')}
          onPress={() => viewModel.setSheet('menu')}
        />
      }
      footer={league.joinSeason && <JoinButton {...section} />}>
      <Tab {...section} />
      <LeagueSheets {...section} />
    </Screen>
  );
}
