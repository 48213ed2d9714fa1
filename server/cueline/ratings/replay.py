"""Replays after a void or a restore. They are planned by reading only, so a preview is exact."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from cueline.matches.models import Match
from cueline.ratings.history import (
    find_historic_state,
    iterate_player_matches,
    list_rated_matches,
    store_corrected_matches,
)
from cueline.ratings.updates import load_ratings, rate_match, store_final_states
from cueline.rules.game_types import GameType
from cueline.rules.replay import Divergence, RatedMatch, ReplayResult, replay_ratings


@dataclass(frozen=True)
class RatingChange:
    user_id: UUID
    game_type: GameType
    rating_before: int
    rating_after: int


@dataclass(frozen=True)
class ReplayPlan:
    game_type: GameType
    result: ReplayResult
    rating_changes: list[RatingChange]

    @property
    def affected_user_ids(self) -> set[UUID]:
        """The users whose current rating or any stored match changes."""
        return set(self.result.final_states).union(
            *((match.player_a_id, match.player_b_id) for match in self.result.changed_matches)
        )


def plan_removal(matches: Sequence[Match]) -> list[ReplayPlan]:
    """Plan one replay for each game type in which `matches` include a rated match."""
    match_ids = [match.id for match in matches]
    game_types = sorted({match.game_type for match in matches if match.rated})
    return [plan_game_type_removal(game_type, match_ids) for game_type in game_types]


def plan_game_type_removal(game_type: GameType, match_ids: Sequence[UUID]) -> ReplayPlan:
    removed = {match.sequence: match for match in list_rated_matches(game_type, match_ids)}

    def iterate_remaining_matches(player_id: UUID, after_sequence: int) -> Iterator[RatedMatch]:
        matches = iterate_player_matches(game_type, player_id, after_sequence)
        return (match for match in matches if match.sequence not in removed)

    divergences = [
        Divergence(match.sequence, match.get_states_before()) for match in removed.values()
    ]
    return build_plan(game_type, replay_ratings(divergences, iterate_remaining_matches))


def plan_insertion(match: Match, sequence: int) -> tuple[RatedMatch, ReplayPlan]:
    """Rate `match` as if it had been confirmed at `sequence`, and plan the replay after it."""
    game_type = match.game_type
    states = [find_historic_state(game_type, user_id, sequence) for user_id in match.player_ids]
    rated_match = rate_match(match, sequence, states)
    divergence = Divergence(sequence, rated_match.get_states_after())
    result = replay_ratings([divergence], partial(iterate_player_matches, game_type))
    return rated_match, build_plan(game_type, result)


def build_plan(game_type: GameType, result: ReplayResult) -> ReplayPlan:
    states = result.final_states
    rating_changes = [
        RatingChange(user_id, game_type, rating.value, states[user_id].rating)
        for user_id, rating in load_ratings(game_type, list(states)).items()
        if rating.value != states[user_id].rating
    ]
    return ReplayPlan(game_type, result, rating_changes)


def apply_plan(plan: ReplayPlan) -> None:
    """Store the replay. The caller has held the exclusive result lock since planning it."""
    store_corrected_matches(plan.result.changed_matches)
    store_final_states(plan.game_type, plan.result.final_states)
