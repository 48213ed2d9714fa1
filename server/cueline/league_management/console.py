"""What the organizer sees of a league group."""

from dataclasses import dataclass

from sqlalchemy import select

from cueline.core.database import db
from cueline.leagues.details import UNRESOLVED_STATUSES
from cueline.leagues.models import LeagueGroup
from cueline.leagues.queries import list_unclosed_seasons
from cueline.leagues.seasons import list_blocking_divisions
from cueline.leagues.standings import SeasonTable, build_tables
from cueline.matches.models import Match
from cueline.matches.queries import MATCH_LOAD_OPTIONS


@dataclass(frozen=True)
class UnresolvedResult:
    match: Match
    is_approvable: bool


@dataclass(frozen=True)
class ConsoleSeason:
    table: SeasonTable
    blocking_divisions: list[int]
    unresolved_results: list[UnresolvedResult]


@dataclass(frozen=True)
class Console:
    group: LeagueGroup
    seasons: list[ConsoleSeason]


def is_organizer_involved(group: LeagueGroup, match: Match) -> bool:
    return group.organizer_id in (*match.player_ids, match.reporter_id)


def build_console(group: LeagueGroup) -> Console:
    """Describe every unclosed season of `group`, by division and then number."""
    seasons = list_unclosed_seasons([group.id])
    matches = db.session.scalars(
        select(Match)
        .where(
            Match.league_season_id.in_([season.id for season in seasons]),
            Match.status.in_(UNRESOLVED_STATUSES),
        )
        .options(*MATCH_LOAD_OPTIONS)
        .order_by(Match.played_at)
    ).all()
    console_seasons = [
        ConsoleSeason(
            table,
            list_blocking_divisions(table.season, seasons),
            [
                UnresolvedResult(match, is_approvable(group, match))
                for match in matches
                if match.league_season_id == table.season.id
            ],
        )
        for table in build_tables(seasons)
    ]
    return Console(group, console_seasons)


def is_approvable(group: LeagueGroup, match: Match) -> bool:
    return match.is_pending and not (match.is_under_review or is_organizer_involved(group, match))
