"""Senders that record to Redis, where the API can read what the worker process sent."""

from dataclasses import asdict
from typing import Any

import orjson
from redis import Redis

from cueline.core.config import Config
from cueline.core.services import MailMessage, PushMessage, PushSender

MAX_RECORD_COUNT = 500
RECORD_LIFETIME_SECONDS = 3600


class Outbox:
    def __init__(self, config: Config, name: str) -> None:
        self._redis = Redis.from_url(config["REDIS_URL"])
        self._key = f"{config['REDIS_PREFIX']}outbox:{name}"

    def add_record(self, record: dict[str, Any]) -> None:
        pipeline = self._redis.pipeline()
        pipeline.lpush(self._key, orjson.dumps(record))
        pipeline.ltrim(self._key, 0, MAX_RECORD_COUNT - 1)
        pipeline.expire(self._key, RECORD_LIFETIME_SECONDS)
        pipeline.execute()

    def list_records(self) -> list[dict[str, Any]]:
        """Return the records, newest first."""
        return [orjson.loads(record) for record in self._redis.lrange(self._key, 0, -1)]


class RecordingMailSender:
    def __init__(self, outbox: Outbox) -> None:
        self._outbox = outbox

    def send(self, message: MailMessage) -> None:
        self._outbox.add_record(asdict(message))
        print(f"Mail to {message.recipient}: {message.subject}", flush=True)


class RecordingPushSender:
    def __init__(self, outbox: Outbox, delegate: PushSender) -> None:
        self._outbox = outbox
        self._delegate = delegate

    def send(self, message: PushMessage) -> None:
        self._outbox.add_record(asdict(message))
        self._delegate.send(message)
