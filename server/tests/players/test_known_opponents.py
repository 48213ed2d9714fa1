from tests.factories import create_user
from tests.leagues.factories import create_running_league, get_season, list_entrants
from tests.players.factories import create_block, create_follow, list_names
from tests.results.factories import create_confirmed_match
from tests.tournaments.factories import create_tournament


def list_opponent_names(client, user):
    return list_names(client.get("/players/opponents", user=user))


def test_recent_opponents_precede_followed_players(client, user, opponent):
    create_follow(user, create_user("Ana Petrov"))
    create_confirmed_match(user, create_user("Ivan Orlov"))
    create_confirmed_match(user, opponent)
    create_user("Unrelated Player")

    assert list_opponent_names(client, user) == ["Tom Reyes", "Ivan Orlov", "Ana Petrov"]


def test_repeated_opponent_is_listed_once_by_the_latest_match(client, user, opponent):
    for player in (opponent, create_user("Ana Petrov"), opponent):
        create_confirmed_match(user, player)

    assert list_opponent_names(client, user) == ["Tom Reyes", "Ana Petrov"]


def test_blocked_opponent_is_omitted(client, user, opponent):
    create_confirmed_match(user, opponent)
    create_block(opponent, user)

    assert list_opponent_names(client, user) == []


def test_fellow_tournament_entrants_are_listed_without_guests(client, user, opponent):
    create_tournament(create_user("Olga Sokolova"), [user, opponent, "Guest"])

    assert list_opponent_names(client, user) == ["Tom Reyes"]


def test_fellow_league_entrants_are_listed(client):
    player, fellow_entrant = list_entrants(get_season(create_running_league(2)))

    assert list_opponent_names(client, player) == [fellow_entrant.display_name]
