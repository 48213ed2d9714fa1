from zoneinfo import ZoneInfo

from cueline.accounts.models import User
from cueline.core.game_names import GAME_TYPE_NAMES
from cueline.core.localization import LocalizedText
from cueline.core.transaction import Transaction
from cueline.invites.models import Invite
from cueline.notifications.models import NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_user

PROPOSAL = LocalizedText(en="{game} · {time:%a %-d %b, %H:%M}", ru="{game} · {time:%d.%m, %H:%M}")


def create_template(*, en: str, ru: str) -> NotificationTemplate:
    return NotificationTemplate(NotificationCategory.INVITES, LocalizedText(en=en, ru=ru), PROPOSAL)


INVITED = create_template(en="{actor} invites you to play", ru="{actor} приглашает вас сыграть")
CHALLENGED = create_template(
    en="{actor} challenges you in the league", ru="{actor} вызывает вас на матч лиги"
)
COUNTERED = create_template(en="{actor} sent a counter-offer", ru="{actor} предлагает иначе")
ACCEPTED = create_template(en="{actor} accepted your invite", ru="{actor} принимает приглашение")
DECLINED = create_template(en="{actor} declined your invite", ru="{actor} отклоняет приглашение")
CANCELLED = create_template(en="{actor} cancelled the invite", ru="{actor} отменяет приглашение")
EXPIRED = create_template(
    en="Your invite to {actor} has expired", ru="Приглашение осталось без ответа: {actor}"
)


def notify_player(
    transaction: Transaction, invite: Invite, player: User, template: NotificationTemplate
) -> None:
    """Notify one side of `invite`, with the proposed time in the time zone of their city."""
    if player.is_deleted:
        return
    notify_user(
        transaction,
        player,
        template,
        f"invites/{invite.id}",
        invite.recipient if player.id == invite.from_id else invite.sender,
        game=GAME_TYPE_NAMES[invite.game_type],
        time=invite.proposed_at.astimezone(ZoneInfo(player.city.time_zone)),
    )
