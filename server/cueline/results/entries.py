"""Storage of a new result, whether a player or an organizer enters it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.leagues.points import publish_season_match_change
from cueline.matches.changes import publish_match_change
from cueline.matches.models import Match, MatchStatus
from cueline.results import errors, notifications
from cueline.rules.game_types import GameType
from cueline.rules.leagues import FriendlyReason

MAX_CLOCK_SKEW = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class ResultEntry:
    game_type: GameType
    player_a_id: UUID
    player_b_id: UUID
    frames_a: int
    frames_b: int
    played_at: datetime
    club_id: UUID | None = None
    league_season_id: UUID | None = None
    friendly_reason: FriendlyReason | None = None
    tournament_match_id: UUID | None = None
    client_request_id: UUID | None = None

    @property
    def player_ids(self) -> tuple[UUID, UUID]:
        return self.player_a_id, self.player_b_id


def resolve_played_at(played_at: datetime | None) -> datetime:
    """Default to the current time, and clamp the time of a phone whose clock is slightly fast."""
    current_time = get_current_time()
    if played_at is None:
        return current_time
    if played_at > current_time + MAX_CLOCK_SKEW:
        raise RefusalError(errors.PLAYED_IN_FUTURE)
    return min(played_at, current_time)


def store_entry(entry: ResultEntry, reporter: User, scheduled_match: Match | None = None) -> Match:
    """Store `entry` as pending, in the row of the locked `scheduled_match` if there is one.

    The reporter's opponent becomes the confirmer; the loser does if the reporter did not play.
    """
    match = scheduled_match or Match(
        id=entry.client_request_id,
        game_type=entry.game_type,
        player_a_id=entry.player_a_id,
        player_b_id=entry.player_b_id,
    )
    frames = (entry.frames_a, entry.frames_b)
    match.frames_a, match.frames_b = (
        frames if match.player_a_id == entry.player_a_id else frames[::-1]
    )
    match.status = MatchStatus.PENDING_CONFIRMATION
    match.played_at = entry.played_at
    match.club_id = entry.club_id or match.club_id
    match.league_season_id = entry.league_season_id
    match.friendly_reason = entry.friendly_reason
    match.tournament_match_id = entry.tournament_match_id
    match.client_request_id = entry.client_request_id
    match.reporter_id = reporter.id
    match.reported_at = get_current_time()
    is_player = reporter.id in match.player_ids
    match.confirmer_id = match.get_opponent_id(reporter.id) if is_player else match.loser_id
    db.session.add(match)
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise RefusalError(errors.MATCH_ID_CONFLICT) from error
        raise
    return match


def request_confirmation(transaction: Transaction, match: Match) -> None:
    confirmer = notifications.get_confirmer(match)
    notifications.notify_players(
        transaction, match, notifications.RESULT_REPORTED, [confirmer], "/confirm"
    )
    publish_match_change(transaction, match)
    publish_season_match_change(transaction, match)
