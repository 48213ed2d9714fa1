from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.accounts.models import User
from cueline.accounts.schemas import PlayerSummarySchema
from cueline.core.blueprint import Blueprint
from cueline.core.pagination import Page, PageQuerySchema, build_page_schema
from cueline.core.transaction import open_transaction
from cueline.players import (
    blocking,
    follows,
    opponents,
    profile,
    rankings,
    schemas,
    search,
    suggestions,
)
from cueline.players.cards import PlayerCard
from cueline.rules.game_types import GameType

player_blueprint = Blueprint("players", __name__, url_prefix="/players")
ranking_blueprint = Blueprint("rankings", __name__, url_prefix="/rankings")

PlayerCardPageSchema = build_page_schema(schemas.PlayerCardSchema)


@player_blueprint.get("")
@player_blueprint.query(schemas.PlayerSearchQuerySchema)
@player_blueprint.response(200, PlayerCardPageSchema)
def search_players(
    query: str,
    similar_rating_in: GameType | None,
    followed_only: bool,
    cursor: str | None,
    limit: int,
) -> Page[PlayerCard]:
    """Find other active players by name or city; without `query`, those of the caller's city.

    `similarRatingIn` keeps players within 100 points of the caller in that game type.
    `followedOnly` keeps the players whom the caller follows, in any city.
    """
    criteria = search.SearchCriteria(query, similar_rating_in, followed_only)
    return search.search_players(get_current_user(), criteria, cursor, limit)


@player_blueprint.get("/suggested")
@player_blueprint.query(schemas.GameTypeQuerySchema)
@player_blueprint.response(200, PlayerCardPageSchema)
def list_suggested_opponents(game_type: GameType) -> Page[PlayerCard]:
    """List the players nearby whose rating is closest to the caller's."""
    return Page(suggestions.list_suggested_opponents(get_current_user(), game_type))


@player_blueprint.get("/opponents")
@player_blueprint.response(200, PlayerCardPageSchema)
def list_known_opponents() -> Page[PlayerCard]:
    """List recent opponents, followed players and fellow entrants, for search while offline."""
    return Page(opponents.list_known_opponents(get_current_user()))


@player_blueprint.get("/blocked")
@player_blueprint.query(PageQuerySchema)
@player_blueprint.response(200, build_page_schema(PlayerSummarySchema))
def list_blocked_players(cursor: str | None, limit: int) -> Page[User]:
    """List the players whom the caller has blocked, most recent first."""
    return blocking.fetch_blocked_players(get_current_user(), cursor, limit)


@player_blueprint.get("/<uuid:player_id>")
@player_blueprint.response(200, schemas.PlayerProfileSchema)
def get_player(player_id: UUID) -> profile.PlayerProfile:
    """Return a profile, with the caller's head-to-head record and chance of winning."""
    return profile.get_player_profile(get_current_user(), player_id)


@player_blueprint.put("/<uuid:player_id>/follow")
@player_blueprint.response(204)
def follow_player(player_id: UUID) -> None:
    """Follow the player."""
    with open_transaction() as transaction:
        follows.follow_player(transaction, get_current_user(), player_id)


@player_blueprint.delete("/<uuid:player_id>/follow")
@player_blueprint.response(204)
def unfollow_player(player_id: UUID) -> None:
    """Stop following the player."""
    with open_transaction() as transaction:
        follows.unfollow_player(transaction, get_current_user().id, player_id)


@player_blueprint.put("/<uuid:player_id>/block")
@player_blueprint.response(204)
def block_player(player_id: UUID) -> None:
    """Block the player, which ends the pair's follows, friendly invites and friendlies."""
    with open_transaction() as transaction:
        blocking.block_player(transaction, get_current_user(), player_id)


@player_blueprint.delete("/<uuid:player_id>/block")
@player_blueprint.response(204)
def unblock_player(player_id: UUID) -> None:
    """Remove the caller's block of the player."""
    with open_transaction() as transaction:
        blocking.unblock_player(transaction, get_current_user(), player_id)


@ranking_blueprint.get("")
@ranking_blueprint.query(schemas.RankingPageQuerySchema)
@ranking_blueprint.response(200, build_page_schema(schemas.RankingEntrySchema))
def list_rankings(
    game_type: GameType, scope: rankings.RankingScope, cursor: str | None, limit: int
) -> Page[rankings.RankingEntry]:
    """List the ranked players of the caller's city or region, best first."""
    return rankings.fetch_ranking(get_current_user(), game_type, scope, cursor, limit)


@ranking_blueprint.get("/standing")
@ranking_blueprint.query(schemas.RankingQuerySchema)
@ranking_blueprint.response(200, schemas.RankingStandingSchema)
def get_ranking_standing(
    game_type: GameType, scope: rankings.RankingScope
) -> rankings.RankingStanding:
    """Return the caller's position, or their progress towards being ranked."""
    return rankings.get_standing(get_current_user(), game_type, scope)
