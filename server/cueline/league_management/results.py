"""Results that a league's organizer enters or approves."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from cueline.accounts.models import User
from cueline.accounts.users import lock_users
from cueline.core.database import get_row, lock_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.results_lock import lock_results
from cueline.core.transaction import Transaction
from cueline.league_management.console import (
    is_organizer_involved,
    load_nonparticipant_keys,
    requires_confirmer,
)
from cueline.leagues import errors
from cueline.leagues.locks import check_organizer
from cueline.leagues.models import Season
from cueline.leagues.positions import load_positions
from cueline.matches.models import UNRESOLVED_STATUSES, Match, MatchStatus
from cueline.results.entries import (
    ResultEntry,
    request_confirmation,
    resolve_played_at,
    store_entry,
)
from cueline.results.entry_checks import (
    check_entry,
    check_no_duplicate,
    check_not_blocked,
    check_pending_limit,
)
from cueline.results.league_results import apply_league_rules
from cueline.results.locks import lock_match
from cueline.results.organizer import approve_result
from cueline.results.reporting import find_stored_match

IS_UNRESOLVED = Match.status.in_(UNRESOLVED_STATUSES)


@dataclass(frozen=True, kw_only=True)
class LeagueResult:
    id: UUID
    player_a_id: UUID
    player_b_id: UUID
    frames_a: int
    frames_b: int
    played_at: datetime | None = None
    is_separate_match: bool = False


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
    if not load_positions(season).are_entrants(result.player_a_id, result.player_b_id):
        raise RefusalError(errors.NOT_ENTRANTS)
    entry = build_entry(season, result)
    check_entry(entry, lock_users(entry.player_ids))
    entry, scheduled_match = apply_league_rules(entry, season, None)
    if not result.is_separate_match:
        check_no_duplicate(organizer, entry, IS_UNRESOLVED)
    check_not_blocked(entry)
    check_pending_limit(organizer, entry)
    match = store_entry(entry, organizer, scheduled_match)
    request_confirmation(transaction, match)
    return match


def build_entry(season: Season, result: LeagueResult) -> ResultEntry:
    return ResultEntry(
        game_type=season.group.game_type,
        player_a_id=result.player_a_id,
        player_b_id=result.player_b_id,
        frames_a=result.frames_a,
        frames_b=result.frames_b,
        played_at=resolve_played_at(result.played_at),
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
        if requires_confirmer(match, load_nonparticipant_keys([season_id])):
            raise RefusalError(errors.CONFIRMATION_REQUIRED)
        approve_result(transaction, match)
    return match
