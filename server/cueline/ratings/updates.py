"""Rating of one match. The caller of a function that writes holds the result locks."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import build_id_condition, db
from cueline.matches.models import Match
from cueline.matches.queries import build_pair_condition
from cueline.ratings.history import build_rating_values, find_historic_state
from cueline.ratings.models import Rating
from cueline.ratings.service import build_initial_rating
from cueline.rules.eligibility import PAIR_WINDOW, UnratedReason, find_unrated_reason
from cueline.rules.elo import RatingState, calculate_deltas, create_state
from cueline.rules.game_types import GameType
from cueline.rules.replay import RatedMatch


@dataclass(frozen=True)
class RatingProjection:
    """The effect that confirming a match now would have."""

    unrated_reason: UnratedReason | None
    rating_delta_a: int | None = None
    rating_delta_b: int | None = None


@cache
def select_pair_rated_times() -> Select[datetime]:
    return select(Match.played_at).where(
        build_pair_condition(bindparam("player_id"), bindparam("opponent_id")),
        Match.played_at.between(bindparam("start"), bindparam("end")),
        Match.rated,
    )


def find_pair_unrated_reason(
    players: tuple[User, User], played_at: datetime, reported_at: datetime | None = None
) -> UnratedReason | None:
    """Return why one more match of `players` would be unrated. `reported_at` defaults to now."""
    pair_rated_times = db.session.scalars(
        select_pair_rated_times(),
        {
            "player_id": players[0].id,
            "opponent_id": players[1].id,
            "start": played_at - PAIR_WINDOW,
            "end": played_at + PAIR_WINDOW,
        },
    )
    return find_unrated_reason(
        played_at=played_at,
        reported_at=reported_at or get_current_time(),
        account_creation_times=[player.created_at for player in players],
        pair_rated_times=pair_rated_times,
    )


@cache
def select_fresh_ratings() -> Select[Rating]:
    return (
        select(Rating)
        .where(
            Rating.game_type == bindparam("game_type"),
            build_id_condition(Rating.user_id, "user_ids"),
        )
        .execution_options(populate_existing=True)
    )


def load_ratings(game_type: GameType, user_ids: Sequence[UUID]) -> dict[UUID, Rating]:
    parameters = {"game_type": game_type, "user_ids": list(user_ids)}
    return {
        rating.user_id: rating for rating in db.session.scalars(select_fresh_ratings(), parameters)
    }


def get_current_states(game_type: GameType, user_ids: Sequence[UUID]) -> list[RatingState]:
    """Return the users' states. That of a purged user, who has no row, comes from their matches."""
    ratings = load_ratings(game_type, user_ids)
    return [
        create_state(ratings[user_id].value, ratings[user_id].rated_matches)
        if user_id in ratings
        else find_historic_state(game_type, user_id)
        for user_id in user_ids
    ]


def project_ratings(match: Match) -> RatingProjection:
    unrated_reason = find_pair_unrated_reason(match.players, match.played_at, match.reported_at)
    if unrated_reason is not None:
        return RatingProjection(unrated_reason)
    state_a, state_b = get_current_states(match.game_type, match.player_ids)
    return RatingProjection(
        None, *calculate_deltas(state_a, state_b, is_won_by_a=match.is_won_by_a)
    )


def rate_match(match: Match, sequence: int, states: Sequence[RatingState]) -> RatedMatch:
    """Return `match` as rated at `sequence` from the `states` of player A and player B."""
    state_a, state_b = states
    delta_a, delta_b = calculate_deltas(state_a, state_b, is_won_by_a=match.is_won_by_a)
    id_a, id_b = match.player_ids
    return RatedMatch(sequence, id_a, id_b, match.is_won_by_a, state_a, state_b, delta_a, delta_b)


def add_rated_match(match: Match, rated_match: RatedMatch) -> list[Rating]:
    """Store `rated_match` in `match`, count it, and return the ratings, whose values are stale."""
    for name, value in build_rating_values(rated_match).items():
        setattr(match, name, value)
    match.rated = True
    return change_rated_counts(match, 1)


def update_ratings(match: Match, sequence: int) -> None:
    """Decide whether `match`, the newest confirmed match, is rated, and apply its deltas."""
    # The check constraints of a confirmed match hold only once its rating columns are set.
    with db.session.no_autoflush:
        unrated_reason = find_pair_unrated_reason(match.players, match.played_at, match.reported_at)
        match.unrated_reason = unrated_reason
        if unrated_reason is not None:
            return
        states = get_current_states(match.game_type, match.player_ids)
    rated_match = rate_match(match, sequence, states)
    states_after = rated_match.get_states_after()
    for rating in add_rated_match(match, rated_match):
        rating.value = states_after[rating.user_id].rating


def remove_rated_match(match: Match) -> None:
    """Clear the rating values of `match` and uncount it. The players' values are stale."""
    match.rated = False
    match.rating_before_a = match.rated_count_before_a = match.rating_delta_a = None
    match.rating_before_b = match.rated_count_before_b = match.rating_delta_b = None
    change_rated_counts(match, -1)


@cache
def select_other_rated_match() -> Select[UUID]:
    return (
        select(Match.id)
        .where(
            build_pair_condition(bindparam("player_a_id"), bindparam("player_b_id")),
            Match.game_type == bindparam("game_type"),
            Match.rated,
            Match.id != bindparam("match_id"),
        )
        .limit(1)
    )


def change_rated_counts(match: Match, change: int) -> list[Rating]:
    """Add `change` to both players' counts, and return their ratings."""
    parameters = {
        "player_a_id": match.player_a_id,
        "player_b_id": match.player_b_id,
        "game_type": match.game_type,
        "match_id": match.id,
    }
    opponent_count_change = (
        0 if db.session.scalar(select_other_rated_match(), parameters) else change
    )
    ratings = load_ratings(match.game_type, match.player_ids)
    for player in match.players:
        if player.id not in ratings and not player.is_deleted:
            ratings[player.id] = build_initial_rating(player.id, match.game_type)
            db.session.add(ratings[player.id])
    for rating in ratings.values():
        rating.rated_matches += change
        rating.rated_opponent_count += opponent_count_change
    return list(ratings.values())


def store_final_states(game_type: GameType, states: Mapping[UUID, RatingState]) -> None:
    for user_id, rating in load_ratings(game_type, list(states)).items():
        rating.value = states[user_id].rating
