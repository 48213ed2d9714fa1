from tests.factories import create_suspended_user
from tests.players.factories import store_rating


def test_upgrade_copies_the_cities_of_active_players_only(user, upgrade_from):
    store_rating(user, 1300)
    store_rating(create_suspended_user(), 1400)

    ratings = upgrade_from("0003")["ratings"]

    city_id_by_value = {rating["value"]: rating["active_city_id"] for rating in ratings}
    assert city_id_by_value == {1300: str(user.city_id), 1400: None}
