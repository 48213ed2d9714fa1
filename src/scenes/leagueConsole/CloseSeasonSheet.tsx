import {Banner} from '@/components/Banner';
import {Column} from '@/components/Column';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {Icon} from '@/components/Icon';
import {LeagueMatchRow} from '@/components/LeagueMatchRow';
import {
  CHANGE_APPEARANCES,
  DIVISION_CHANGES,
  type DivisionChange,
} from '@/components/LeagueTableRow/movements';
import {ListGroup} from '@/components/ListGroup';
import {PlayerRow} from '@/components/PlayerRow';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {ConsoleSeason} from '@/data/api';
import {formatOrdinal, translateMessage} from '@/i18n';
import {formatSeasonName} from '@/i18n/seasons';

import type {ConsoleSectionProps} from './useLeagueConsoleViewModel';

interface MovementPreviewProps {
  selected: ConsoleSeason;
  change: DivisionChange;
}

function MovementPreview({selected, change}: MovementPreviewProps) {
  const rows = selected.rows.filter(row => row.movement === change);
  const {icon, tone} = CHANGE_APPEARANCES[change];
  const division = selected.season.division + (change === 'promoted' ? -1 : 1);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Icon name={icon} tone={tone} size={16} />
        <Text variant="smallStrong" tone={tone}>
          {translateMessage(`leagueConsole.close.${change}`, {division})}
        </Text>
      </Row>
      <ListGroup>
        {rows.map(({player, position}) => (
          <PlayerRow
            key={player.id}
            player={player}
            value={formatOrdinal(position)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}

export function CloseSeasonSheet({
  league,
  selected,
  viewModel,
}: ConsoleSectionProps) {
  const {season, rows, unresolvedResults} = selected;
  const {divisionCount} = league.group;
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={translateMessage('leagueConsole.close.title', {
        season: formatSeasonName(season, divisionCount),
      })}
      message={translateMessage('leagueConsole.close.message', {
        number: season.number + 1,
      })}
      confirmLabel={translateMessage('leagueConsole.close.action')}
      isLoading={viewModel.close.isSubmitting}
      onConfirm={() => viewModel.close.submit({seasonId: season.id})}
      onClose={() => viewModel.setSheet(null)}>
      {unresolvedResults.length > 0 && (
        <>
          <Banner
            tone="warning"
            title={translateMessage('leagueConsole.close.unresolvedTitle', {
              count: unresolvedResults.length,
            })}
            message={translateMessage('leagueConsole.close.unresolvedMessage')}
          />
          <ListGroup>
            {unresolvedResults.map(({match}) => (
              <LeagueMatchRow key={match.id} match={match} />
            ))}
          </ListGroup>
        </>
      )}
      {DIVISION_CHANGES.map(change => (
        <MovementPreview key={change} selected={selected} change={change} />
      ))}
      {divisionCount > 1 && rows.every(row => row.movement === 'stayed') && (
        <Text>{translateMessage('leagueConsole.close.noMovement')}</Text>
      )}
    </ConfirmSheet>
  );
}
