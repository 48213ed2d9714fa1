"""A player's report of a result."""

from dataclasses import dataclass, replace
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, select

from cueline.accounts.models import User
from cueline.accounts.users import lock_users
from cueline.clubs.service import get_approved_club
from cueline.core.database import db, get_row, lock_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.results_lock import lock_results
from cueline.core.transaction import Transaction
from cueline.matches.models import UNRESOLVED_STATUSES, ConfirmationMethod, Match, MatchStatus
from cueline.results import errors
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
from cueline.results.locks import lock_event
from cueline.rules.game_types import GameType
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.match_sync import check_report, has_players, sync_bracket

IS_UNCONFIRMED_BY_REPORTER = and_(
    Match.status.in_([*UNRESOLVED_STATUSES, MatchStatus.CONFIRMED]),
    ~and_(
        Match.confirmation_method.is_not_distinct_from(ConfirmationMethod.OPPONENT),
        Match.confirmer_id == bindparam("reporter_id"),
    ),
)
IS_OUTSIDE_BRACKET = Match.tournament_match_id.is_(None)


@dataclass(frozen=True, kw_only=True)
class ResultReport:
    id: UUID
    game_type: GameType
    opponent_id: UUID
    frames_won: int
    frames_lost: int
    played_at: datetime | None = None
    club_id: UUID | None = None
    scheduled_match_id: UUID | None = None
    league_season_id: UUID | None = None
    tournament_match_id: UUID | None = None
    is_separate_match: bool = False


def report_match(transaction: Transaction, reporter: User, report: ResultReport) -> Match:
    """Store `report` as pending. Resending the same `report.id` returns the stored match."""
    stored_match = find_stored_match(reporter, report.id)
    if stored_match is not None:
        return stored_match

    entry = build_entry(reporter, report)
    lock_results()
    season, row = lock_event(entry.league_season_id, entry.tournament_match_id)
    users = lock_users([reporter.id, report.opponent_id])
    # A concurrent resend may have committed while this one waited for the locks.
    stored_match = find_stored_match(reporter, report.id)
    if stored_match is not None:
        return stored_match

    check_entry(entry, users)
    entry = resolve_tournament_entry(entry, row, report)
    entry, scheduled_match = apply_league_rules(entry, season, lock_scheduled_match(report))
    if not report.is_separate_match:
        check_no_duplicate_report(reporter, entry)
    check_not_blocked(entry)
    check_pending_limit(reporter, entry)

    match = store_entry(entry, reporter, scheduled_match)
    request_confirmation(transaction, match)
    sync_bracket(transaction, match)
    return match


@cache
def select_match_by_request_id() -> Select[Match]:
    return select(Match).where(Match.client_request_id == bindparam("request_id"))


def find_stored_match(reporter: User, client_request_id: UUID) -> Match | None:
    match = db.session.scalar(select_match_by_request_id(), {"request_id": client_request_id})
    if match is not None and match.reporter_id != reporter.id:
        raise RefusalError(errors.MATCH_ID_CONFLICT)
    return match


def build_entry(reporter: User, report: ResultReport) -> ResultEntry:
    """Check what `report` refers to. A scheduled match supplies its league season."""
    league_season_id = report.league_season_id
    if report.scheduled_match_id is not None:
        scheduled_match = get_row(Match, report.scheduled_match_id)
        check_scheduled_match(scheduled_match, reporter, report)
        league_season_id = league_season_id or scheduled_match.league_season_id
    if report.club_id is not None:
        get_approved_club(report.club_id)
    return ResultEntry(
        game_type=report.game_type,
        player_a_id=reporter.id,
        player_b_id=report.opponent_id,
        frames_a=report.frames_won,
        frames_b=report.frames_lost,
        played_at=resolve_played_at(report.played_at),
        club_id=report.club_id,
        league_season_id=None if report.tournament_match_id else league_season_id,
        tournament_match_id=report.tournament_match_id,
        client_request_id=report.id,
    )


def check_scheduled_match(match: Match, reporter: User, report: ResultReport) -> None:
    if reporter.id not in match.player_ids:
        raise RefusalError(NOT_FOUND)
    is_same_opponent = match.get_opponent_id(reporter.id) == report.opponent_id
    if not is_same_opponent or match.game_type is not report.game_type:
        raise RefusalError(errors.SCHEDULED_MATCH_MISMATCH)


def resolve_tournament_entry(
    entry: ResultEntry, row: TournamentMatch | None, report: ResultReport
) -> ResultEntry:
    """Check the bracket row of `entry`, if any. A separate match of its pair is a friendly."""
    if row is None:
        return entry
    if row.match_id is not None and has_players(row, entry.player_ids):
        if not report.is_separate_match:
            raise RefusalError(errors.POSSIBLE_DUPLICATE, {"matchId": row.match_id})
        return replace(entry, tournament_match_id=None)
    check_report(row, entry.player_ids, entry.game_type)
    tournament = row.tournament
    # A time before the start would let a loser make the match unrated as `reported_late`.
    played_at = max(entry.played_at, tournament.started_at or entry.played_at)
    return replace(entry, played_at=played_at, club_id=entry.club_id or tournament.club_id)


def lock_scheduled_match(report: ResultReport) -> Match | None:
    """Return the row to fill. A match that was cancelled meanwhile gets a new row."""
    if report.scheduled_match_id is None or report.tournament_match_id is not None:
        return None
    match = lock_row(Match, report.scheduled_match_id)
    if match.status is MatchStatus.SCHEDULED:
        return match
    if match.status is MatchStatus.CANCELLED or report.is_separate_match:
        return None
    raise RefusalError(errors.POSSIBLE_DUPLICATE, {"matchId": match.id})


def check_no_duplicate_report(reporter: User, entry: ResultEntry) -> None:
    """Refuse if someone else reported a nearby match that `reporter` has not confirmed."""
    # One pair can meet twice in a bracket, and each of those matches has its own row.
    bracket_conditions = [IS_OUTSIDE_BRACKET] if entry.tournament_match_id else []
    check_no_duplicate(reporter, entry, IS_UNCONFIRMED_BY_REPORTER, *bracket_conditions)
