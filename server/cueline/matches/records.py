"""Matches as read-only rows, which long lists load and dump faster than ORM objects."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from cueline.accounts.models import User
from cueline.clubs.models import Club
from cueline.core.records import RecordBundle
from cueline.matches.models import (
    ConfirmationMethod,
    Match,
    MatchPlayer,
    MatchProperties,
    MatchStatus,
)
from cueline.rules.eligibility import UnratedReason
from cueline.rules.game_types import GameType
from cueline.rules.leagues import FriendlyReason


@dataclass(slots=True)
class MatchClub:
    id: UUID
    name: str


@dataclass(slots=True)
class MatchRecord(MatchProperties[MatchPlayer]):
    """The columns of a match that `MatchSchema` reads."""

    id: UUID
    game_type: GameType
    status: MatchStatus
    player_a_id: UUID
    player_b_id: UUID
    player_a: MatchPlayer
    player_b: MatchPlayer
    frames_a: int | None
    frames_b: int | None
    played_at: datetime
    club_id: UUID | None
    club: MatchClub | None
    league_season_id: UUID | None
    friendly_reason: FriendlyReason | None
    tournament_match_id: UUID | None

    reporter_id: UUID | None
    confirmer_id: UUID | None
    client_request_id: UUID | None
    confirmation_method: ConfirmationMethod | None

    rated: bool
    unrated_reason: UnratedReason | None
    rating_before_a: int | None
    rating_before_b: int | None
    rating_delta_a: int | None
    rating_delta_b: int | None

    scheduled_at: datetime | None
    reported_at: datetime | None
    released_at: datetime | None
    disputed_at: datetime | None
    confirmed_at: datetime | None
    voided_at: datetime | None
    restored_at: datetime | None
    cancelled_at: datetime | None


@cache
def select_match_records() -> Select[MatchRecord]:
    player_a, player_b = aliased(User), aliased(User)
    record = RecordBundle(
        MatchRecord,
        Match,
        player_a=RecordBundle(MatchPlayer, player_a),
        player_b=RecordBundle(MatchPlayer, player_b),
        club=RecordBundle(MatchClub, Club),
    )
    return (
        select(record)
        .select_from(Match)
        .join(player_a, Match.player_a)
        .join(player_b, Match.player_b)
        .outerjoin(Match.club)
    )
