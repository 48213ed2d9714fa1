"""Keeps bracket rows in step with the matches that players report and others decide."""

from uuid import UUID

from cueline.core.database import get_row
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.matches.models import Match, MatchStatus
from cueline.rules.brackets.resolution import Outcome
from cueline.rules.game_types import GameType
from cueline.tournaments import errors
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.changes import publish_bracket_update
from cueline.tournaments.models import Tournament, TournamentStatus
from cueline.tournaments.placings import set_title_validity
from cueline.tournaments.progression import apply_outcome
from cueline.tournaments.rows import get_seeds

DISCARDED_STATUSES = (MatchStatus.VOIDED, MatchStatus.CANCELLED)


def find_match_tournament(match: Match) -> Tournament | None:
    if match.tournament_match_id is None:
        return None
    return get_row(TournamentMatch, match.tournament_match_id).tournament


def has_players(row: TournamentMatch, player_ids: tuple[UUID, UUID]) -> bool:
    return {row.player_a_id, row.player_b_id} == set(player_ids)


def check_report(row: TournamentMatch, player_ids: tuple[UUID, UUID], game_type: GameType) -> None:
    """Refuse a report of `player_ids` unless `row` is their open match."""
    if not _accepts_result(row, player_ids):
        raise RefusalError(errors.TOURNAMENT_MATCH_CLOSED)
    if game_type is not row.tournament.game_type:
        raise RefusalError(errors.WRONG_GAME_TYPE)


def sync_bracket(transaction: Transaction, match: Match) -> None:
    """Update the bracket after `match` changed status. The caller holds the tournament's lock."""
    if match.tournament_match_id is None:
        return
    row = get_row(TournamentMatch, match.tournament_match_id)
    is_discarded = match.status in DISCARDED_STATUSES
    if row.match is not match:
        if is_discarded:
            return
        if not _accepts_result(row, match.player_ids):
            # The bracket moved on while this match was void, so it returns as a friendly.
            match.tournament_match_id = None
            return
        row.match = match

    if row.tournament.status is TournamentStatus.LIVE:
        _apply_match(transaction, row, match)
        return
    if row.tournament.status is TournamentStatus.FINISHED:
        set_title_validity(transaction, row, is_valid=not is_discarded)
    publish_bracket_update(transaction, row.tournament, [row])


def get_row_frames(row: TournamentMatch, match: Match) -> tuple[int, int]:
    """Return the frames of `match` in the order of the sides of `row`."""
    if match.frames_a is None or match.frames_b is None:
        raise ValueError(f"match_id={match.id} has no frames in status={match.status}")
    if match.player_a_id == row.player_a_id:
        return match.frames_a, match.frames_b
    return match.frames_b, match.frames_a


def _accepts_result(row: TournamentMatch, player_ids: tuple[UUID, UUID]) -> bool:
    is_live = row.tournament.status is TournamentStatus.LIVE
    return is_live and row.is_playable and has_players(row, player_ids)


def _apply_match(transaction: Transaction, row: TournamentMatch, match: Match) -> None:
    row.clear_table_and_score()
    outcome = None
    if match.status in DISCARDED_STATUSES:
        row.match = None
    elif match.status is MatchStatus.CONFIRMED:
        outcome = Outcome.from_frames(*get_seeds(row), *get_row_frames(row, match))
    else:
        row.provisional_frames_a, row.provisional_frames_b = get_row_frames(row, match)
    apply_outcome(transaction, row, outcome)
