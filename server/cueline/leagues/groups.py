"""Creating and changing league groups. Except for creation, the caller holds the group lock."""

from uuid import UUID

from sqlalchemy import delete, func, select

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.leagues.changes import publish_group_change
from cueline.leagues.closing import close_final_season
from cueline.leagues.entries import assign_entrant
from cueline.leagues.errors import DIVISION_RUNNING, GAME_TYPE_LOCKED
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry
from cueline.leagues.notifications import GROUP_CANCELLED, GROUP_REASSIGNED, notify_about_season
from cueline.leagues.queries import get_current_season, list_unclosed_seasons, select_seasons
from cueline.leagues.seasons import SeasonSettings, check_dates, create_season, get_settings
from cueline.leagues.standings import build_tables
from cueline.rules.game_types import GameType


def create_group(
    transaction: Transaction,
    organizer: User,
    *,
    name: str,
    description: str,
    game_type: GameType,
    division_count: int,
    settings: SeasonSettings,
    group_id: UUID | None = None,
) -> LeagueGroup:
    """Create a group in the organizer's city, with an open first season in every division."""
    group = LeagueGroup(
        id=group_id,
        name=name,
        description=description,
        city=organizer.city,
        game_type=game_type,
        organizer=organizer,
        division_count=division_count,
        leagues=[League(division=division) for division in range(1, division_count + 1)],
    )
    check_dates(group, settings)
    db.session.add(group)
    for league in group.leagues:
        create_season(league, 1, settings)
    publish_group_change(transaction, group)
    return group


def update_group(
    transaction: Transaction,
    group: LeagueGroup,
    *,
    name: str,
    description: str,
    division_count: int,
    game_type: GameType | None = None,
) -> None:
    """Rename the group and add or remove divisions at the bottom."""
    if game_type is not None and game_type is not group.game_type:
        change_game_type(group, game_type)
    group.name = name
    group.description = description
    while group.division_count < division_count:
        add_bottom_division(group)
    while group.division_count > division_count:
        remove_bottom_division(transaction, group)
    publish_group_change(transaction, group)


def change_game_type(group: LeagueGroup, game_type: GameType) -> None:
    """Refuse once a season has started, because its matches and challenges have the old type."""
    started_seasons = select_seasons(League.group_id == group.id, Season.started_at.is_not(None))
    if db.session.scalar(started_seasons.limit(1)) is not None:
        raise RefusalError(GAME_TYPE_LOCKED)
    group.game_type = game_type


def add_bottom_division(group: LeagueGroup) -> None:
    """Add a division whose first season is the current season of the division above it."""
    upper_season = get_current_season(group.active_leagues[-1])
    if len(group.leagues) == group.division_count:
        group.leagues.append(League(division=group.division_count + 1))
        db.session.flush()
    group.division_count += 1
    league = group.active_leagues[-1]
    # A division that was removed earlier may already have closed that season.
    number = max(upper_season.number, get_last_season_number(league) + 1)
    create_season(league, number, get_settings(upper_season))


def remove_bottom_division(transaction: Transaction, group: LeagueGroup) -> None:
    """Move the division's players up and delete its open seasons. Past seasons stay readable."""
    league = group.active_leagues[-1]
    seasons = [season for season in list_unclosed_seasons([group.id]) if season.league is league]
    if any(season.is_running for season in seasons):
        raise RefusalError(DIVISION_RUNNING, division=league.division)
    for table in build_tables(seasons):
        for user in table.load_users():
            assign_entrant(transaction, group, user, league.division - 1)
    season_ids = [season.id for season in seasons]
    db.session.execute(delete(SeasonEntry).where(SeasonEntry.season_id.in_(season_ids)))
    db.session.execute(delete(Season).where(Season.id.in_(season_ids)))
    group.division_count -= 1


def get_last_season_number(league: League) -> int:
    statement = select(func.max(Season.number)).where(Season.league_id == league.id)
    return db.session.scalar(statement) or 0


def reassign_group(transaction: Transaction, group: LeagueGroup, organizer: User) -> None:
    group.organizer = organizer
    db.session.flush()
    publish_group_change(transaction, group)
    top_season = get_current_season(group.leagues[0])
    notify_about_season(transaction, [organizer], GROUP_REASSIGNED, top_season)


def cancel_group(transaction: Transaction, group: LeagueGroup) -> None:
    """End the group for good. Its tables are frozen, and no next season is created."""
    group.cancelled_at = get_current_time()
    tables = build_tables(list_unclosed_seasons([group.id]))
    for table in tables:
        close_final_season(transaction, table)
    for table in tables:
        final_season = get_current_season(table.season.league)
        notify_about_season(transaction, table.load_users(), GROUP_CANCELLED, final_season)
    publish_group_change(
        transaction, group, [user_id for table in tables for user_id in table.user_ids]
    )
