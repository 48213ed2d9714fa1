from cueline.core.realtime import get_user_room
from cueline.core.services import EventPublisher, PushMessage


class SocketPushSender:
    """`PushSender` that emits `notification:new` to the user's room, so to running apps only."""

    def __init__(self, event_publisher: EventPublisher) -> None:
        self._event_publisher = event_publisher

    def send(self, message: PushMessage) -> None:
        payload = {
            "id": str(message.notification_id),
            "category": message.category,
            "title": message.title,
            "body": message.body,
            "link": message.link,
        }
        self._event_publisher.publish("notification:new", payload, [get_user_room(message.user_id)])
