"""Locks of result writes.

Every transaction takes them in this order, which rules out deadlocks: the advisory lock, the season
or tournament row, the user rows by id, the match rows by id. Locked rows are reloaded, so the
caller checks their status afterwards.
"""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Select, select

from cueline.accounts.users import lock_users
from cueline.core.database import build_id_condition, db, lock_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.results_lock import lock_results
from cueline.leagues.models import Season
from cueline.matches.models import Match
from cueline.tournaments.access import lock_parent_tournament
from cueline.tournaments.bracket_models import TournamentMatch


def lock_event(
    league_season_id: UUID | None, tournament_match_id: UUID | None
) -> tuple[Season | None, TournamentMatch | None]:
    """Lock the season or the tournament of a match, and return its season and its bracket row."""
    season = lock_row(Season, league_season_id) if league_season_id else None
    row = lock_parent_tournament(tournament_match_id) if tournament_match_id else None
    return season, row


@cache
def select_matches() -> Select[Match]:
    return select(Match).where(build_id_condition(Match.id, "match_ids")).order_by(Match.id)


@cache
def select_locked_matches() -> Select[Match]:
    return (
        select_matches().with_for_update(key_share=True).execution_options(populate_existing=True)
    )


def lock_matches(match_ids: Collection[UUID], *, is_replay: bool = False) -> list[Match]:
    """Take every lock that a write to the matches needs, or refuse with 404."""
    lock_results(is_replay=is_replay)
    parameters = {"match_ids": list(match_ids)}
    matches = db.session.scalars(select_matches(), parameters).all()
    if len(matches) != len(set(match_ids)):
        raise RefusalError(NOT_FOUND)
    # Changes to a league take no advisory lock, and lock its seasons in the order of their ids.
    for season_id in sorted(
        {match.league_season_id for match in matches if match.league_season_id}
    ):
        lock_row(Season, season_id)
    for match in matches:
        if match.tournament_match_id is not None:
            lock_parent_tournament(match.tournament_match_id)
    users = lock_users({player_id for match in matches for player_id in match.player_ids})
    matches = db.session.scalars(select_locked_matches(), parameters).all()
    for match in matches:
        match.player_a, match.player_b = users[match.player_a_id], users[match.player_b_id]
    return list(matches)


def lock_match(match_id: UUID, *, is_replay: bool = False) -> Match:
    return lock_matches([match_id], is_replay=is_replay)[0]
