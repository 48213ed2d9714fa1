import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {ChipRow} from '@/components/ChipRow';
import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/Row';
import {EventSummary} from '@/components/EventSummary';
import {Tag} from '@/components/Tag';
import {formatDate, translateMessage} from '@/i18n';
import {
  formatDivision,
  formatSeasonDates,
  formatSeasonName,
} from '@/i18n/seasons';

import type {ConsoleSectionProps} from './useLeagueConsoleViewModel';

/** One chip per division, then one for each season that is filling behind a current one. */
function SeasonChips({league, selected, viewModel}: ConsoleSectionProps) {
  const seasons = league.seasons.map(({season}) => season);
  const currentSeasons = seasons.filter(
    (season, index) => seasons[index - 1]?.division !== season.division,
  );
  const laterSeasons = seasons.filter(
    season => !currentSeasons.includes(season),
  );
  return (
    <ChipRow
      label={translateMessage('leagues.divisions')}
      options={[
        ...currentSeasons.map(season => ({
          value: season.id,
          label: formatDivision(season.division),
        })),
        ...laterSeasons.map(season => ({
          value: season.id,
          label: formatSeasonName(season, league.group.divisionCount),
        })),
      ]}
      value={selected.season.id}
      onChange={seasonId =>
        viewModel.selectSeason(seasons.find(({id}) => id === seasonId))
      }
    />
  );
}

function SeasonActions({selected, viewModel}: ConsoleSectionProps) {
  const {season, rows, blockingDivisions} = selected;
  if (season.status === 'running') {
    return (
      <Row isWrapping gap="sm">
        <Button
          isFlexible
          requiresWriteAccess
          label={translateMessage('leagueConsole.entry.action')}
          isDisabled={rows.length < 2}
          onPress={() => viewModel.openResultForm(season)}
        />
        <Button
          isFlexible
          requiresWriteAccess
          variant="outline"
          label={translateMessage('leagueConsole.close.action')}
          onPress={() => viewModel.setSheet({name: 'close'})}
        />
      </Row>
    );
  }
  return blockingDivisions.length > 0 ? (
    <Banner
      icon="lock-outline"
      message={translateMessage('leagueConsole.start.blocked', {
        divisions: blockingDivisions.map(formatDivision).join(', '),
      })}
    />
  ) : (
    <Button
      requiresWriteAccess
      icon="play"
      label={translateMessage('leagueConsole.start.action')}
      onPress={() => viewModel.setSheet({name: 'start'})}
    />
  );
}

export function SeasonSection(props: ConsoleSectionProps) {
  const {league, selected, viewModel} = props;
  const {season, rows} = selected;
  const isRunning = season.status === 'running';
  return (
    <>
      {league.seasons.length > 1 && <SeasonChips {...props} />}
      <Card isGlowing>
        <EventSummary
          gameType={league.group.gameType}
          title={formatSeasonName(season, league.group.divisionCount)}
          subtitle={`${formatSeasonDates(season)} · ${translateMessage('leagues.playerCount', {count: rows.length})}`}
          trailing={
            <IconButton
              requiresWriteAccess
              icon="pencil-outline"
              label={translateMessage('leagueConsole.settings.action')}
              onPress={() => viewModel.openSeasonForm(season)}
            />
          }
        />
        <Row isWrapping gap="sm">
          <Tag
            tone={isRunning ? 'positive' : 'gold'}
            label={translateMessage(
              `leagueConsole.status.${isRunning ? 'running' : 'open'}`,
            )}
          />
          {isRunning && (
            <Tag
              icon="clock-outline"
              label={translateMessage('leagueConsole.autoClose', {
                // `autoClosesAt` is a midnight: name the day that it ends.
                date: formatDate(Date.parse(season.autoClosesAt) - 1),
              })}
            />
          )}
        </Row>
        <SeasonActions {...props} />
      </Card>
    </>
  );
}
