"""Follows, a block, and invites in every state that the screens show."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from cueline.clubs.models import Club
from cueline.core.database import db
from cueline.invites import service as invites
from cueline.invites.models import Invite
from cueline.players.blocking import block_player
from cueline.players.follows import follow_player
from cueline.rules.game_types import GameType
from dev.seed.context import SeedContext

FOLLOWEES_BY_FOLLOWER = {
    "mira": ["ivan", "ana", "tom", "zoe", "yuki"],
    "tom": ["mira", "ivan", "joe"],
    "olga": ["ivan", "tom", "lena"],
    "lena": ["mira", "ivan", "tom"],
    "rui": ["ivan", "ana", "tom"],
}


def seed_social(context: SeedContext) -> None:
    seed_follows(context)
    seed_invites(context)


def seed_follows(context: SeedContext) -> None:
    users = context.users
    for index, (follower, followees) in enumerate(FOLLOWEES_BY_FOLLOWER.items()):
        with context.open_past_transaction(timedelta(days=9 - index)) as transaction:
            for followee in followees:
                follow_player(transaction, users[follower], users[followee].id)
    with context.open_past_transaction(timedelta(days=1)) as transaction:
        block_player(transaction, users["mira"], users["reece"].id)


def seed_invites(context: SeedContext) -> None:
    users = context.users
    declined_invite = send_invite(context, "mira", "callum", GameType.POOL, day_offset=4)
    accepted_invite = send_invite(context, "mira", "ivan", GameType.POOL, day_offset=1)
    countered_invite = send_invite(context, "mira", "priya", GameType.SNOOKER, day_offset=2)
    send_invite(context, "mira", "zoe", GameType.PYRAMID, day_offset=5)
    send_invite(context, "olga", "tom", GameType.PYRAMID, day_offset=2)
    with context.open_past_transaction(timedelta(hours=3)) as transaction:
        invites.decline_invite(transaction, users["callum"], declined_invite.id)
        invites.accept_invite(transaction, users["ivan"], accepted_invite.id)
    with context.open_past_transaction(timedelta(minutes=40)) as transaction:
        proposal = build_proposal(context, day_offset=3)
        invites.counter_invite(transaction, users["priya"], countered_invite.id, proposal)


def send_invite(
    context: SeedContext, sender: str, recipient: str, game_type: GameType, day_offset: int
) -> Invite:
    proposal = build_proposal(context, day_offset)
    with context.open_past_transaction(timedelta(hours=6)) as transaction:
        return invites.create_invite(
            transaction, context.users[sender], context.users[recipient].id, game_type, proposal
        )


def build_proposal(context: SeedContext, day_offset: int) -> invites.Proposal:
    """Propose 19:30 local time, `day_offset` days from today, at the city's largest club."""
    city = context.users["mira"].city
    local_time = context.current_time.astimezone(ZoneInfo(city.time_zone))
    club_id = db.session.scalar(
        select(Club.id)
        .where(Club.city_id == city.id, Club.approved)
        .order_by(Club.tables.desc().nulls_last())
        .limit(1)
    )
    evening = local_time.replace(hour=19, minute=30, second=0, microsecond=0)
    return invites.Proposal(evening + timedelta(days=day_offset), club_id)
