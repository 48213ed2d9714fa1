from cueline.accounts.authentication import get_current_user
from cueline.core.blueprint import Blueprint
from cueline.rules.game_types import GameType
from cueline.stats.schemas import StatsQuerySchema, StatsSchema
from cueline.stats.service import Stats, calculate_stats

blueprint = Blueprint("stats", __name__)


@blueprint.get("/me/stats")
@blueprint.query(StatsQuerySchema)
@blueprint.response(200, StatsSchema)
def get_stats(game_type: GameType) -> Stats:
    """Return the caller's statistics in one game type, with the trend of every range."""
    return calculate_stats(get_current_user(), game_type)
