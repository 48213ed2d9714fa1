from cueline.core.realtime import publish_change, publish_moderation_change
from cueline.core.transaction import Transaction
from cueline.matches.models import Match

MATCH_TAGS = ("matches", "home")
# A confirmed result also changes ratings, reputation and everything derived from them.
RESULT_TAGS = (
    *MATCH_TAGS,
    "account",
    "achievements",
    "players",
    "rankings",
    "reputation",
    "stats",
)


def publish_match_change(transaction: Transaction, match: Match) -> None:
    """Make the apps of the players and the reporter refetch `match` and the lists that show it."""
    user_ids = {*match.player_ids, match.reporter_id or match.player_a_id}
    publish_change(transaction, user_ids, *MATCH_TAGS)
    publish_case_change(transaction, match)


def publish_case_change(transaction: Transaction, match: Match) -> None:
    """Refresh the moderation queue if `match` is, or may have been, disputed or held."""
    is_held = any(player.is_under_suspension for player in match.players)
    if is_held or match.disputed_at is not None:
        publish_moderation_change(transaction)
