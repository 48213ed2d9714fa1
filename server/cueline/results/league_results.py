"""League rules applied to a new result. The caller has locked the season and both players."""

from dataclasses import replace
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.invites.models import Invite
from cueline.leagues.errors import GAME_TYPE_MISMATCH
from cueline.leagues.models import Season
from cueline.leagues.points import find_friendly_reason
from cueline.matches.models import Match
from cueline.matches.queries import build_pair_condition
from cueline.matches.scheduling import select_scheduled_matches_for_update
from cueline.results.entries import ResultEntry


def apply_league_rules(
    entry: ResultEntry, season: Season | None, scheduled_match: Match | None
) -> tuple[ResultEntry, Match | None]:
    """Return the entry to store and the scheduled row that it fills.

    A result that fails the rules becomes a friendly with a reason. One that counts fills the pair's
    accepted challenge, even if the reporter did not name it.
    """
    if season is None:
        return entry, scheduled_match
    if entry.game_type is not season.group.game_type:
        raise RefusalError(GAME_TYPE_MISMATCH)
    match_to_fill = scheduled_match or lock_accepted_challenge(entry)
    friendly_reason = find_friendly_reason(
        season,
        entry.player_ids,
        entry.played_at,
        is_challenge=match_to_fill is not None and match_to_fill.league_season_id == season.id,
    )
    if friendly_reason is None:
        return entry, match_to_fill
    return replace(entry, league_season_id=None, friendly_reason=friendly_reason), scheduled_match


def lock_accepted_challenge(entry: ResultEntry) -> Match | None:
    """Return the pair's earliest accepted challenge in the season of `entry`."""
    parameters = {
        "player_id": entry.player_a_id,
        "opponent_id": entry.player_b_id,
        "season_id": entry.league_season_id,
    }
    matches = db.session.scalars(_select_accepted_challenges(), parameters)
    return min(matches, key=lambda match: match.played_at, default=None)


def find_challenge_season_id(match: Match) -> UUID | None:
    """Return the season of the invite that scheduled `match`, which a report may have changed."""
    return db.session.scalar(select(Invite.league_season_id).where(Invite.match_id == match.id))


@cache
def _select_accepted_challenges() -> Select[Match]:
    return select_scheduled_matches_for_update(
        build_pair_condition(bindparam("player_id"), bindparam("opponent_id")),
        Match.league_season_id == bindparam("season_id"),
    )
