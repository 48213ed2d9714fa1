"""Interfaces of external systems. Each entry point passes its implementations to `create_app`."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID

from flask import current_app


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


@dataclass(frozen=True)
class PushMessage:
    notification_id: UUID
    user_id: UUID
    category: str
    title: str
    body: str
    link: str


class MailSender(Protocol):
    def send(self, message: MailMessage) -> None: ...


class PushSender(Protocol):
    def send(self, message: PushMessage) -> None: ...


class EventPublisher(Protocol):
    def publish(self, event: str, payload: Any, rooms: Sequence[str]) -> None: ...


class PhotoStorage(Protocol):
    def save(self, key: str, content: bytes) -> None: ...

    def load(self, key: str) -> bytes | None: ...

    def delete(self, key: str) -> None: ...


@dataclass(frozen=True)
class Services:
    mail_sender: MailSender
    push_sender: PushSender
    event_publisher: EventPublisher
    photo_storage: PhotoStorage


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
