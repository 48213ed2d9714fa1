"""Lists of league groups, each with a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.orm import joinedload, selectinload

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.pagination import Page, fetch_page
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry
from cueline.leagues.queries import (
    IS_UNCLOSED,
    select_current_entries,
    select_entered_group_ids,
    select_entered_season_ids,
    select_seasons,
)
from cueline.leagues.standings import SeasonTable, TableRow, build_tables
from cueline.rules.game_types import GameType

IS_ACTIVE_GROUP = LeagueGroup.cancelled_at.is_(None)


@dataclass(frozen=True)
class GroupSummary:
    group: LeagueGroup
    league: League
    """The viewer's division, or the top one."""
    season: Season | None
    """The viewer's season, or the current one of the top division. None in a cancelled group."""
    player_count: int
    own_row: TableRow | None


@dataclass(frozen=True)
class Opponent:
    player: User
    is_in_range: bool


@dataclass(frozen=True)
class OwnSeason:
    season: Season
    opponents: list[Opponent]


def select_groups(*conditions: ColumnElement[bool]) -> Select[LeagueGroup]:
    return (
        select(LeagueGroup)
        .where(*conditions)
        .options(joinedload(LeagueGroup.city, innerjoin=True), selectinload(LeagueGroup.leagues))
    )


def fetch_city_groups(
    user: User, game_type: GameType | None, cursor: str | None, limit: int
) -> Page[GroupSummary]:
    """Fetch the groups that the user has entered, in any city, and then the rest of their city."""
    is_entered = LeagueGroup.id.in_(select_entered_group_ids(user.id))
    statement = select_groups(IS_ACTIVE_GROUP, or_(is_entered, LeagueGroup.city_id == user.city_id))
    if game_type is not None:
        statement = statement.where(LeagueGroup.game_type == game_type)
    page = fetch_page(statement, [~is_entered, LeagueGroup.name, LeagueGroup.id], cursor, limit)
    return Page(summarize_groups(page.items, user), page.next_cursor)


def fetch_organized_groups(user: User, cursor: str | None, limit: int) -> Page[GroupSummary]:
    """Fetch the groups that the user organizes, with the cancelled ones last."""
    sort_keys = [LeagueGroup.cancelled_at.is_not(None), LeagueGroup.name, LeagueGroup.id]
    page = fetch_page(select_groups(LeagueGroup.organizer_id == user.id), sort_keys, cursor, limit)
    return Page(summarize_groups(page.items, user), page.next_cursor)


def summarize_groups(groups: Sequence[LeagueGroup], user: User) -> list[GroupSummary]:
    is_in_groups = League.group_id.in_([group.id for group in groups])
    top_seasons = db.session.scalars(
        select_seasons(is_in_groups, IS_UNCLOSED, League.division == 1).order_by(
            Season.number.desc()
        )
    )
    # Later items overwrite earlier ones, so the lowest number remains.
    top_season_by_group = {season.group.id: season for season in top_seasons}
    own_table_by_group = {
        table.season.group.id: table for table in list_entered_tables(user, is_in_groups)
    }
    player_count_by_group = count_players_by_group(is_in_groups)
    summaries = []
    for group in groups:
        own_table = own_table_by_group.get(group.id)
        season = own_table.season if own_table else top_season_by_group.get(group.id)
        summaries.append(
            GroupSummary(
                group=group,
                league=season.league if season else group.leagues[0],
                season=season,
                player_count=player_count_by_group.get(group.id, 0),
                own_row=own_table.find_row(user.id) if own_table else None,
            )
        )
    return summaries


def count_players_by_group(condition: ColumnElement[bool]) -> dict[UUID, int]:
    statement = (
        select_current_entries(condition, SeasonEntry.left_at.is_(None))
        .with_only_columns(League.group_id, func.count())
        .group_by(League.group_id)
    )
    return dict(db.session.execute(statement).all())


def list_entered_tables(user: User, *conditions: ColumnElement[bool]) -> list[SeasonTable]:
    """Return the tables of the user's unclosed seasons that meet `conditions`, by league name."""
    is_entered = Season.id.in_(select_entered_season_ids(user.id).correlate(None))
    statement = select_seasons(is_entered, *conditions).order_by(LeagueGroup.name)
    return build_tables(db.session.scalars(statement).all())


def list_own_seasons(user: User) -> list[OwnSeason]:
    """Return the running seasons for which the user can report a result, with their opponents."""
    own_seasons = []
    for table in list_entered_tables(user):
        if table.season.is_running:
            ids_in_range = {row.user.id for row in table.list_rows_in_range(user.id)}
            opponents = [
                Opponent(player, player.id in ids_in_range)
                for player in table.users
                if player.id != user.id
            ]
            own_seasons.append(OwnSeason(table.season, opponents))
    return own_seasons
