"""Season tables. An unclosed table is ranked on read, because ratings break ties."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, and_, func, select

from cueline.accounts.models import User
from cueline.accounts.summaries import PLAYER_SUMMARY, PlayerSummary
from cueline.accounts.users import load_users
from cueline.core.database import build_id_condition, db
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry
from cueline.ratings.models import Rating
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.leagues import (
    Movement,
    build_position_key,
    calculate_movement_zones,
    is_within_challenge_range,
)


class EntryValues(NamedTuple):
    season_id: UUID
    user: PlayerSummary
    rating: int
    points: int
    played_count: int
    won_count: int
    joined_at: datetime
    final_position: int | None
    final_movement: Movement | None


class TableRow(NamedTuple):
    user: PlayerSummary
    position: int
    rating: int
    points: int
    played_count: int
    won_count: int
    movement: Movement
    """Where the player went, or would go if the season closed now."""


@dataclass(frozen=True)
class SeasonTable:
    season: Season
    rows: list[TableRow]

    @property
    def user_ids(self) -> list[UUID]:
        return [row.user.id for row in self.rows]

    def load_users(self) -> list[User]:
        """Return the players as ORM objects, in table order."""
        user_by_id = load_users(self.user_ids)
        return [user_by_id[user_id] for user_id in self.user_ids]

    def find_row(self, user_id: UUID) -> TableRow | None:
        return next((row for row in self.rows if row.user.id == user_id), None)

    def list_rows_in_range(self, user_id: UUID) -> list[TableRow]:
        """Return the rows within the challenge range of `user_id`; none for a non-entrant."""
        own_row = self.find_row(user_id)
        if own_row is None:
            return []
        return [
            row for row in self.rows if is_within_challenge_range(own_row.position, row.position)
        ]


def build_table(season: Season) -> SeasonTable:
    return build_tables([season])[0]


@cache
def select_entry_values() -> Select[*tuple[Any, ...]]:
    return (
        select(
            SeasonEntry.season_id,
            PLAYER_SUMMARY,
            func.coalesce(SeasonEntry.final_rating, Rating.value, INITIAL_RATING),
            SeasonEntry.points,
            SeasonEntry.played_count,
            SeasonEntry.won_count,
            SeasonEntry.joined_at,
            SeasonEntry.position,
            SeasonEntry.movement,
        )
        .join(SeasonEntry.user)
        .join(SeasonEntry.season)
        .join(Season.league)
        .join(League.group)
        .outerjoin(
            Rating,
            and_(Rating.user_id == SeasonEntry.user_id, Rating.game_type == LeagueGroup.game_type),
        )
        .where(
            build_id_condition(SeasonEntry.season_id, "season_ids"),
            SeasonEntry.left_at.is_(None),
        )
    )


def build_tables(seasons: Sequence[Season]) -> list[SeasonTable]:
    """Return one table per season, in the order of `seasons`, with one query."""
    if not seasons:
        return []
    rows = db.session.execute(
        select_entry_values(), {"season_ids": [season.id for season in seasons]}
    )
    entries_by_season: dict[UUID, list[EntryValues]] = defaultdict(list)
    for entry in map(EntryValues._make, rows.all()):
        entries_by_season[entry.season_id].append(entry)
    return [rank_entries(season, entries_by_season[season.id]) for season in seasons]


def rank_entries(season: Season, entries: list[EntryValues]) -> SeasonTable:
    """Order the entries. A closed season keeps its stored positions and movements."""
    ordered_entries = sorted(
        entries,
        key=lambda entry: (
            entry.final_position
            or build_position_key(
                points=entry.points,
                rating=entry.rating,
                joined_at=entry.joined_at,
                user_id=entry.user.id,
            )
        ),
    )
    zones = calculate_movement_zones(
        entrant_count=len(entries),
        division=season.league.division,
        division_count=season.group.division_count,
        promote_count=season.promote_count,
        relegate_count=season.relegate_count,
    )
    rows = [
        TableRow(
            user=entry.user,
            position=position,
            rating=entry.rating,
            points=entry.points,
            played_count=entry.played_count,
            won_count=entry.won_count,
            movement=entry.final_movement or zones.get_movement(position),
        )
        for position, entry in enumerate(ordered_entries, start=1)
    ]
    return SeasonTable(season, rows)
