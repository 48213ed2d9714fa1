from threading import Event, Thread
from uuid import uuid4

import pytest
from redis import Redis

from cueline.core.message_queue import RedisMessageQueue, create_redis_client
from cueline.core.realtime import RedisEventPublisher
from cueline.core.redis_publishing import RetryingPublisher
from dev.settings import REDIS_URL
from tests.faults.clients import TIMEOUT_SECONDS
from tests.waiting import wait_until


@pytest.fixture
def channel(app):
    return f"{app.config['REDIS_PREFIX']}{uuid4()}"


@pytest.fixture
def resubscribed():
    return Event()


@pytest.fixture
def listener(environment, channel, redis_proxy, resubscribed):
    """A thread that has subscribed and pinged, and ends at the first event."""
    queue = RedisMessageQueue(
        environment["REDIS_URL"],
        channel,
        on_resubscribe=resubscribed.set,
        ping_interval_seconds=0.05,
    )
    redis_proxy.received_chunks.clear()
    thread = Thread(target=next, args=[queue._listen()], daemon=True)
    thread.start()
    wait_until(lambda: b"".join(redis_proxy.received_chunks).count(b"PING") >= 5)
    yield thread
    redis_proxy.restore()
    wait_until(lambda: deliver_event(environment, channel, thread), TIMEOUT_SECONDS)


def deliver_event(environment, channel, listener):
    RedisEventPublisher(environment["REDIS_URL"], channel).publish("data:changed", {}, ["room"])
    return not listener.is_alive()


def test_idle_subscription_still_receives_events(environment, channel, listener):
    assert wait_until(lambda: deliver_event(environment, channel, listener), TIMEOUT_SECONDS)


def test_silent_subscription_is_replaced(listener, redis_proxy, resubscribed, caplog):
    redis_proxy.stall()
    wait_until(lambda: "Event subscription failed" in caplog.text, TIMEOUT_SECONDS)

    redis_proxy.restore()

    assert resubscribed.wait(TIMEOUT_SECONDS)


def test_many_events_wait_for_a_stalled_redis_once(environment, channel, redis_proxy, caplog):
    publisher = RedisEventPublisher(environment["REDIS_URL"], channel)
    redis_proxy.stall()

    for _ in range(20):
        publisher.publish("data:changed", {}, ["room"])

    assert caplog.text.count("Event was not published") == 1


def test_messages_of_a_disconnected_publisher_arrive_in_order(environment, channel, redis_proxy):
    publisher = RetryingPublisher(create_redis_client(environment["REDIS_URL"]), channel)
    expected_messages = [b"first", b"second", b"third"]
    with Redis.from_url(REDIS_URL) as redis, redis.pubsub() as subscription:
        subscription.subscribe(channel)
        subscription.get_message(timeout=TIMEOUT_SECONDS)
        redis_proxy.cut()

        for message in expected_messages:
            publisher.publish(message)
        redis_proxy.restore()

        received = [subscription.get_message(timeout=TIMEOUT_SECONDS) for _ in expected_messages]

    assert [message["data"] for message in received] == expected_messages
