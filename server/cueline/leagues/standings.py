"""Season tables. An unclosed table is ranked on read, because ratings break ties."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import joinedload

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry
from cueline.ratings.models import Rating
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.leagues import (
    Movement,
    build_position_key,
    calculate_movement_zones,
    is_within_challenge_range,
)


@dataclass(frozen=True)
class TableRow:
    entry: SeasonEntry
    position: int
    rating: int
    movement: Movement
    """Where the player went, or would go if the season closed now."""


@dataclass(frozen=True)
class SeasonTable:
    season: Season
    rows: list[TableRow]

    @property
    def users(self) -> list[User]:
        return [row.entry.user for row in self.rows]

    def find_row(self, user_id: UUID) -> TableRow | None:
        return next((row for row in self.rows if row.entry.user_id == user_id), None)

    def list_rows_in_range(self, user_id: UUID) -> list[TableRow]:
        """Return the rows within the challenge range of `user_id`; none for a non-entrant."""
        own_row = self.find_row(user_id)
        if own_row is None:
            return []
        return [
            row for row in self.rows if is_within_challenge_range(own_row.position, row.position)
        ]

    def are_entrants(self, *user_ids: UUID) -> bool:
        return all(self.find_row(user_id) is not None for user_id in user_ids)

    def is_pair_in_range(self, user_id: UUID, opponent_id: UUID) -> bool:
        return any(row.entry.user_id == opponent_id for row in self.list_rows_in_range(user_id))


def build_table(season: Season) -> SeasonTable:
    return build_tables([season])[0]


def build_tables(seasons: Sequence[Season]) -> list[SeasonTable]:
    """Return one table per season, in the order of `seasons`, with one query."""
    statement = (
        select(SeasonEntry, func.coalesce(SeasonEntry.final_rating, Rating.value, INITIAL_RATING))
        .join(SeasonEntry.season)
        .join(Season.league)
        .join(League.group)
        .outerjoin(
            Rating,
            and_(Rating.user_id == SeasonEntry.user_id, Rating.game_type == LeagueGroup.game_type),
        )
        .where(
            SeasonEntry.season_id.in_([season.id for season in seasons]),
            SeasonEntry.left_at.is_(None),
        )
        .options(joinedload(SeasonEntry.user, innerjoin=True))
    )
    rating_by_entry_by_season: dict[UUID, dict[SeasonEntry, int]] = defaultdict(dict)
    for entry, rating in db.session.execute(statement):
        rating_by_entry_by_season[entry.season_id][entry] = rating
    return [rank_entries(season, rating_by_entry_by_season[season.id]) for season in seasons]


def rank_entries(season: Season, rating_by_entry: dict[SeasonEntry, int]) -> SeasonTable:
    """Order the entries. A closed season keeps its stored positions and movements."""
    entries = sorted(
        rating_by_entry,
        key=lambda entry: (
            entry.position
            or build_position_key(
                points=entry.points,
                rating=rating_by_entry[entry],
                joined_at=entry.joined_at,
                user_id=entry.user_id,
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
            entry, position, rating_by_entry[entry], entry.movement or zones.get_movement(position)
        )
        for position, entry in enumerate(entries, start=1)
    ]
    return SeasonTable(season, rows)
