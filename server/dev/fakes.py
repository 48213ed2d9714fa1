"""In-memory services, for tests and the seed."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from cueline.core.services import MailMessage, PushMessage, Services


@dataclass(frozen=True)
class PublishedEvent:
    name: str
    payload: Any
    rooms: Sequence[str]


class FakeMailSender:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send(self, message: MailMessage) -> None:
        self.messages.append(message)


class FakePushSender:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    def send(self, message: PushMessage) -> None:
        self.messages.append(message)


class FakeEventPublisher:
    def __init__(self) -> None:
        self.events: list[PublishedEvent] = []

    def publish(self, event: str, payload: Any, rooms: Sequence[str]) -> None:
        self.events.append(PublishedEvent(event, payload, rooms))

    def get_payloads(self, event: str, room: str) -> list[Any]:
        return [item.payload for item in self.events if item.name == event and room in item.rooms]


class FakePhotoStorage:
    def __init__(self) -> None:
        self.content_by_key: dict[str, bytes] = {}

    def save(self, key: str, content: bytes) -> None:
        self.content_by_key[key] = content

    def load(self, key: str) -> bytes | None:
        return self.content_by_key.get(key)

    def delete(self, key: str) -> None:
        self.content_by_key.pop(key, None)


def create_fake_services() -> Services:
    return Services(FakeMailSender(), FakePushSender(), FakeEventPublisher(), FakePhotoStorage())
