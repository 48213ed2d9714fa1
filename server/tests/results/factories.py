from datetime import timedelta
from uuid import uuid4

from cueline.core.clock import get_current_time
from cueline.core.transaction import open_transaction
from cueline.matches.scheduling import schedule_match
from cueline.results import responses, voiding
from cueline.results.locks import lock_match, lock_matches
from cueline.results.reporting import ResultReport, report_match
from cueline.rules.game_types import GameType
from cueline.stats.tasks import renew_history_snapshot

DISPUTE_REASON = "I won this match, not my opponent."


def create_scheduled_match(player_a, player_b, **options):
    """`options` override the arguments of `schedule_match`."""
    defaults = {"game_type": GameType.POOL, "scheduled_at": get_current_time() + timedelta(days=1)}
    with open_transaction() as transaction:
        return schedule_match(
            transaction, player_a_id=player_a.id, player_b_id=player_b.id, **defaults | options
        )


def create_pending_match(reporter, opponent, **options):
    """Report a 5-3 win in Pool. `options` override the fields of `ResultReport`."""
    defaults = {
        "id": uuid4(),
        "game_type": GameType.POOL,
        "opponent_id": opponent.id,
        "frames_won": 5,
        "frames_lost": 3,
        "is_separate_match": True,
    }
    with open_transaction() as transaction:
        return report_match(transaction, reporter, ResultReport(**defaults | options))


def create_confirmed_match(reporter, opponent, **options):
    match = create_pending_match(reporter, opponent, **options)
    with open_transaction() as transaction:
        return responses.confirm_match(transaction, opponent, match.id)


def create_confirmed_matches(reporter, opponent, match_count, **options):
    return [create_confirmed_match(reporter, opponent, **options) for _ in range(match_count)]


def create_disputed_match(reporter, opponent, **options):
    match = create_pending_match(reporter, opponent, **options)
    with open_transaction() as transaction:
        return responses.dispute_match(transaction, opponent, match.id, DISPUTE_REASON)


def void_matches(*matches):
    with open_transaction() as transaction:
        locked_matches = lock_matches([match.id for match in matches], is_replay=True)
        voiding.void_matches(transaction, locked_matches, "This match was never played.")


def restore_match(match):
    with open_transaction() as transaction:
        voiding.restore_match(transaction, lock_match(match.id, is_replay=True))


def create_snapshots(*players):
    """Store a history snapshot of each player, however few their matches."""
    for player in players:
        with open_transaction() as transaction:
            renew_history_snapshot(transaction, player.id)


def build_report_body(opponent, **overrides):
    """Return the JSON body of `POST /matches` for a 5-3 win in Pool."""
    return {
        "id": str(uuid4()),
        "gameType": "pool",
        "opponentId": str(opponent.id),
        "framesWon": 5,
        "framesLost": 3,
    } | overrides
