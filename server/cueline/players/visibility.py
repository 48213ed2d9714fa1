from uuid import UUID

from cueline.accounts.blocks import is_pair_blocked
from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText

PLAYER_NOT_FOUND = Refusal(
    "player_not_found",
    404,
    LocalizedText(en="We couldn’t find this player.", ru="Не удалось найти этого игрока."),
)


def get_visible_player(viewer: User, player_id: UUID) -> User:
    """Return the player. A block gets the refusal of a deleted account, so it is not disclosed."""
    player = db.session.get(User, player_id)
    if player is None or player.is_deleted or is_pair_blocked(viewer.id, player_id):
        raise RefusalError(PLAYER_NOT_FOUND)
    return player
