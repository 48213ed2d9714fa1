from uuid import uuid4

import pytest

from tests.concurrency import send_concurrently
from tests.tournaments.factories import build_tournament_body, create_tournament


@pytest.fixture
def body():
    return build_tournament_body(id=str(uuid4()))


def list_organized_ids(client, user):
    return [item["id"] for item in client.get("/tournaments/organized", user=user).json["items"]]


def test_resend_returns_the_stored_tournament(client, user, body):
    first_response = client.post("/tournaments", json=body, user=user)

    second_response = client.post("/tournaments", json=body | {"name": "Edited"}, user=user)

    assert (second_response.status_code, second_response.json) == (201, first_response.json)


def test_concurrent_resends_create_one_tournament(client, user, body):
    request = {"path": "/tournaments", "user": user, "json": body}

    responses = send_concurrently(client, [request] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert list_organized_ids(client, user) == [body["id"]]


def test_only_one_of_two_concurrent_users_gets_an_id(client, user, opponent, body):
    requests = [
        {"path": "/tournaments", "user": sender, "json": body} for sender in (user, opponent)
    ]

    responses = send_concurrently(client, requests)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_id_of_another_organizers_tournament_is_a_conflict(client, user, opponent, body):
    client.post("/tournaments", json=body, user=user)

    response = client.post("/tournaments", json=body, user=opponent)

    assert (response.status_code, response.json["error"]) == (409, "event_id_conflict")


def test_each_request_without_an_id_creates_a_tournament(client, user):
    for _ in range(2):
        client.post("/tournaments", json=build_tournament_body(), user=user)

    assert len(list_organized_ids(client, user)) == 2


def test_update_ignores_an_id_in_its_body(client, user, body):
    tournament_id = str(create_tournament(user).id)

    response = client.put(f"/tournaments/{tournament_id}", json=body, user=user)

    assert response.json["id"] == tournament_id
