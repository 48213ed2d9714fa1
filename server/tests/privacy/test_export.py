import pytest

from tests.factories import create_suspended_user
from tests.privacy.activity import TEXT, create_active_user


@pytest.fixture
def export_response(client, opponent):
    return client.get("/me/export", user=create_active_user(client, opponent))


def test_every_section_has_the_users_data(export_response):
    assert [section for section, value in export_response.json.items() if not value] == []


def test_own_dispute_reason_is_included(export_response):
    assert [dispute["disputeReason"] for dispute in export_response.json["disputes"]] == [TEXT]


def test_reports_about_the_user_are_excluded(export_response, opponent):
    assert [report["targetId"] for report in export_response.json["reports"]] == [str(opponent.id)]


def test_private_fields_of_other_players_are_excluded(export_response, opponent):
    assert opponent.email not in export_response.text
    assert export_response.text.count("birthDate") == 1


def test_suspended_user_can_export(client):
    assert client.get("/me/export", user=create_suspended_user()).status_code == 200
