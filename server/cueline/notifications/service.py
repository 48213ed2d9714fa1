"""Creation of notifications: an inbox row, and a push unless the category is muted."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass
from functools import cache, partial
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, bindparam, select

from cueline.accounts.models import User
from cueline.core.database import build_id_condition, db
from cueline.core.localization import Language, LocalizedText
from cueline.core.realtime import publish_change
from cueline.core.services import PushMessage, get_services
from cueline.core.transaction import Transaction
from cueline.notifications.models import MutedCategory, Notification, NotificationCategory

ACTOR_PLACEHOLDER = "{actor}"
LINK_PREFIX = "cueline://"


@dataclass(frozen=True)
class NotificationTemplate:
    """Text of one kind of notification. `{actor}` stands for a player's current name."""

    category: NotificationCategory
    title: LocalizedText
    body: LocalizedText


def notify_user(
    transaction: Transaction,
    recipient: User,
    template: NotificationTemplate,
    path: str,
    actor: User | None = None,
    **values: object,
) -> None:
    """Notify `recipient`. A tap opens the deep link `path`, such as `invites/<id>`."""
    notify_users(transaction, [recipient], template, path, actor, **values)


def notify_users(
    transaction: Transaction,
    recipients: Sequence[User],
    template: NotificationTemplate,
    path: str,
    actor: User | None = None,
    **values: object,
) -> None:
    """Send one notification to all `recipients`, with a constant number of queries."""
    notify_each_user(transaction, dict.fromkeys(recipients, values), template, path, actor)


def notify_each_user(
    transaction: Transaction,
    values_by_recipient: Mapping[User, Mapping[str, object]],
    template: NotificationTemplate,
    path: str,
    actor: User | None = None,
) -> None:
    """Like `notify_users`, with placeholder values of each recipient's own."""
    recipient_by_id = {user.id: user for user in values_by_recipient if not user.is_deleted}
    if not recipient_by_id:
        return
    parameters = {"user_ids": list(recipient_by_id), "category": template.category}
    muted_user_ids = set(db.session.scalars(select_muted_user_ids(), parameters))
    for recipient in recipient_by_id.values():
        values = values_by_recipient[recipient]
        notification = Notification(
            id=uuid4(),
            user_id=recipient.id,
            actor=actor,
            category=template.category,
            titles=asdict(template.title.fill(actor=ACTOR_PLACEHOLDER, **values)),
            bodies=asdict(template.body.fill(actor=ACTOR_PLACEHOLDER, **values)),
            link=LINK_PREFIX + path,
        )
        db.session.add(notification)
        if recipient.id not in muted_user_ids:
            message = build_push_message(notification, recipient.language)
            transaction.run_after_commit(partial(get_services().push_sender.send, message))
    publish_change(transaction, recipient_by_id, "notifications", "home")


@cache
def select_muted_user_ids() -> Select[UUID]:
    """Without a flush, so that the inbox rows of consecutive calls are inserted together."""
    return (
        select(MutedCategory.user_id)
        .where(
            build_id_condition(MutedCategory.user_id, "user_ids"),
            MutedCategory.category == bindparam("category"),
        )
        .execution_options(autoflush=False)
    )


def build_push_message(notification: Notification, language: Language) -> PushMessage:
    return PushMessage(
        notification_id=notification.id,
        user_id=notification.user_id,
        category=notification.category,
        title=render_text(notification.titles, notification.actor, language),
        body=render_text(notification.bodies, notification.actor, language),
        link=notification.link,
    )


def render_text(text_by_language: dict[str, Any], actor: User | None, language: Language) -> str:
    text: str = text_by_language[language]
    if actor is None:
        return text
    return text.replace(ACTOR_PLACEHOLDER, actor.get_public_name(language))
