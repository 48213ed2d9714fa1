"""What an organizer decides about the matches of their live tournament."""

from collections.abc import Collection
from uuid import UUID

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.errors import RefusalError
from cueline.core.results_lock import lock_results
from cueline.core.transaction import Transaction
from cueline.matches.models import Match, MatchStatus
from cueline.matches.scheduling import cancel_match
from cueline.reports.detection import open_system_report
from cueline.reports.models import ReportTargetType, ReportTrigger
from cueline.results.entries import ResultEntry
from cueline.results.entry_checks import check_frames
from cueline.results.locks import lock_match
from cueline.results.organizer import (
    approve_result,
    change_frames,
    change_winner,
    enter_confirmed_result,
)
from cueline.results.voiding import void_matches
from cueline.rules.brackets.resolution import MatchState, Outcome
from cueline.tournaments import errors
from cueline.tournaments.access import (
    get_visible_row,
    lock_tournament_match,
    require_organizer,
    require_status,
)
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.match_sync import get_row_frames
from cueline.tournaments.models import TournamentStatus
from cueline.tournaments.progression import apply_outcome, list_dependent_rows
from cueline.tournaments.rows import get_seeds


def lock_row_for_result(tournament_match_id: UUID, organizer: User) -> TournamentMatch:
    """Take the result locks. Only a row that already has a confirmed match can cause a replay."""
    row = get_visible_row(tournament_match_id)
    require_organizer(row.tournament, organizer)
    is_replay = _has_confirmed_match(row)
    lock_results(is_replay=is_replay)
    row = lock_tournament_match(tournament_match_id)
    check_decidable(row, organizer)
    if row.match_id is not None:
        lock_match(row.match_id, is_replay=is_replay)
    if _has_confirmed_match(row) and not is_replay:
        raise RefusalError(errors.BRACKET_CHANGED)
    return row


def check_decidable(row: TournamentMatch, organizer: User) -> None:
    require_organizer(row.tournament, organizer)
    require_status(row.tournament, TournamentStatus.LIVE)
    if row.entry_a_id is None or row.entry_b_id is None:
        raise RefusalError(errors.MATCH_NOT_READY)


def record_result(
    transaction: Transaction,
    row: TournamentMatch,
    frames_a: int,
    frames_b: int,
    reset_match_ids: Collection[UUID] = (),
) -> None:
    """Enter the score of `row`, or correct it. A report with the same score is approved."""
    check_frames(frames_a, frames_b)
    outcome = Outcome.from_frames(*get_seeds(row), frames_a, frames_b)
    _check_dependent_rows(row, outcome, reset_match_ids)
    match = row.match
    if row.player_a_id is None or row.player_b_id is None:
        apply_outcome(transaction, row, outcome)
    elif match is not None and match.status is MatchStatus.CONFIRMED:
        _correct_match(transaction, row, match, (frames_a, frames_b))
    elif match is not None and match.is_pending and get_row_frames(row, match) == outcome.frames:
        approve_report(transaction, row)
    else:
        _enter_match(transaction, row, (frames_a, frames_b))


def record_walkover(
    transaction: Transaction,
    row: TournamentMatch,
    winner_entry_id: UUID | None,
    reset_match_ids: Collection[UUID] = (),
) -> None:
    """Decide `row` without play. With no `winner_entry_id`, both were absent."""
    _replace_outcome(transaction, row, build_walkover(row, winner_entry_id), reset_match_ids)


def reopen_row(
    transaction: Transaction, row: TournamentMatch, reset_match_ids: Collection[UUID] = ()
) -> None:
    """Discard the result, walkover or report of `row`."""
    _replace_outcome(transaction, row, None, reset_match_ids)


def approve_report(transaction: Transaction, row: TournamentMatch) -> None:
    match = row.match
    if match is None:
        raise RefusalError(errors.NO_REPORT)
    if match.status is MatchStatus.DISPUTED:
        _enter_match(transaction, row, get_row_frames(row, match))
    elif match.is_pending:
        approve_result(transaction, match)
        _report_own_win(transaction, row, match)


def build_walkover(row: TournamentMatch, winner_entry_id: UUID | None) -> Outcome:
    seed_by_entry_id = {None: None} | {entry.id: entry.seed for entry in row.entries}
    if winner_entry_id not in seed_by_entry_id:
        raise RefusalError(errors.WINNER_NOT_IN_MATCH)
    return Outcome(*get_seeds(row), winner_seed=seed_by_entry_id[winner_entry_id])


def _has_confirmed_match(row: TournamentMatch) -> bool:
    return row.state is MatchState.PLAYED and row.match_id is not None


def _check_dependent_rows(
    row: TournamentMatch, outcome: Outcome | None, reset_match_ids: Collection[UUID]
) -> None:
    """Refuse unless the organizer has agreed to reset every row that depends on `row`."""
    dependent_ids = [dependent.id for dependent in list_dependent_rows(row, outcome)]
    if not set(dependent_ids) <= set(reset_match_ids):
        raise RefusalError(
            errors.CORRECTION_RESETS_MATCHES,
            {"resetMatchIds": dependent_ids},
            match_count=len(dependent_ids),
        )


def _replace_outcome(
    transaction: Transaction,
    row: TournamentMatch,
    outcome: Outcome | None,
    reset_match_ids: Collection[UUID],
) -> None:
    _check_dependent_rows(row, outcome, reset_match_ids)
    if row.match is not None and row.match.loser_id == row.tournament.organizer_id:
        open_system_report(
            transaction,
            ReportTrigger.ORGANIZER_DISCARDED_LOSS,
            ReportTargetType.MATCH,
            row.match.id,
        )
    _discard_match(transaction, row)
    apply_outcome(transaction, row, outcome)


def _discard_match(transaction: Transaction, row: TournamentMatch) -> None:
    """Cancel the report of `row` or void its result, and leave the rest of the bracket as it is."""
    match = row.match
    if match is None:
        return
    row.match = None
    row.clear_table_and_score()
    if match.status is MatchStatus.CONFIRMED:
        void_matches(transaction, [match], reason=None)
    else:
        cancel_match(transaction, match)


def _enter_match(transaction: Transaction, row: TournamentMatch, frames: tuple[int, int]) -> None:
    _discard_match(transaction, row)
    # A walkover gives way here and not through the engine, so that its dependents can stay.
    row.state = MatchState.READY
    tournament = row.tournament
    player_a, player_b = row.users
    entry = ResultEntry(
        game_type=tournament.game_type,
        player_a_id=player_a.id,
        player_b_id=player_b.id,
        frames_a=frames[0],
        frames_b=frames[1],
        played_at=get_current_time(),
        club_id=tournament.club_id,
        tournament_match_id=row.id,
    )
    enter_confirmed_result(transaction, tournament.organizer, entry)


def _correct_match(
    transaction: Transaction, row: TournamentMatch, match: Match, frames: tuple[int, int]
) -> None:
    frames_a, frames_b = frames if match.player_a_id == row.player_a_id else frames[::-1]
    if (frames_a > frames_b) == match.is_won_by_a:
        change_frames(transaction, match, frames_a, frames_b)
    else:
        change_winner(transaction, match, frames_a, frames_b)
        _report_own_win(transaction, row, match)


def _report_own_win(transaction: Transaction, row: TournamentMatch, match: Match) -> None:
    if match.winner_id == row.tournament.organizer_id:
        open_system_report(
            transaction, ReportTrigger.ORGANIZER_OWN_WIN, ReportTargetType.MATCH, match.id
        )
