from collections.abc import Sequence
from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy import select

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.game_names import GAME_TYPE_NAMES
from cueline.leagues.models import LeagueGroup, Season
from cueline.leagues.queries import get_current_season
from cueline.leagues.standings import SeasonTable, build_tables
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import MATCH_LOAD_OPTIONS
from cueline.notifications.service import LINK_PREFIX
from cueline.public_pages.content import (
    MAX_LISTED_MATCH_COUNT,
    MatchCard,
    PageContent,
    Side,
    StandingsPanel,
    StandingsRow,
    build_match_lists,
    build_standings_panels,
)
from cueline.public_pages.labels import Labels
from cueline.rules.leagues import Movement

ZONE_BY_MOVEMENT: dict[Movement, Literal["promotion", "relegation"]] = {
    Movement.PROMOTED: "promotion",
    Movement.RELEGATED: "relegation",
}


def build_league_content(group: LeagueGroup, labels: Labels) -> PageContent:
    """Show the current season of every division. The heading describes the top division's."""
    seasons = [get_current_season(league) for league in group.active_leagues]
    top_season = seasons[0]
    result_cards = [
        build_result_card(match, group, labels) for match in list_latest_results(seasons)
    ]
    return PageContent(
        title=group.name,
        details=[
            GAME_TYPE_NAMES[group.game_type].render(labels.language),
            group.city.name,
            labels.render("season", number=top_season.number),
            labels.render("dates", start=top_season.start_date, end=top_season.end_date),
        ],
        status=labels["cancelled" if group.is_cancelled else top_season.status],
        is_live=top_season.is_running,
        game_type=group.game_type,
        app_link=f"{LINK_PREFIX}leagues/{top_season.league_id}",
        standings_panels=[
            panel for table in build_tables(seasons) for panel in build_table_panels(table, labels)
        ],
        match_lists=build_match_lists(labels["latest_results"], result_cards),
    )


def build_table_panels(table: SeasonTable, labels: Labels) -> list[StandingsPanel]:
    rows = []
    for row in table.rows:
        lost_count = row.played_count - row.won_count
        cells = [row.played_count, row.won_count, lost_count, row.points]
        name = labels.get_player_name(row.user)
        rows.append(StandingsRow(row.position, name, cells, ZONE_BY_MOVEMENT.get(row.movement)))
    title_key = "division" if table.season.group.division_count > 1 else "standings"
    title = labels.render(title_key, number=table.season.league.division)
    return build_standings_panels(title, ["played", "won", "lost", "points"], rows, labels)


def list_latest_results(seasons: Sequence[Season]) -> Sequence[Match]:
    return db.session.scalars(
        select(Match)
        .where(
            Match.league_season_id.in_([season.id for season in seasons]),
            Match.status == MatchStatus.CONFIRMED,
        )
        .order_by(Match.played_at.desc())
        .limit(MAX_LISTED_MATCH_COUNT)
        .options(*MATCH_LOAD_OPTIONS)
    ).all()


def build_result_card(match: Match, group: LeagueGroup, labels: Labels) -> MatchCard:
    def build_side(player: User, frames: int | None) -> Side:
        is_winner = player.id == match.winner_id
        return Side(labels.get_player_name(player), "winner" if is_winner else "loser", str(frames))

    local_time = match.played_at.astimezone(ZoneInfo(group.city.time_zone))
    sides = build_side(match.player_a, match.frames_a), build_side(match.player_b, match.frames_b)
    return MatchCard(labels.render("day", time=local_time), "finished", sides)
