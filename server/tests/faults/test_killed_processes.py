import os
import signal
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from celery import Celery

from cueline.core.clock import get_current_time
from cueline.matches.models import AUTO_CONFIRMATION_DELAY, MatchStatus
from cueline.results.tasks import auto_confirm_matches
from tests.factories import create_users
from tests.faults.clients import TIMEOUT_SECONDS, get_worker_pid, request_code, wait_for_log_entry
from tests.faults.results import (
    COMMIT_MESSAGE,
    assert_results_applied_once,
    list_match_statuses,
    record_and_confirm_match,
)
from tests.results.factories import create_pending_match
from tests.waiting import wait_until

WRITER_COUNT = 4
MATCHES_PER_WRITER = 3


@pytest.fixture
def kill_in_mid_write(database_proxy):
    """Kill a process that has written its rows and holds its locks, once the proxy has stalled."""

    def kill_process(pid):
        wait_until(lambda: database_proxy.is_stalled, TIMEOUT_SECONDS)
        os.kill(pid, signal.SIGKILL)
        database_proxy.drop_connections()
        database_proxy.restore()

    return kill_process


@pytest.fixture
def enqueue_task(app):
    with Celery(set_as_current=False) as celery:
        celery.conf.update(app.config["CELERY"], task_always_eager=False)
        yield lambda task: celery.send_task(task.name)


@pytest.fixture
def task_process_pid(api, worker):
    """The id of the worker's child process, from the log of a task that it has finished."""
    request_id = os.urandom(16).hex()
    request_code(api, {"X-Request-ID": request_id})
    return wait_for_log_entry(worker, requestId=request_id)["pid"]


def test_killed_api_worker_loses_and_repeats_no_result(
    api, client, database_proxy, kill_in_mid_write
):
    players = create_users(WRITER_COUNT)
    headers = [client.create_headers(player) for player in players]
    pid = get_worker_pid(api)

    def play_matches(index):
        for _ in range(MATCHES_PER_WRITER):
            record_and_confirm_match(api, headers[index], players[index - 1], headers[index - 1])

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        results = executor.map(play_matches, range(WRITER_COUNT))
        database_proxy.stall_at(b"INSERT INTO reputation_entries", is_delivered=True)
        kill_in_mid_write(pid)
        list(results)

    assert_results_applied_once(WRITER_COUNT * MATCHES_PER_WRITER)


def test_run_after_a_killed_task_confirms_each_match_once(
    database_proxy, kill_in_mid_write, enqueue_task, task_process_pid, user, opponent
):
    with time_machine.travel(get_current_time() - AUTO_CONFIRMATION_DELAY - timedelta(hours=1)):
        create_pending_match(user, opponent)
        create_pending_match(opponent, user)
    database_proxy.stall_at(COMMIT_MESSAGE, is_delivered=True)
    enqueue_task(auto_confirm_matches)
    kill_in_mid_write(task_process_pid)

    enqueue_task(auto_confirm_matches)

    wait_until(lambda: set(list_match_statuses()) == {MatchStatus.CONFIRMED}, TIMEOUT_SECONDS)
    assert_results_applied_once(2)


def test_code_of_a_killed_task_is_still_sent(api, mail_proxy, mailbox, task_process_pid):
    mail_proxy.stall_at(b"ehlo", is_delivered=False)
    email = request_code(api)
    wait_until(lambda: mail_proxy.is_stalled, TIMEOUT_SECONDS)

    os.kill(task_process_pid, signal.SIGKILL)
    mail_proxy.restore()

    assert mailbox.wait_for_code(email)
