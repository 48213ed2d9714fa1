from datetime import timedelta

from cueline.core.clock import get_current_time
from cueline.core.transaction import open_transaction
from cueline.invites import service as invite_service
from cueline.rules.game_types import GameType


def create_invite(
    sender, recipient, *, game_type=GameType.POOL, lead_time=timedelta(days=1), club=None
):
    proposal = invite_service.Proposal(get_current_time() + lead_time, club and club.id)
    with open_transaction() as transaction:
        return invite_service.create_invite(transaction, sender, recipient.id, game_type, proposal)
