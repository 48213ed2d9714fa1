from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

import pytest
from sqlalchemy import text

from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.ratings.verification import find_differences
from tests.jobs.overdue_rows import JOBS

pytestmark = pytest.mark.usefixtures("services")


@pytest.fixture(autouse=True)
def snapshot_after_each_match(monkeypatch):
    monkeypatch.setattr("cueline.matches.snapshots.SNAPSHOT_INTERVAL", 1)


def parametrize_jobs(jobs):
    return pytest.mark.parametrize("job", jobs, ids=[job.task.__name__ for job in jobs])


def count_sent_messages(services):
    return len(services.push_sender.messages) + len(services.mail_sender.messages)


@contextmanager
def reject_writes(key, row_id):
    """Make PostgreSQL refuse every write of a row whose column `key` is `row_id`."""
    alter_table = f"ALTER TABLE {key.table.name}"
    db.session.execute(
        text(f"{alter_table} ADD CONSTRAINT fault CHECK ({key.name} <> '{row_id}') NOT VALID")
    )
    db.session.commit()
    try:
        yield
    finally:
        db.session.execute(text(f"{alter_table} DROP CONSTRAINT fault"))
        db.session.commit()


def test_every_scheduled_task_is_tested(app):
    assert {job.task.name for job in JOBS} == set(app.extensions["celery"].conf.beat_schedule)


@parametrize_jobs(JOBS)
def test_one_run_catches_up_after_a_day_without_runs(job):
    rows = [job.create_overdue_row() for _ in range(2)]
    assert not any(map(job.has_processed, rows))

    job.task()

    assert all(map(job.has_processed, rows))


@parametrize_jobs(JOBS)
def test_two_simultaneous_runs_have_the_effect_of_one(job, services, monkeypatch, caplog):
    job.create_overdue_row()
    initial_count = count_sent_messages(services)
    job.task()
    expected_message_count = count_sent_messages(services) - initial_count
    row = job.create_overdue_row()
    initial_count = count_sent_messages(services)
    barrier = Barrier(2, timeout=60)

    def open_transaction_after_both_selected():
        barrier.wait()
        return open_transaction()

    monkeypatch.setattr("cueline.core.jobs.open_transaction", open_transaction_after_both_selected)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(lambda _: job.task(), range(2)))

    assert job.has_processed(row)
    assert count_sent_messages(services) - initial_count == expected_message_count
    assert list(find_differences()) == []
    assert "failed for row_id" not in caplog.text


@parametrize_jobs([job for job in JOBS if job.is_processed])
def test_run_continues_past_a_failing_row(job):
    rows = [job.create_overdue_row() for _ in range(3)]

    with reject_writes(job.written_key or type(rows[1]).id, rows[1].id):
        job.task()

    assert list(map(job.has_processed, rows)) == [True, False, True]
