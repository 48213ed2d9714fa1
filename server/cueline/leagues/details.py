"""What a player sees of one division: its table, matches and past seasons."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, exists, or_, select
from sqlalchemy.orm import joinedload

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.pagination import Page, PageQuery, fetch_page
from cueline.leagues.entries import get_join_season
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry, SeasonStatus
from cueline.leagues.queries import (
    find_latest_entry,
    find_season,
    get_current_season,
    select_seasons,
)
from cueline.leagues.standings import SeasonTable, build_table
from cueline.matches.models import UNRESOLVED_STATUSES, Match, MatchStatus
from cueline.matches.queries import HISTORY_SORT_KEYS, build_player_condition
from cueline.matches.records import MatchRecord, select_match_records


@dataclass(frozen=True)
class LeagueDetail:
    league: League
    table: SeasonTable
    divisions: list[League]
    challengeable_player_ids: list[UUID]
    own_season: Season | None
    """The unclosed season in which the viewer plays, in any division of the group."""
    join_season: Season | None
    """The season that the viewer would enter by joining. None if they cannot join."""


@dataclass(frozen=True)
class PastSeason:
    season: Season
    winner: User | None
    own_entry: SeasonEntry | None


def load_league(league_id: UUID) -> League:
    """Return the division with everything that describes its group, or refuse with 404."""
    league = db.session.scalar(_select_league(), {"league_id": league_id})
    if league is None:
        raise RefusalError(NOT_FOUND)
    return league


def build_league_detail(
    league: League, viewer: User, season_number: int | None = None
) -> LeagueDetail:
    """Describe season `season_number` of the division, or its current season if there is none."""
    group = league.group
    requested_season = None if season_number is None else find_season(league, season_number)
    table = build_table(requested_season or get_current_season(league))
    rows_in_range = table.list_rows_in_range(viewer.id) if table.season.accepts_challenges else []
    entry = find_latest_entry(group, viewer.id)
    own_season = entry.season if entry is not None and entry.left_at is None else None
    is_removed = entry is not None and entry.is_removed
    can_join = own_season is None and not is_removed and not group.is_cancelled
    return LeagueDetail(
        league=league,
        table=table,
        divisions=list_viewable_divisions(league, table.season),
        challengeable_player_ids=[row.user.id for row in rows_in_range],
        own_season=own_season,
        join_season=get_join_season(group, entry) if can_join else None,
    )


def list_viewable_divisions(league: League, season: Season) -> list[League]:
    """Return the group's active divisions, and the removed ones that played `season.number`."""
    parameters = {
        "group_id": league.group_id,
        "division_count": league.group.division_count,
        "number": season.number,
    }
    return list(db.session.scalars(_select_viewable_divisions(), parameters))


def fetch_season_matches(
    season: Season, viewer: User, cursor: str | None, limit: int
) -> Page[MatchRecord]:
    """Fetch the season's confirmed results and the viewer's undecided matches, newest first."""
    parameters = {"season_id": season.id, "viewer_id": viewer.id}
    return _build_season_match_query().fetch(cursor, limit, parameters)


def fetch_past_seasons(
    league: League, viewer: User, cursor: str | None, limit: int
) -> Page[PastSeason]:
    statement = select_seasons(
        Season.league_id == league.id,
        Season.status == SeasonStatus.CLOSED,
        Season.started_at.is_not(None),
    )
    page = fetch_page(statement, [Season.number], cursor, limit, descending=True)
    entries = db.session.scalars(
        select(SeasonEntry)
        .where(
            SeasonEntry.season_id.in_([season.id for season in page.items]),
            SeasonEntry.position.is_not(None),
            or_(SeasonEntry.position == 1, SeasonEntry.user_id == viewer.id),
        )
        .options(joinedload(SeasonEntry.user, innerjoin=True))
    ).all()
    winner_by_season = {entry.season_id: entry.user for entry in entries if entry.position == 1}
    own_entry_by_season = {entry.season_id: entry for entry in entries if entry.user == viewer}
    past_seasons = [
        PastSeason(season, winner_by_season.get(season.id), own_entry_by_season.get(season.id))
        for season in page.items
    ]
    return Page(past_seasons, page.next_cursor)


@cache
def _select_league() -> Select[League]:
    group = joinedload(League.group, innerjoin=True)
    return (
        select(League)
        .where(League.id == bindparam("league_id"))
        .options(group.joinedload(LeagueGroup.city), group.joinedload(LeagueGroup.organizer))
    )


@cache
def _select_viewable_divisions() -> Select[League]:
    has_season = exists().where(Season.league_id == League.id, Season.number == bindparam("number"))
    is_active = League.division <= bindparam("division_count")
    return (
        select(League)
        .where(League.group_id == bindparam("group_id"), or_(is_active, has_season))
        .order_by(League.division)
    )


@cache
def _build_season_match_query() -> PageQuery[MatchRecord]:
    is_undecided = Match.status.in_([MatchStatus.SCHEDULED, *UNRESOLVED_STATUSES])
    is_own = build_player_condition(bindparam("viewer_id"))
    is_visible = or_(Match.status == MatchStatus.CONFIRMED, and_(is_undecided, is_own))
    statement = select_match_records().where(
        Match.league_season_id == bindparam("season_id"), is_visible
    )
    return PageQuery(statement.where, HISTORY_SORT_KEYS, descending=True)
