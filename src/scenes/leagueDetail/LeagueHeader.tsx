import {Card} from '@/components/Card';
import {ChipRow} from '@/components/ChipRow';
import {EventSummary} from '@/components/EventSummary';
import {SegmentedControl} from '@/components/SegmentedControl';
import {translateMessage} from '@/i18n';
import {
  formatDivision,
  formatSeasonName,
  formatSeasonStatus,
} from '@/i18n/seasons';

import {SeasonNotice} from './SeasonNotice';
import type {LeagueSectionProps, LeagueTab} from './useLeagueDetailViewModel';

const TABS: LeagueTab[] = ['table', 'matches', 'pastSeasons'];

export function LeagueHeader({league, viewModel}: LeagueSectionProps) {
  const {group, season, rows, divisions} = league;
  const ownRow = rows.find(row => row.player.id === viewModel.accountId);
  const playerCount = translateMessage('leagues.playerCount', {
    count: rows.length,
  });
  return (
    <>
      <Card isGlowing>
        <EventSummary
          gameType={group.gameType}
          title={formatSeasonName(season, divisions.length)}
          subtitle={`${formatSeasonStatus(season)} · ${playerCount}`}
          ownPosition={season.status === 'open' ? undefined : ownRow?.position}
        />
      </Card>
      <SegmentedControl
        label={translateMessage('leagues.tabs.label')}
        options={TABS.map(tab => ({
          value: tab,
          label: translateMessage(`leagues.tabs.${tab}`),
        }))}
        value={viewModel.tab}
        onChange={viewModel.setTab}
      />
      {divisions.length > 1 && (
        <ChipRow
          label={translateMessage('leagues.divisions')}
          options={divisions.map(({leagueId, division}) => ({
            value: leagueId,
            label: formatDivision(division),
          }))}
          value={viewModel.leagueId}
          onChange={viewModel.showDivision}
        />
      )}
      <SeasonNotice league={league} viewModel={viewModel} />
    </>
  );
}
