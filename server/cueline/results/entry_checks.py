"""Refusals of a new result, whether a player or an organizer enters it."""

from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, func, select

from cueline.accounts.blocks import is_pair_blocked
from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import build_pair_condition
from cueline.results import errors
from cueline.results.entries import ResultEntry

DUPLICATE_WINDOW = timedelta(hours=3)
MAX_PENDING_PER_PAIR = 10


def check_frames(frames_a: int, frames_b: int) -> None:
    if frames_a == frames_b:
        raise RefusalError(errors.EQUAL_FRAMES)


def check_entry(entry: ResultEntry, users: dict[UUID, User]) -> None:
    """Refuse an impossible result. `users` are the locked rows of its players."""
    if entry.player_a_id == entry.player_b_id:
        raise RefusalError(errors.OWN_OPPONENT)
    check_frames(entry.frames_a, entry.frames_b)
    for player_id in entry.player_ids:
        if player_id not in users or users[player_id].is_deleted:
            raise RefusalError(errors.OPPONENT_UNAVAILABLE)
        if not users[player_id].is_active:
            raise RefusalError(errors.PLAYER_SUSPENDED)


def check_not_blocked(entry: ResultEntry) -> None:
    """Refuse a friendly of a blocked pair. A block never stops a league or tournament match."""
    is_friendly = entry.league_season_id is None and entry.tournament_match_id is None
    if is_friendly and is_pair_blocked(*entry.player_ids):
        raise RefusalError(errors.OPPONENT_UNAVAILABLE)


@cache
def select_duplicate_id(*conditions: ColumnElement[bool]) -> Select[UUID]:
    played_at = bindparam("played_at", type_=Match.played_at.type)
    return (
        select(Match.id)
        .where(
            build_pair_condition(bindparam("player_a_id"), bindparam("player_b_id")),
            Match.played_at.between(bindparam("earliest_time"), bindparam("latest_time")),
            Match.game_type == bindparam("game_type"),
            Match.reporter_id != bindparam("reporter_id"),
            *conditions,
        )
        .order_by(func.abs(func.extract("epoch", Match.played_at - played_at)))
        .limit(1)
    )


def check_no_duplicate(
    reporter: User, entry: ResultEntry, *conditions: ColumnElement[bool]
) -> None:
    """Refuse if someone else reported a nearby match of the pair that meets `conditions`.

    `conditions` may bind `reporter_id`. They are cache keys, so pass only module constants.
    """
    parameters = {
        "player_a_id": entry.player_a_id,
        "player_b_id": entry.player_b_id,
        "played_at": entry.played_at,
        "earliest_time": entry.played_at - DUPLICATE_WINDOW,
        "latest_time": entry.played_at + DUPLICATE_WINDOW,
        "game_type": entry.game_type,
        "reporter_id": reporter.id,
    }
    duplicate_id = db.session.scalar(select_duplicate_id(*conditions), parameters)
    if duplicate_id is not None:
        raise RefusalError(errors.POSSIBLE_DUPLICATE, {"matchId": duplicate_id})


@cache
def select_pending_count() -> Select[int]:
    player_ids = bindparam("player_a_id", type_=Uuid), bindparam("player_b_id", type_=Uuid)
    return select(func.count()).where(
        Match.status == MatchStatus.PENDING_CONFIRMATION,
        # Implied by the pair, and served by the index of pending matches.
        Match.confirmer_id.in_(player_ids),
        build_pair_condition(*player_ids),
        Match.reporter_id == bindparam("reporter_id"),
    )


def check_pending_limit(reporter: User, entry: ResultEntry) -> None:
    parameters = {
        "player_a_id": entry.player_a_id,
        "player_b_id": entry.player_b_id,
        "reporter_id": reporter.id,
    }
    pending_count = db.session.execute(select_pending_count(), parameters).scalar_one()
    if pending_count >= MAX_PENDING_PER_PAIR:
        raise RefusalError(errors.TOO_MANY_PENDING, limit=MAX_PENDING_PER_PAIR)
