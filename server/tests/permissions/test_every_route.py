import pytest

from cueline.core.database import db
from dev.fakes import create_fake_services
from tests.database import delete_all_rows
from tests.permissions.access import SUCCESS, Access
from tests.permissions.operations import OPERATIONS
from tests.permissions.survey import collect_replies, load_routes

for_every_operation = pytest.mark.parametrize("operation_id", OPERATIONS)


@pytest.fixture(scope="module")
def replies(app):
    app.extensions["services"] = services = create_fake_services()
    with app.app_context():
        try:
            return collect_replies(app.test_client(), services)
        finally:
            db.session.rollback()
            delete_all_rows()


def get_status(reply):
    return SUCCESS if 200 <= reply.status_code < 300 else reply.status_code


def test_every_route_has_a_stated_expectation():
    assert set(load_routes()) == set(OPERATIONS)


@for_every_operation
def test_each_caller_gets_the_stated_status(replies, operation_id):
    actual_access = Access(*(get_status(replies[operation_id][name]) for name in Access._fields))

    assert actual_access == OPERATIONS[operation_id].access


@for_every_operation
def test_request_succeeds_for_its_owner(replies, operation_id):
    reply = replies[operation_id][OPERATIONS[operation_id].owner]

    assert get_status(reply) == SUCCESS, reply.body


@for_every_operation
def test_response_has_no_email_or_birth_date_of_another_user(replies, operation_id):
    leaks = [
        (caller_name, value)
        for caller_name, reply in replies[operation_id].items()
        for value in reply.private_values
        if value.encode() in reply.body
    ]

    assert leaks == []


def test_private_values_are_searched_in_the_format_of_responses(replies):
    own_account = replies["getAccount"]["player"].body
    searched_values = replies["getAccount"]["anonymous"].private_values

    assert sum(value.encode() in own_account for value in searched_values) == 2
