import pytest

from cueline.accounts.cities import CityChoice
from cueline.clubs import service
from cueline.core.transaction import open_transaction
from tests.clubs.factories import create_club
from tests.database import count_request_queries
from tests.factories import create_suspended_user

YORK = CityChoice("York")
LONDON = CityChoice("London")
LEEDS_POSITION = {"lat": 53.8, "lng": -1.55}


def get_names(response):
    return [club["name"] for club in response.json["items"]]


def test_list_has_clubs_of_profile_city_by_name(client, user):
    create_club("Pyramid House")
    create_club("baize room")
    create_club("Minster Cues", city=YORK)

    assert get_names(client.get("/clubs", user=user)) == ["baize room", "Pyramid House"]


def test_search_covers_all_cities_with_profile_city_first(client, user):
    create_club("Abbey Café", city=YORK)
    create_club("Zed's Cafe")
    create_club("Pyramid House")

    assert get_names(client.get("/clubs?query=CAFE", user=user)) == ["Zed's Cafe", "Abbey Café"]


def test_list_query_count_is_constant(client, user):
    for index in range(5):
        create_club(f"Club {index}", city=CityChoice(f"City {index}"))

    assert count_request_queries(client, "/clubs?query=club", user) == 2


def test_nearby_clubs_sort_by_distance_with_missing_coordinates_last(client, user):
    create_club("A Without Coordinates")
    create_club("B York", city=YORK, lat=53.96, lng=-1.08)
    create_club("C Here", **LEEDS_POSITION)
    create_club("D London", city=LONDON, lat=51.5, lng=-0.12)

    response = client.post("/clubs/nearby", json=LEEDS_POSITION, user=user)

    assert [(club["name"], club["distanceKm"]) for club in response.json["items"]] == [
        ("C Here", pytest.approx(0, abs=0.001)),
        ("B York", pytest.approx(35.6, abs=0.1)),
        ("A Without Coordinates", None),
    ]


def test_nearby_pages_continue_in_distance_order(client, user):
    for index in range(3):
        create_club(f"Club {index}", lat=53.9 - index / 100, lng=-1.55)
    body = {**LEEDS_POSITION, "limit": 2}
    cursor = client.post("/clubs/nearby", json=body, user=user).json["nextCursor"]

    response = client.post("/clubs/nearby", json={**body, "cursor": cursor}, user=user)

    assert get_names(response) == ["Club 0"]


def test_suspended_user_can_list_nearby_clubs(client):
    response = client.post("/clubs/nearby", json=LEEDS_POSITION, user=create_suspended_user())

    assert response.status_code == 200


def test_suggestion_is_listed_for_its_author(client, user):
    client.post("/clubs", json={"name": "Corner Pocket", "tables": 3}, user=user)

    (club,) = client.get("/clubs", user=user).json["items"]

    assert (club["name"], club["tables"], club["approved"]) == ("Corner Pocket", 3, False)


def test_suggestion_is_hidden_from_other_players(client, user, opponent):
    club = create_club(suggested_by=user)

    assert get_names(client.get("/clubs", user=opponent)) == []
    assert client.get(f"/clubs/{club.id}", user=opponent).status_code == 404


def test_approved_suggestion_is_visible_to_other_players(client, user, opponent):
    club = create_club("Corner Pocket", suggested_by=user)

    with open_transaction() as transaction:
        service.approve_club(transaction, club)

    assert get_names(client.get("/clubs", user=opponent)) == ["Corner Pocket"]


def test_rejected_suggestion_is_deleted(client, user):
    club = create_club(suggested_by=user)

    with open_transaction() as transaction:
        service.reject_club(transaction, club)

    assert get_names(client.get("/clubs", user=user)) == []


def test_duplicate_suggestion_is_refused(client, user):
    create_club("Chalk & Cushion")

    response = client.post("/clubs", json={"name": "chalk  cushion"}, user=user)

    assert response.json["error"] == "club_exists"


def test_branch_at_another_address_is_accepted(client, user):
    create_club("Rack Em", address="1 High Street")

    response = client.post("/clubs", json={"name": "Rack Em", "address": "9 Low Road"}, user=user)

    assert response.status_code == 201


def test_pending_suggestions_are_limited(client, user):
    for index in range(service.MAX_PENDING_SUGGESTIONS):
        create_club(f"Club {index}", suggested_by=user)

    response = client.post("/clubs", json={"name": "One More"}, user=user)

    assert response.json["error"] == "too_many_suggestions"


def test_latitude_without_longitude_is_refused(client, user):
    response = client.post("/clubs", json={"name": "Corner Pocket", "lat": 53.8}, user=user)

    assert list(response.json["details"]["fields"]) == ["lng"]
