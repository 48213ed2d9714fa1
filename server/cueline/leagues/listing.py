"""Lists of league groups, each with a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import joinedload

from cueline.accounts.models import User
from cueline.accounts.summaries import PlayerSummary
from cueline.core.database import build_id_condition, db
from cueline.core.pagination import Page, PageQuery
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry, SeasonStatus
from cueline.leagues.queries import (
    IS_UNCLOSED,
    select_entered_group_ids,
    select_entered_season_ids,
    select_seasons,
)
from cueline.leagues.standings import TableRow, build_tables
from cueline.rules.game_types import GameType

USER_ID = bindparam("user_id", type_=Uuid)


class DivisionSeason(NamedTuple):
    league: League
    season: Season | None
    """One of the division's unclosed seasons, or None if it has none."""
    player_count: int
    is_entered: bool


@dataclass(frozen=True)
class GroupSummary:
    group: LeagueGroup
    league: League
    """The viewer's division, or the top one."""
    season: Season | None
    """The viewer's season, or the current one of the top division. None in a cancelled group."""
    player_count: int
    own_row: TableRow | None


class Opponent(NamedTuple):
    player: PlayerSummary
    is_in_range: bool


@dataclass(frozen=True)
class OwnSeason:
    season: Season
    opponents: list[Opponent]


def fetch_city_groups(
    user: User, game_type: GameType | None, cursor: str | None, limit: int
) -> Page[GroupSummary]:
    """Fetch the groups that the user has entered, in any city, and then the rest of their city."""
    parameters = {"user_id": user.id, "city_id": user.city_id}
    page = _build_city_query(game_type).fetch(cursor, limit, parameters)
    return Page(summarize_groups(page.items, user), page.next_cursor)


def fetch_organized_groups(user: User, cursor: str | None, limit: int) -> Page[GroupSummary]:
    """Fetch the groups that the user organizes, with the cancelled ones last."""
    page = _build_organized_query().fetch(cursor, limit, {"user_id": user.id})
    return Page(summarize_groups(page.items, user), page.next_cursor)


def summarize_groups(groups: Sequence[LeagueGroup], user: User) -> list[GroupSummary]:
    parameters = {"group_ids": [group.id for group in groups], "user_id": user.id}
    rows = list(
        map(DivisionSeason._make, db.session.execute(_select_division_seasons(), parameters))
    )
    own_tables = build_tables([row.season for row in rows if row.season and row.is_entered])
    own_row_by_group = {table.season.group.id: table.find_row(user.id) for table in own_tables}
    rows_by_group: dict[UUID, list[DivisionSeason]] = defaultdict(list)
    for row in rows:
        rows_by_group[row.league.group_id].append(row)
    summaries = []
    for group in groups:
        group_rows = rows_by_group[group.id]
        listed_row = next((row for row in group_rows if row.is_entered), group_rows[0])
        summaries.append(
            GroupSummary(
                group=group,
                league=listed_row.league,
                season=listed_row.season,
                player_count=sum(row.player_count for row in group_rows),
                own_row=own_row_by_group.get(group.id),
            )
        )
    return summaries


def list_own_seasons(user: User) -> list[OwnSeason]:
    """Return the running seasons for which the user can report a result, with their opponents."""
    seasons = db.session.scalars(_select_own_running_seasons(), {"user_id": user.id}).all()
    own_seasons = []
    for table in build_tables(seasons):
        ids_in_range = {row.user.id for row in table.list_rows_in_range(user.id)}
        opponents = [
            Opponent(row.user, row.user.id in ids_in_range)
            for row in table.rows
            if row.user.id != user.id
        ]
        own_seasons.append(OwnSeason(table.season, opponents))
    return own_seasons


def _select_groups(*conditions: ColumnElement[bool]) -> Select[LeagueGroup]:
    return (
        select(LeagueGroup).where(*conditions).options(joinedload(LeagueGroup.city, innerjoin=True))
    )


@cache
def _build_city_query(game_type: GameType | None) -> PageQuery[LeagueGroup]:
    is_entered = LeagueGroup.id.in_(select_entered_group_ids(USER_ID))
    is_in_city = LeagueGroup.city_id == bindparam("city_id")
    statement = _select_groups(LeagueGroup.cancelled_at.is_(None), or_(is_entered, is_in_city))
    if game_type is not None:
        statement = statement.where(LeagueGroup.game_type == game_type)
    return PageQuery(statement.where, [~is_entered, LeagueGroup.name, LeagueGroup.id])


@cache
def _build_organized_query() -> PageQuery[LeagueGroup]:
    sort_keys = [LeagueGroup.cancelled_at.is_not(None), LeagueGroup.name, LeagueGroup.id]
    return PageQuery(_select_groups(LeagueGroup.organizer_id == USER_ID).where, sort_keys)


@cache
def _select_division_seasons() -> Select[*tuple[Any, ...]]:
    """Select the `DivisionSeason` rows of the bound groups, by division and then number."""
    is_active_entry = and_(SeasonEntry.season_id == Season.id, SeasonEntry.left_at.is_(None))
    return (
        select(
            League,
            Season,
            select(func.count()).where(is_active_entry).correlate(Season).scalar_subquery(),
            exists().where(is_active_entry, SeasonEntry.user_id == USER_ID).correlate(Season),
        )
        .outerjoin(Season, and_(Season.league_id == League.id, IS_UNCLOSED))
        .where(build_id_condition(League.group_id, "group_ids"))
        .order_by(League.division, Season.number)
    )


@cache
def _select_own_running_seasons() -> Select[Season]:
    is_entered = Season.id.in_(select_entered_season_ids(USER_ID).correlate(None))
    statement = select_seasons(is_entered, Season.status == SeasonStatus.RUNNING)
    return statement.order_by(LeagueGroup.name)
