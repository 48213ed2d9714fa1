"""Publishing of Socket.IO events. `accounts.sockets` handles the connections."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from cueline.core.message_queue import RedisMessageQueue
from cueline.core.services import get_services
from cueline.core.transaction import Transaction

MODERATOR_ROOM = "moderators"


class RedisEventPublisher:
    """`EventPublisher` that reaches the sockets of every API process, also from a worker."""

    def __init__(self, redis_url: str, channel: str) -> None:
        self._manager = RedisMessageQueue(redis_url, channel)

    def publish(self, event: str, payload: Any, rooms: Sequence[str]) -> None:
        self._manager.emit(event, payload, namespace="/", to=list(rooms))


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def publish_event(transaction: Transaction, event: str, payload: Any, *rooms: str) -> None:
    """Emit `event` with the JSON-serializable `payload` to `rooms` after the commit."""
    if rooms:
        publisher = get_services().event_publisher
        transaction.run_after_commit(lambda: publisher.publish(event, payload, rooms))


def publish_change(transaction: Transaction, user_ids: Iterable[UUID], *tags: str) -> None:
    """Tell the apps of `user_ids` to refetch the operations that have the OpenAPI `tags`."""
    publish_event(transaction, "data:changed", {"tags": list(tags)}, *map(get_user_room, user_ids))


def publish_moderation_change(transaction: Transaction) -> None:
    """Tell every moderator's app to refetch the queue, its cases and the audit log."""
    publish_event(transaction, "data:changed", {"tags": ["moderation"]}, MODERATOR_ROOM)
