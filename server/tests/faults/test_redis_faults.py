from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import create_users
from tests.faults.clients import request_code, send_request, send_with_retries
from tests.faults.results import assert_results_applied_once, record_and_confirm_match


@pytest.fixture(params=["stall", "cut"])
def redis_outage(request, api, redis_proxy):
    getattr(redis_proxy, request.param)()


def test_concurrent_results_work_without_redis(api, client, redis_outage):
    players = create_users(4)
    headers = [client.create_headers(player) for player in players]

    def play_match(index):
        record_and_confirm_match(api, headers[index], players[index - 1], headers[index - 1])

    with ThreadPoolExecutor(len(players)) as executor:
        list(executor.map(play_match, range(len(players))))

    assert_results_applied_once(len(players))


def test_code_request_is_refused_without_redis(api, redis_outage):
    response = send_request(api, "POST", "/auth/code", json={"email": "mira@example.com"})

    assert (response.status_code, response.json()["error"]) == (503, "service_unavailable")


def test_process_is_ready_but_degraded_without_redis(api, redis_outage):
    assert send_with_retries(api, "GET", "/health/ready").json() == {"status": "degraded"}


def test_rate_limit_holds_without_redis(api, redis_proxy, user_headers):
    redis_proxy.cut()

    responses = [send_request(api, "PUT", "/me/photo", user_headers) for _ in range(21)]

    assert responses[-1].status_code == 429


def test_codes_are_sent_after_a_redis_outage(api, worker, mailbox, redis_proxy, redis_outage):
    send_request(api, "POST", "/auth/code", json={"email": "tom@example.com"})
    redis_proxy.restore()

    assert mailbox.wait_for_code(request_code(api))
