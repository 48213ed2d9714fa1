"""The Redis channel that carries Socket.IO events between processes."""

import logging
import time
from collections.abc import Callable, Iterator
from typing import Any

import orjson
from redis import Redis, RedisError
from redis import TimeoutError as RedisTimeoutError
from redis.client import PubSub
from socketio import PubSubManager

from cueline.core.config import REDIS_TIMEOUT_SECONDS
from cueline.core.redis_publishing import RetryingPublisher

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


class RedisMessageQueue(PubSubManager):
    """A Socket.IO client manager for a Redis that can stall.

    The stock `RedisManager` waits twice for each event, does not detect a silent subscription, and
    does not report that events were missed. `on_resubscribe` is called after such a gap.
    """

    name = "redis"

    def __init__(
        self,
        redis_url: str,
        channel: str,
        *,
        on_resubscribe: Callable[[], object] = lambda: None,
        ping_interval_seconds: float = 5,
    ) -> None:
        super().__init__(channel=channel)
        self._redis = create_redis_client(redis_url)
        self._on_resubscribe = on_resubscribe
        self._ping_interval_seconds = ping_interval_seconds
        self._publisher = RetryingPublisher(self._redis, channel)

    def _publish(self, data: dict[str, Any]) -> None:
        self._publisher.publish(orjson.dumps(data, option=orjson.OPT_NON_STR_KEYS))

    def _listen(self) -> Iterator[dict[str, Any]]:
        has_missed_events = False
        while True:
            try:
                with self._redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    while True:
                        message = self._receive_message(subscription)
                        if has_missed_events:
                            has_missed_events = False
                            logger.info("Event subscription recovered")
                            self._on_resubscribe()
                        if message["type"] == "message":
                            yield orjson.loads(message["data"])
            except RedisError as error:
                if not has_missed_events:
                    logger.warning("Event subscription failed: %s", error)
                has_missed_events = True
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _receive_message(self, subscription: PubSub) -> dict[str, Any]:
        """Return the next message, which on an idle channel is the answer to a ping."""
        message: dict[str, Any] | None
        message = subscription.get_message(timeout=self._ping_interval_seconds)
        if message is None:
            subscription.ping()
            timeout_seconds = self._ping_interval_seconds + REDIS_TIMEOUT_SECONDS
            message = subscription.get_message(timeout=timeout_seconds)
        if message is None:
            raise RedisTimeoutError("Redis did not answer a ping on the subscription")
        return message
