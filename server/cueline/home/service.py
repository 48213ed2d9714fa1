"""Everything that the Home screen shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.invites.models import Invite
from cueline.invites.queries import list_open_invites
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import (
    HISTORY_SORT_KEYS,
    build_player_condition,
    select_match_records_by_id,
    select_player_matches,
)
from cueline.matches.records import MatchRecord
from cueline.notifications.inbox import count_unread_notifications
from cueline.players.follows import FollowedResult, list_followed_results
from cueline.players.rankings import get_city_positions
from cueline.ratings.service import list_ratings
from cueline.rules.game_types import GameType
from cueline.stats.months import get_month_start
from cueline.stats.trend import fetch_rating_changes, fetch_recent_trends
from cueline.tournaments.queries import PlayableMatch, list_playable_matches

MAX_MATCHES_PER_SECTION = 20
FOLLOWED_RESULT_COUNT = 5


@dataclass(frozen=True)
class HomeRating:
    game_type: GameType
    value: int
    rated_matches: int
    month_change: int
    city_position: int | None
    trend: list[int]


@dataclass(frozen=True)
class Home:
    ratings: list[HomeRating]
    has_played: bool
    unread_count: int
    matches_to_confirm: Sequence[MatchRecord]
    matches_awaiting_opponent: Sequence[MatchRecord]
    invites: Sequence[Invite]
    upcoming_matches: Sequence[MatchRecord]
    tournament_matches: list[PlayableMatch]
    followed_results: list[FollowedResult]


def build_home(user: User) -> Home:
    open_matches = db.session.scalars(select_open_matches(), {"user_id": user.id}).all()
    pending_matches = [match for match in open_matches if match.is_pending]
    return Home(
        ratings=list_home_ratings(user),
        has_played=db.session.scalar(select_played_match_id(), {"user_id": user.id}) is not None,
        unread_count=count_unread_notifications(user),
        matches_to_confirm=[match for match in pending_matches if match.confirmer_id == user.id],
        matches_awaiting_opponent=[
            match for match in pending_matches if match.confirmer_id != user.id
        ],
        invites=list_open_invites(user),
        upcoming_matches=[match for match in open_matches if not match.is_pending],
        tournament_matches=list_playable_matches(user, MAX_MATCHES_PER_SECTION),
        followed_results=list_followed_results(user, FOLLOWED_RESULT_COUNT),
    )


def list_home_ratings(user: User) -> list[HomeRating]:
    month_changes = fetch_rating_changes(user.id, get_month_start(user.city.time_zone))
    trends = fetch_recent_trends(user.id)
    city_positions = get_city_positions(user)
    return [
        HomeRating(
            game_type=rating.game_type,
            value=rating.value,
            rated_matches=rating.rated_matches,
            month_change=month_changes.get(rating.game_type, 0),
            city_position=city_positions.get(rating.game_type),
            trend=trends.get(rating.game_type, []),
        )
        for rating in list_ratings(user.id)
    ]


@cache
def select_played_match_id() -> Select[UUID]:
    is_played = Match.status.not_in([MatchStatus.SCHEDULED, MatchStatus.CANCELLED])
    return select(select_player_matches(bindparam("user_id"), is_played, newest_count=1).c.id)


@cache
def select_open_matches() -> Select[MatchRecord]:
    """Select the earliest matches to confirm, awaiting the opponent, and scheduled."""
    is_pending = Match.status == MatchStatus.PENDING_CONFIRMATION
    section_conditions = (
        is_pending & (Match.confirmer_id == bindparam("user_id")),
        is_pending & (Match.confirmer_id != bindparam("user_id")),
        Match.status == MatchStatus.SCHEDULED,
    )
    return select_match_records_by_id(
        *(
            select(Match.id)
            .where(build_player_condition(bindparam("user_id")), condition)
            .order_by(*HISTORY_SORT_KEYS)
            .limit(MAX_MATCHES_PER_SECTION)
            for condition in section_conditions
        )
    ).order_by(*HISTORY_SORT_KEYS)
