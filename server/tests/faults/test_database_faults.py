from concurrent.futures import ThreadPoolExecutor

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from cueline.core.database import db
from cueline.core.results_lock import lock_results
from tests.faults.clients import TIMEOUT_SECONDS, send_request, send_with_retries
from tests.faults.results import (
    COMMIT_MESSAGE,
    assert_results_applied_once,
    list_match_statuses,
    record_and_confirm_match,
)
from tests.results.factories import build_report_body, create_pending_match
from tests.waiting import wait_until

parametrize_commit_outcome = pytest.mark.parametrize(
    "is_committed", [False, True], ids=["commit lost", "acknowledgement lost"]
)


@pytest.fixture
def send_across_failed_commit(api, database_proxy):
    """Send a request with retries, and drop the database connections at its first COMMIT."""

    def send_post(path, headers, is_committed, **options):
        database_proxy.stall_at(COMMIT_MESSAGE, is_delivered=is_committed)
        with ThreadPoolExecutor() as executor:
            response = executor.submit(send_with_retries, api, "POST", path, headers, **options)
            wait_until(lambda: database_proxy.is_stalled, TIMEOUT_SECONDS)
            database_proxy.drop_connections()
            database_proxy.restore()
        return response.result()

    return send_post


@parametrize_commit_outcome
def test_report_interrupted_at_its_commit_is_stored_once(
    send_across_failed_commit, user_headers, opponent, is_committed
):
    body = build_report_body(opponent)

    send_across_failed_commit("/matches", user_headers, is_committed, json=body)

    assert len(list_match_statuses()) == 1


@parametrize_commit_outcome
def test_confirmation_interrupted_at_its_commit_is_applied_once(
    send_across_failed_commit, user, opponent, opponent_headers, is_committed
):
    match = create_pending_match(user, opponent)

    send_across_failed_commit(f"/matches/{match.id}/confirm", opponent_headers, is_committed)

    assert_results_applied_once(1)


def test_dropped_idle_connections_fail_no_request(api, database_proxy, user_headers):
    send_with_retries(api, "GET", "/me", user_headers)

    database_proxy.drop_connections()

    assert send_request(api, "GET", "/me", user_headers).status_code == 200


def test_request_is_refused_while_the_database_stalls(api, database_proxy, user_headers):
    send_with_retries(api, "GET", "/me", user_headers)
    database_proxy.stall()

    response = send_request(api, "GET", "/me", user_headers)

    assert (response.status_code, response.json()["error"]) == (503, "service_unavailable")


def test_results_work_after_a_database_outage(
    api, database_proxy, user_headers, opponent, opponent_headers
):
    database_proxy.cut()
    send_request(api, "GET", "/me", user_headers)
    database_proxy.restore()

    record_and_confirm_match(api, user_headers, opponent, opponent_headers)

    assert_results_applied_once(1)


def test_request_waiting_for_a_lock_is_refused(api, user, opponent, opponent_headers):
    match = create_pending_match(user, opponent)
    lock_results(is_replay=True)

    response = send_request(api, "POST", f"/matches/{match.id}/confirm", opponent_headers)

    db.session.rollback()
    assert response.status_code == 503


def test_process_is_live_but_not_ready_without_the_database(api, database_proxy):
    database_proxy.cut()

    responses = [send_request(api, "GET", path) for path in ("/health", "/health/ready")]

    assert [response.status_code for response in responses] == [200, 503]


def test_socket_handshake_is_refused_without_the_database(
    api, database_proxy, create_socket, user_headers
):
    socket = create_socket()
    database_proxy.cut()

    with pytest.raises(SocketConnectionError):
        socket.connect_to_api(api, user_headers)

    assert socket.refusals == [{"message": "service_unavailable"}]
