import pytest

from cueline.accounts.cities import CityChoice, find_or_create_city, select_region_city_ids
from cueline.core.database import db

pytestmark = pytest.mark.usefixtures("services")


@pytest.mark.parametrize(
    ("stored_name", "typed_name"),
    [("São Paulo", "sao  paulo"), ("Łódź", "LODZ"), ("Ростов-на-Дону", "ростов на дону")],
)
def test_case_accents_and_spacing_create_no_second_city(stored_name, typed_name):
    city = find_or_create_city(CityChoice(stored_name))

    assert find_or_create_city(CityChoice(typed_name)) is city


def test_omitted_region_finds_the_existing_city():
    city = find_or_create_city(CityChoice("Leeds", "West Yorkshire"))

    assert find_or_create_city(CityChoice("leeds")) is city


def test_namesake_in_another_region_is_a_separate_city():
    city = find_or_create_city(CityChoice("Portland", "Oregon"))

    assert find_or_create_city(CityChoice("Portland", "Maine")) is not city


def test_region_contains_cities_with_an_equal_region_name():
    leeds = find_or_create_city(CityChoice("Leeds", "West Yorkshire", "GB"))
    bradford = find_or_create_city(CityChoice("Bradford", "west yorkshire", "GB"))
    find_or_create_city(CityChoice("London", "Greater London", "GB"))

    assert set(db.session.scalars(select_region_city_ids(leeds))) == {leeds.id, bradford.id}


def test_city_without_a_region_is_its_own_region():
    city = find_or_create_city(CityChoice("Oslo"))
    find_or_create_city(CityChoice("Bergen"))

    assert list(db.session.scalars(select_region_city_ids(city))) == [city.id]


def test_suggestions_list_prefix_matches_first(client):
    for name in ("Burnley", "Leeds", "York"):
        find_or_create_city(CityChoice(name))

    items = client.get("/cities?query=LE").json["items"]

    assert [item["name"] for item in items] == ["Leeds", "Burnley"]
