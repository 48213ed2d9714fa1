"""A player's profile as one viewer sees it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.models import User
from cueline.achievements.models import UserAchievement
from cueline.achievements.service import list_earned_achievements
from cueline.core.pagination import PageQuery
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import HeadToHead, build_history_query, get_head_to_head_by_game_type
from cueline.matches.records import MatchRecord
from cueline.players.cards import VIEWER_ID, PlayerCard, fetch_player_cards
from cueline.players.follows import count_followers
from cueline.players.rankings import get_city_positions
from cueline.players.visibility import get_visible_player
from cueline.ratings.service import list_ratings
from cueline.rules.elo import calculate_expected_score
from cueline.rules.game_types import GameType
from cueline.stats.trend import fetch_recent_trends

RECENT_MATCH_COUNT = 5


@dataclass(frozen=True)
class Matchup:
    """The viewer against the player in one game type, from the viewer's side."""

    viewer_rating: int
    win_probability: float
    head_to_head: HeadToHead


@dataclass(frozen=True)
class GameProfile:
    game_type: GameType
    rating: int
    rated_matches: int
    city_position: int | None
    trend: list[int]
    matchup: Matchup | None
    """None on the viewer's own profile."""


@dataclass
class PlayerProfile(PlayerCard):
    created_at: datetime
    is_active: bool
    follower_count: int
    games: Sequence[GameProfile]
    achievements: Sequence[UserAchievement]
    recent_matches: Sequence[MatchRecord]


def get_player_profile(viewer: User, player_id: UUID) -> PlayerProfile:
    player = get_visible_player(viewer, player_id)
    (card,) = fetch_player_cards(viewer, [player.id])
    trends = fetch_recent_trends(player.id)
    position_by_game_type = get_city_positions(player)
    matchup_by_game_type = {} if player.id == viewer.id else load_matchups(viewer, card)
    games = [
        GameProfile(
            game_type=rating.game_type,
            rating=rating.value,
            rated_matches=rating.rated_matches,
            city_position=position_by_game_type.get(rating.game_type),
            trend=trends.get(rating.game_type, []),
            matchup=matchup_by_game_type.get(rating.game_type),
        )
        for rating in card.ratings
    ]
    return PlayerProfile(
        **vars(card),
        created_at=player.created_at,
        is_active=player.is_active,
        follower_count=count_followers(player.id),
        games=games,
        achievements=list_earned_achievements(player.id),
        recent_matches=list_recent_matches(viewer, player),
    )


@cache
def build_recent_match_query() -> PageQuery[MatchRecord]:
    hidden_ids = select_hidden_user_ids(VIEWER_ID)
    return build_history_query(
        Match.status == MatchStatus.CONFIRMED,
        Match.player_a_id.not_in(hidden_ids),
        Match.player_b_id.not_in(hidden_ids),
    )


def list_recent_matches(viewer: User, player: User) -> Sequence[MatchRecord]:
    """Return the player's newest confirmed matches against opponents whom no block hides."""
    parameters = {"viewer_id": viewer.id, "player_id": player.id}
    return build_recent_match_query().fetch(None, RECENT_MATCH_COUNT, parameters).items


def load_matchups(viewer: User, player: PlayerCard) -> dict[GameType, Matchup]:
    head_to_head_by_game_type = get_head_to_head_by_game_type(viewer.id, player.id)
    return {
        rating.game_type: Matchup(
            viewer_rating=viewer_rating.value,
            win_probability=calculate_expected_score(viewer_rating.value, rating.value),
            head_to_head=head_to_head_by_game_type[rating.game_type],
        )
        for rating, viewer_rating in zip(player.ratings, list_ratings(viewer.id), strict=True)
    }
