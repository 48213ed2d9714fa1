import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {LeagueTableRow} from '@/components/LeagueTableRow';
import {ZoneLegend} from '@/components/LeagueTableRow/ZoneLegend';
import {PagedList} from '@/components/PagedList';
import {PendingScreen} from '@/components/PendingScreen';
import {PublicLinkSection} from '@/components/PublicLinkSection';
import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import type {TableRow} from '@/data/api';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {ConsoleSheets} from './ConsoleSheets';
import {ResultsSection} from './ResultsSection';
import {SeasonSection} from './SeasonSection';
import {useLeagueConsoleViewModel} from './useLeagueConsoleViewModel';

export function LeagueConsoleScene(props: SceneProps<'LeagueConsole'>) {
  const viewModel = useLeagueConsoleViewModel(props);
  const {query, league, selected, setSheet} = viewModel;

  if (league === undefined || isRefused(query)) {
    return (
      <PendingScreen
        title={translateMessage('leagueConsole.title')}
        query={query}
        cardHeights={[44, 190]}
        rowCount={6}
      />
    );
  }
  if (selected === undefined) {
    return (
      <Screen title={league.group.name}>
        <EmptyState
          illustration="trophy"
          title={translateMessage('leagues.status.cancelled')}
          message={translateMessage('leagues.notices.cancelled')}
          action={{
            label: translateMessage('leagueConsole.viewTable'),
            onPress: () => viewModel.openTable(),
          }}
        />
      </Screen>
    );
  }

  const section = {league, selected, viewModel};
  const isRunning = selected.season.status === 'running';

  function renderRow(row: TableRow) {
    const openMenu = () => setSheet({name: 'entrant', player: row.player});
    return (
      <LeagueTableRow
        row={row}
        isZoneShown={isRunning}
        onPress={() => viewModel.openPlayer(row.player.id)}
        action={
          <IconButton
            icon="dots-vertical"
            tone="mutedText"
            label={translateMessage('leagueConsole.players.manage', {
              name: row.player.displayName,
            })}
            onPress={openMenu}
          />
        }
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      title={league.group.name}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={translateMessage('common.more')}
          onPress={() => setSheet({name: 'menu'})}
        />
      }>
      <PagedList
        query={query}
        items={selected.rows}
        getKey={row => row.player.id}
        renderItem={renderRow}
        header={
          <>
            <SeasonSection {...section} />
            <ResultsSection {...section} />
            <SectionHeader
              title={translateMessage('leagueConsole.players.title')}
              action={{
                label: translateMessage('leagueConsole.players.add'),
                icon: 'plus',
                requiresWriteAccess: true,
                onPress: () => setSheet({name: 'addPlayers'}),
              }}
            />
          </>
        }
        empty={
          <EmptyState
            isCompact
            illustration="players"
            title={translateMessage('leagueConsole.players.emptyTitle')}
            message={translateMessage('leagueConsole.players.emptyMessage')}
          />
        }
        footer={
          <>
            {isRunning && <ZoneLegend rows={selected.rows} />}
            <PublicLinkSection publicLink={viewModel.publicLink} />
          </>
        }
      />
      <ConsoleSheets {...section} />
    </Screen>
  );
}
