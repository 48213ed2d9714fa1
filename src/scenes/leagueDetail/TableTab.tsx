import {useState} from 'react';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {LeagueTableRow} from '@/components/LeagueTableRow';
import {ZoneLegend} from '@/components/LeagueTableRow/ZoneLegend';
import {PagedList} from '@/components/PagedList';
import type {TableRow} from '@/data/api';
import {translateMessage} from '@/i18n';

import {AboutSection} from './AboutSection';
import {ChallengeButton} from './ChallengeButton';
import {LeagueHeader} from './LeagueHeader';
import type {LeagueSectionProps} from './useLeagueDetailViewModel';

const LONG_TABLE_ROW_COUNT = 22;

export function TableTab({league, viewModel}: LeagueSectionProps) {
  const [isNearbyOnly, setIsNearbyOnly] = useState(false);
  const {rows, season, challengeablePlayerIds} = league;
  const canChallenge = challengeablePlayerIds.length > 0;
  const isFilterable = canChallenge && rows.length >= LONG_TABLE_ROW_COUNT;
  const isOwn = (row: TableRow) => row.player.id === viewModel.accountId;
  const isInRange = (row: TableRow) =>
    challengeablePlayerIds.includes(row.player.id);

  function renderRow(row: TableRow) {
    return (
      <LeagueTableRow
        row={row}
        isOwn={isOwn(row)}
        isZoneShown={season.status !== 'open'}
        onPress={() => viewModel.openPlayer(row.player.id)}
        action={
          canChallenge && (
            <ChallengeButton
              opponentName={row.player.displayName}
              isAvailable={isInRange(row)}
              onPress={() => viewModel.openChallenge(league, row.player.id)}
            />
          )
        }
      />
    );
  }

  return (
    <PagedList
      query={viewModel.query}
      items={
        isFilterable && isNearbyOnly
          ? rows.filter(row => isOwn(row) || isInRange(row))
          : rows
      }
      getKey={row => row.player.id}
      renderItem={renderRow}
      header={
        <>
          <LeagueHeader league={league} viewModel={viewModel} />
          {isFilterable && (
            <Button
              variant="link"
              size="small"
              icon={isNearbyOnly ? 'format-list-numbered' : 'crosshairs-gps'}
              label={translateMessage(
                isNearbyOnly
                  ? 'leagues.table.showAll'
                  : 'leagues.table.showNearby',
              )}
              onPress={() => setIsNearbyOnly(!isNearbyOnly)}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          isCompact
          illustration="players"
          title={translateMessage('leagues.table.emptyTitle')}
          message={translateMessage('leagues.table.emptyMessage')}
        />
      }
      footer={
        <>
          {season.status !== 'open' && <ZoneLegend rows={rows} />}
          <AboutSection league={league} viewModel={viewModel} />
        </>
      }
    />
  );
}
