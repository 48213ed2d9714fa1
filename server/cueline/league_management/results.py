"""Results that a league's organizer enters or approves."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from cueline.accounts.models import User
from cueline.core.database import get_row, lock_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.transaction import Transaction
from cueline.league_management.console import is_organizer_involved
from cueline.leagues import errors
from cueline.leagues.locks import check_organizer
from cueline.leagues.models import Season
from cueline.leagues.standings import build_table
from cueline.matches.models import Match, MatchStatus
from cueline.results.entries import ResultEntry
from cueline.results.league_results import apply_league_rules
from cueline.results.locks import lock_match, lock_results, lock_users
from cueline.results.organizer import approve_result, enter_result
from cueline.results.reporting import find_stored_match


@dataclass(frozen=True, kw_only=True)
class LeagueResult:
    id: UUID
    player_a_id: UUID
    player_b_id: UUID
    frames_a: int
    frames_b: int
    played_at: datetime | None = None


def enter_league_result(
    transaction: Transaction, organizer: User, season_id: UUID, result: LeagueResult
) -> Match:
    """Store `result` as pending. Resending the same `result.id` returns the stored match."""
    lock_results()
    season = lock_row(Season, season_id)
    check_organizer(season.group, organizer)
    if stored_match := find_stored_match(organizer, result.id):
        return stored_match
    if not season.is_running:
        raise RefusalError(errors.SEASON_NOT_RUNNING)
    if not build_table(season).are_entrants(result.player_a_id, result.player_b_id):
        raise RefusalError(errors.NOT_ENTRANTS)
    lock_users([result.player_a_id, result.player_b_id])
    entry, scheduled_match = apply_league_rules(build_entry(season, result), None)
    return enter_result(
        transaction, organizer, entry, is_confirmed=False, scheduled_match=scheduled_match
    )


def build_entry(season: Season, result: LeagueResult) -> ResultEntry:
    return ResultEntry(
        game_type=season.group.game_type,
        player_a_id=result.player_a_id,
        player_b_id=result.player_b_id,
        frames_a=result.frames_a,
        frames_b=result.frames_b,
        played_at=result.played_at,
        league_season_id=season.id,
        client_request_id=result.id,
    )


def approve_league_result(
    transaction: Transaction, organizer: User, season_id: UUID, match_id: UUID
) -> Match:
    """Confirm a pending result that the organizer neither played nor entered."""
    group = get_row(Season, season_id).group
    check_organizer(group, organizer)
    match = lock_match(match_id)
    if match.league_season_id != season_id:
        raise RefusalError(NOT_FOUND)
    if is_organizer_involved(group, match):
        raise RefusalError(errors.APPROVAL_NOT_ALLOWED)
    if match.status is not MatchStatus.CONFIRMED:
        approve_result(transaction, match)
    return match
