import pytest

from tests.factories import create_suspended_user


def test_new_name_updates_search_name(client, user):
    response = client.patch("/me", json={"displayName": " Zoë  Hart "}, user=user)

    assert (response.json["displayName"], user.search_name) == ("Zoë Hart", "zoe hart")


def test_city_change_keeps_name(client, user):
    body = {"city": "Berlin", "country": "DE", "timeZone": "Europe/Berlin"}

    account = client.patch("/me", json=body, user=user).json

    assert (account["displayName"], account["city"]["name"]) == ("Mira Holt", "Berlin")


@pytest.mark.parametrize("display_name", ["M", "M" * 31, "!!", "Mi\x00ra"])
def test_invalid_name_is_refused_at_its_field(client, user, display_name):
    response = client.patch("/me", json={"displayName": display_name}, user=user)

    assert list(response.json["details"]["fields"]) == ["displayName"]


def test_suspended_user_cannot_change_profile(client):
    response = client.patch("/me", json={"displayName": "New Name"}, user=create_suspended_user())

    assert response.status_code == 403
