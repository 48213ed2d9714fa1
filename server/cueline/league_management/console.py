"""What the organizer sees of a league group."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, select

from cueline.core.database import build_id_condition, db
from cueline.leagues.models import LeagueGroup, SeasonEntry
from cueline.leagues.queries import list_unclosed_seasons
from cueline.leagues.seasons import list_blocking_divisions
from cueline.leagues.standings import SeasonTable, build_tables
from cueline.matches.models import UNRESOLVED_STATUSES, Match
from cueline.matches.queries import MATCH_LOAD_OPTIONS

EntryKey = tuple[UUID, UUID]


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
    season_ids = [season.id for season in seasons]
    nonparticipant_keys = load_nonparticipant_keys(season_ids)
    matches = db.session.scalars(_select_unresolved_matches(), {"season_ids": season_ids}).all()
    console_seasons = [
        ConsoleSeason(
            table,
            list_blocking_divisions(table.season, seasons),
            [
                UnresolvedResult(match, is_approvable(group, match, nonparticipant_keys))
                for match in matches
                if match.league_season_id == table.season.id
            ],
        )
        for table in build_tables(seasons)
    ]
    return Console(group, console_seasons)


def is_approvable(group: LeagueGroup, match: Match, nonparticipant_keys: set[EntryKey]) -> bool:
    return match.is_pending and not (
        match.is_under_review
        or is_organizer_involved(group, match)
        or requires_confirmer(match, nonparticipant_keys)
    )


def load_nonparticipant_keys(season_ids: Collection[UUID]) -> set[EntryKey]:
    """Return the (season id, user id) pairs of the entries whose player has not taken part."""
    rows = db.session.execute(_select_nonparticipant_keys(), {"season_ids": list(season_ids)})
    return {(season_id, user_id) for season_id, user_id in rows}


def requires_confirmer(match: Match, nonparticipant_keys: set[EntryKey]) -> bool:
    """Whether the confirmer has agreed neither to the league nor, as a challenge, to `match`.

    Otherwise an organizer could add any player and approve an accomplice's wins against them.
    """
    is_nonparticipant = (match.league_season_id, match.confirmer_id) in nonparticipant_keys
    return is_nonparticipant and match.scheduled_at is None


@cache
def _select_unresolved_matches() -> Select[Match]:
    is_in_seasons = build_id_condition(Match.league_season_id, "season_ids")
    return (
        select(Match)
        .where(is_in_seasons, Match.status.in_(UNRESOLVED_STATUSES))
        .options(*MATCH_LOAD_OPTIONS)
        .order_by(Match.played_at)
    )


@cache
def _select_nonparticipant_keys() -> Select[UUID, UUID]:
    return select(SeasonEntry.season_id, SeasonEntry.user_id).where(
        build_id_condition(SeasonEntry.season_id, "season_ids"), ~SeasonEntry.has_participated
    )
