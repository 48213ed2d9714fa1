"""The rating points that a match would move, before it is reported."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from cueline.accounts.models import User
from cueline.accounts.users import get_visible_user
from cueline.core.clock import get_current_time
from cueline.core.errors import RefusalError
from cueline.matches.models import Match
from cueline.matches.queries import HeadToHead, get_head_to_head
from cueline.ratings.updates import find_pair_unrated_reason, get_current_states
from cueline.results.errors import OWN_OPPONENT
from cueline.rules.eligibility import UnratedReason
from cueline.rules.elo import RatingState, calculate_delta, calculate_expected_score
from cueline.rules.game_types import GameType


@dataclass(frozen=True)
class PlayerStakes:
    rating: int
    win_delta: int | None = None
    loss_delta: int | None = None


@dataclass(frozen=True)
class MatchStakes:
    player: PlayerStakes
    opponent: PlayerStakes
    win_probability: float
    unrated_reason: UnratedReason | None
    head_to_head: HeadToHead


def calculate_stakes(
    player: User, opponent_id: UUID, game_type: GameType, played_at: datetime | None
) -> MatchStakes:
    if opponent_id == player.id:
        raise RefusalError(OWN_OPPONENT)
    opponent = get_visible_user(opponent_id)
    current_time = get_current_time()
    unrated_reason = find_pair_unrated_reason(
        (player, opponent), min(played_at or current_time, current_time)
    )
    state, opponent_state = get_current_states(game_type, [player.id, opponent_id])
    is_rated = unrated_reason is None
    return MatchStakes(
        player=calculate_player_stakes(state, opponent_state.rating, is_rated=is_rated),
        opponent=calculate_player_stakes(opponent_state, state.rating, is_rated=is_rated),
        win_probability=calculate_expected_score(state.rating, opponent_state.rating),
        unrated_reason=unrated_reason,
        head_to_head=get_head_to_head(player.id, opponent_id, Match.game_type == game_type),
    )


def calculate_player_stakes(
    state: RatingState, opponent_rating: int, *, is_rated: bool
) -> PlayerStakes:
    if not is_rated:
        return PlayerStakes(state.rating)
    return PlayerStakes(
        state.rating,
        win_delta=calculate_delta(state, opponent_rating, is_winner=True),
        loss_delta=calculate_delta(state, opponent_rating, is_winner=False),
    )
