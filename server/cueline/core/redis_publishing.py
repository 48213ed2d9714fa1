"""Publishing to a Redis channel, with retries during an outage."""

import logging
import time
from collections import deque
from threading import Lock, Thread

from redis import Redis, RedisError

logger = logging.getLogger(__name__)

MAX_BACKLOG_LENGTH = 1_000
RETRY_DELAY_SECONDS = 1


class RetryingPublisher:
    """After a failure, a background thread sends that message and later ones, in order.

    A request with many events therefore waits for a stalled Redis only once. A message whose
    acknowledgement was lost arrives twice, and a full backlog drops its oldest message.
    """

    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._backlog: deque[bytes] = deque(maxlen=MAX_BACKLOG_LENGTH)
        self._is_retrying = False
        self._lock = Lock()

    def publish(self, message: bytes) -> None:
        if not self._is_retrying:
            try:
                self._redis.publish(self._channel, message)
                return
            except RedisError as error:
                logger.warning("Event was not published and will be retried: %s", error)
        with self._lock:
            self._backlog.append(message)
            if not self._is_retrying:
                self._is_retrying = True
                Thread(target=self._send_backlog, daemon=True).start()

    def _send_backlog(self) -> None:
        while True:
            with self._lock:
                if not self._backlog:
                    self._is_retrying = False
                    return
                message = self._backlog.popleft()
            self._send_until_accepted(message)

    def _send_until_accepted(self, message: bytes) -> None:
        while True:
            try:
                self._redis.publish(self._channel, message)
                return
            except RedisError:
                time.sleep(RETRY_DELAY_SECONDS)
