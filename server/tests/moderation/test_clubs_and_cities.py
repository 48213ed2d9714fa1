from uuid import uuid4

import pytest

from cueline.accounts.cities import CityChoice
from tests.clubs.factories import create_club
from tests.factories import create_user
from tests.tournaments.factories import create_tournament

MISSPELLED_CITY = CityChoice("Leds")


@pytest.fixture
def misplaced_user(services):
    return create_user(city=MISSPELLED_CITY)


def edit_city(moderation, city, **overrides):
    body = {"name": "Ledsham", "region": None, "country": "GB", "timeZone": "Europe/London"}
    return moderation.send(f"/moderation/cities/{city.id}", "PUT", **body | overrides)


def merge_city(moderation, city, target):
    return moderation.send(f"/moderation/cities/{city.id}/merge", targetCityId=target.id)


def test_approved_club_is_visible_to_others(client, moderation, user, opponent):
    club = create_club(suggested_by=user)

    moderation.decide_case("club", club.id, "approve_club")

    assert client.get(f"/clubs/{club.id}", user=opponent).status_code == 200


def test_rejected_club_keeps_its_name_in_the_audit_log(moderation, user):
    club = create_club("The Corner Pocket", suggested_by=user)

    moderation.decide_case("club", club.id, "reject_club")

    assert moderation.list_cases() == []
    assert moderation.list_audit_entries()[0]["subjectName"] == "The Corner Pocket"


def test_second_decision_on_a_rejected_club_finds_the_case_closed(moderation, user):
    club_id = create_club(suggested_by=user).id
    moderation.decide_case("club", club_id, "reject_club")

    assert moderation.decide_case("club", club_id, "approve_club").json["error"] == "case_closed"


def test_decision_on_an_unknown_club_finds_no_case(moderation):
    assert moderation.decide_case("club", uuid4(), "approve_club").status_code == 404


def test_moderator_cannot_approve_their_own_suggestion(moderation, moderator):
    club = create_club(suggested_by=moderator)

    assert moderation.decide_case("club", club.id, "approve_club").json["error"] == "own_case"


def test_cities_are_listed_with_their_usage(moderation, misplaced_user):
    create_club()

    items = moderation.get("/moderation/cities", query="le").json["items"]

    usages = [(item["city"]["name"], item["playerCount"], item["clubCount"]) for item in items]
    assert usages == [("Leds", 1, 0), ("Leeds", 1, 1)]


def test_edited_city_is_found_under_its_new_name(client, moderation, misplaced_user):
    edit_city(moderation, misplaced_user.city)

    (city,) = client.get("/cities?query=ledsham").json["items"]

    assert (city["id"], city["timeZone"]) == (str(misplaced_user.city_id), "Europe/London")


def test_edit_into_an_existing_city_names_it(moderation, moderator, misplaced_user):
    response = edit_city(moderation, misplaced_user.city, name="LEEDS", region="West Yorkshire")

    assert response.json["details"] == {"cityId": str(moderator.city_id)}


def test_merge_moves_players_clubs_and_events(moderation, moderator, misplaced_user):
    rows = [misplaced_user, create_club(city=MISSPELLED_CITY), create_tournament(misplaced_user)]

    merge_city(moderation, misplaced_user.city, moderator.city)

    assert {row.city_id for row in rows} == {moderator.city_id}


def test_merged_city_is_no_longer_suggested(client, moderation, moderator, misplaced_user):
    merge_city(moderation, misplaced_user.city, moderator.city)

    assert client.get("/cities?query=leds").json["items"] == []


@pytest.mark.parametrize("choice", [CityChoice("LEDS"), CityChoice("Leds", "West Yorkshire")])
def test_sign_up_with_a_merged_name_joins_the_target(moderation, moderator, misplaced_user, choice):
    merge_city(moderation, misplaced_user.city, moderator.city)

    assert create_user(city=choice).city_id == moderator.city_id


def test_merged_name_in_another_region_is_a_new_city(moderation, moderator, misplaced_user):
    merge_city(moderation, misplaced_user.city, moderator.city)

    assert create_user(city=CityChoice("Leds", "Kent")).city.name == "Leds"


def test_merged_name_follows_a_second_merge(moderation, moderator, misplaced_user):
    merge_city(moderation, misplaced_user.city, create_user(city=CityChoice("Leedz")).city)
    merge_city(moderation, misplaced_user.city, moderator.city)

    assert create_user(city=MISSPELLED_CITY).city_id == moderator.city_id


def test_city_cannot_be_merged_into_itself(moderation, moderator):
    assert merge_city(moderation, moderator.city, moderator.city).json["error"] == "same_city"
