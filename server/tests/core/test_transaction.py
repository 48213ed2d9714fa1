import pytest
from sqlalchemy import select

from cueline.accounts.models import User
from cueline.core.database import db, lock_row
from cueline.core.jobs import process_rows
from cueline.core.transaction import open_transaction
from tests.factories import create_users

pytestmark = pytest.mark.usefixtures("services")


def raise_runtime_error():
    raise RuntimeError("expected failure")


def test_callback_runs_only_after_the_commit():
    calls = []

    with open_transaction() as transaction:
        transaction.run_after_commit(lambda: calls.append(db.session().in_transaction()))
        db.session.execute(select(1))

    assert calls == [False]


def test_callback_does_not_run_after_a_rollback():
    calls = []

    def register_callback_and_fail():
        with open_transaction() as transaction:
            transaction.run_after_commit(lambda: calls.append("called"))
            raise_runtime_error()

    with pytest.raises(RuntimeError):
        register_callback_and_fail()

    assert calls == []


def test_failing_callback_does_not_stop_later_callbacks():
    calls = []

    with open_transaction() as transaction:
        transaction.run_after_commit(raise_runtime_error)
        transaction.run_after_commit(lambda: calls.append("called"))

    assert calls == ["called"]


def test_lock_row_reloads_a_row_that_another_transaction_changed(app, user):
    with app.app_context(), open_transaction():
        lock_row(User, user.id).reputation = 7

    assert lock_row(User, user.id).reputation == 7


def test_process_rows_continues_past_a_failing_row():
    users = create_users(3)

    def add_reputation(transaction, user_id):
        lock_row(User, user_id).reputation = 1
        if user_id == users[0].id:
            raise_runtime_error()

    process_rows(select(User.id).order_by(User.display_name), add_reputation)

    assert [user.reputation for user in users] == [0, 1, 1]
