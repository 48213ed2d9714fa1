import {ActionSheet} from '@/components/ActionSheet';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {LeagueMatchRow} from '@/components/LeagueMatchRow';
import {ListGroup} from '@/components/ListGroup';
import {formatDate, translateMessage} from '@/i18n';
import {formatSeasonName} from '@/i18n/seasons';

import {AddPlayersSheet} from './AddPlayersSheet';
import {CloseSeasonSheet} from './CloseSeasonSheet';
import {listEntrantActions, listLeagueActions} from './menuActions';
import type {ConsoleSectionProps} from './useLeagueConsoleViewModel';

/** Renders the sheet that is open, if any. */
export function ConsoleSheets(props: ConsoleSectionProps) {
  const {sheet, setSheet, leagueId, start, approve, move, remove, cancel} =
    props.viewModel;
  const {group} = props.league;
  const {season} = props.selected;
  const openSheet = {isVisible: true, onClose: () => setSheet(null)};

  switch (sheet?.name) {
    case undefined:
      return null;
    case 'addPlayers':
      return <AddPlayersSheet {...props} />;
    case 'close':
      return <CloseSeasonSheet {...props} />;
    case 'menu':
      return (
        <ActionSheet
          {...openSheet}
          title={group.name}
          actions={listLeagueActions(props)}
        />
      );
    case 'entrant':
      return (
        <ActionSheet
          {...openSheet}
          title={sheet.player.displayName}
          actions={listEntrantActions(props, sheet.player)}
        />
      );
    case 'start':
      return (
        <ConfirmSheet
          {...openSheet}
          title={translateMessage('leagueConsole.start.title', {
            season: formatSeasonName(season, group.divisionCount),
          })}
          message={translateMessage('leagueConsole.start.message', {
            date: formatDate(season.endDate),
          })}
          confirmLabel={translateMessage('leagueConsole.start.action')}
          isLoading={start.isSubmitting}
          onConfirm={() => start.submit({seasonId: season.id})}
        />
      );
    case 'approve':
      return (
        <ConfirmSheet
          {...openSheet}
          title={translateMessage('leagueConsole.results.approveTitle')}
          message={translateMessage('leagueConsole.results.approveMessage')}
          confirmLabel={translateMessage('leagueConsole.results.approve')}
          isLoading={approve.isSubmitting}
          onConfirm={() =>
            approve.submit({seasonId: season.id, matchId: sheet.match.id})
          }>
          <ListGroup>
            <LeagueMatchRow match={sheet.match} />
          </ListGroup>
        </ConfirmSheet>
      );
    case 'move': {
      const {player, division} = sheet;
      return (
        <ConfirmSheet
          {...openSheet}
          title={translateMessage('leagueConsole.players.moveTitle', {
            name: player.displayName,
            division,
          })}
          message={translateMessage('leagueConsole.players.moveMessage')}
          confirmLabel={translateMessage('leagueConsole.players.move', {
            division,
          })}
          isLoading={move.isSubmitting}
          onConfirm={() =>
            move.submit({
              leagueId,
              playerId: player.id,
              entrantAssignment: {division},
            })
          }
        />
      );
    }
    case 'remove':
      return (
        <ConfirmSheet
          {...openSheet}
          isDestructive
          title={translateMessage('leagueConsole.players.removeTitle', {
            name: sheet.player.displayName,
          })}
          message={translateMessage('leagueConsole.players.removeMessage')}
          confirmLabel={translateMessage('leagueConsole.players.remove')}
          isLoading={remove.isSubmitting}
          onConfirm={() => remove.submit({leagueId, playerId: sheet.player.id})}
        />
      );
    case 'cancel':
      return (
        <ConfirmSheet
          {...openSheet}
          isDestructive
          title={translateMessage('leagueConsole.cancel.title', {
            name: group.name,
          })}
          message={translateMessage('leagueConsole.cancel.message')}
          confirmLabel={translateMessage('leagueConsole.cancel.action')}
          isLoading={cancel.isSubmitting}
          onConfirm={() => cancel.submit({leagueId})}
        />
      );
  }
}
