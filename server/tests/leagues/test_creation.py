from uuid import uuid4

import pytest

from cueline.core.clock import get_current_time
from tests.concurrency import send_concurrently
from tests.leagues.factories import create_league


@pytest.fixture
def body():
    today = get_current_time().date()
    return {
        "id": str(uuid4()),
        "name": "Thursday Ladder",
        "gameType": "pool",
        "divisionCount": 2,
        "startDate": today.isoformat(),
        "endDate": f"{today.year + 1}-06-30",
    }


def list_organized_group_ids(client, user):
    items = client.get("/leagues/organized", user=user).json["items"]
    return [item["group"]["id"] for item in items]


def put_game_type(client, group, game_type):
    body = {"name": group.name, "divisionCount": group.division_count, "gameType": game_type}
    return client.put(f"/leagues/{group.leagues[0].id}", json=body, user=group.organizer)


def test_resend_returns_the_stored_league(client, user, body):
    first_response = client.post("/leagues", json=body, user=user)

    second_response = client.post("/leagues", json=body | {"name": "Edited"}, user=user)

    assert (second_response.status_code, second_response.json) == (201, first_response.json)


def test_concurrent_resends_create_one_league(client, user, body):
    responses = send_concurrently(client, [{"path": "/leagues", "user": user, "json": body}] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert list_organized_group_ids(client, user) == [body["id"]]


def test_id_of_another_organizers_league_is_a_conflict(client, user, opponent, body):
    client.post("/leagues", json=body, user=user)

    response = client.post("/leagues", json=body, user=opponent)

    assert (response.status_code, response.json["error"]) == (409, "event_id_conflict")


def test_refused_creation_leaves_its_id_usable(client, user, body):
    client.post("/leagues", json=body | {"endDate": "2001-01-01"}, user=user)

    client.post("/leagues", json=body, user=user)

    assert list_organized_group_ids(client, user) == [body["id"]]


def test_each_request_without_an_id_creates_a_league(client, user, body):
    del body["id"]

    for _ in range(2):
        client.post("/leagues", json=body, user=user)

    assert len(list_organized_group_ids(client, user)) == 2


def test_game_type_changes_before_the_first_start(client):
    group = create_league()

    put_game_type(client, group, "snooker")

    league = client.get(f"/leagues/{group.leagues[0].id}", user=group.organizer).json
    assert league["group"]["gameType"] == "snooker"


def test_game_type_is_locked_after_the_first_start(client, group):
    assert put_game_type(client, group, "snooker").json["error"] == "game_type_locked"


def test_unchanged_game_type_is_accepted_after_the_first_start(client, group):
    assert put_game_type(client, group, "pool").status_code == 204
