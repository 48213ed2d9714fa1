from cueline.core.transaction import open_transaction
from cueline.leagues.departures import remove_user_from_leagues
from tests.factories import create_suspended_user
from tests.leagues.factories import (
    close_season,
    create_league,
    create_league_win,
    create_running_league,
    get_points,
    get_season,
    list_entrants,
)


def join(client, group, user):
    return client.post(f"/leagues/{group.leagues[0].id}/join", user=user)


def leave(client, group, user):
    return client.post(f"/leagues/{group.leagues[0].id}/leave", user=user)


def assign(client, group, player, division):
    path = f"/leagues/{group.leagues[0].id}/entrants/{player.id}"
    return client.put(path, json={"division": division}, user=group.organizer)


def remove(client, group, player):
    path = f"/leagues/{group.leagues[0].id}/entrants/{player.id}"
    return client.delete(path, user=group.organizer)


def test_late_joiner_enters_the_bottom_division_on_zero_points(client, user):
    group = create_running_league(1, 1)

    join(client, group, user)

    assert get_points(get_season(group, division=2), user) == 0


def test_joining_again_keeps_the_one_entry_of_the_group(client, user):
    group = create_league(division_count=2)
    assign(client, group, user, division=1)

    response = join(client, group, user)

    assert response.json["division"] == 1
    assert list_entrants(get_season(group, division=2)) == []


def test_opponent_of_a_leaver_keeps_the_points(client, group, season, players):
    create_league_win(season, players[0], players[1])

    leave(client, group, players[1])

    assert players[1] not in list_entrants(season)
    assert get_points(season, players[0]) == 3


def test_rejoining_restores_the_division_and_the_points(client):
    group = create_running_league(2, 0)
    season = get_season(group)
    winner, loser = list_entrants(season)
    create_league_win(season, winner, loser)
    leave(client, group, winner)

    join(client, group, winner)

    assert get_points(season, winner) == 3


def test_leaver_is_not_entered_in_the_next_season(client, group, season, players):
    leave(client, group, players[0])

    close_season(season)

    assert list_entrants(get_season(group, number=2)) == players[1:]


def test_moved_player_starts_on_zero_points(client):
    group = create_running_league(2, 0)
    winner, loser = list_entrants(get_season(group))
    create_league_win(get_season(group), winner, loser)

    assign(client, group, winner, division=2)

    assert list_entrants(get_season(group)) == [loser]
    assert get_points(get_season(group, division=2), winner) == 0


def test_move_between_seasons_does_not_enter_the_unfinished_earlier_season(client):
    group = create_running_league(3, 0)
    player = list_entrants(get_season(group))[0]
    close_season(get_season(group))

    assign(client, group, player, division=2)

    assert player in list_entrants(get_season(group, division=2, number=2))


def test_removed_player_cannot_rejoin_the_season(client, group, players):
    remove(client, group, players[0])

    assert join(client, group, players[0]).json["error"] == "removed_from_league"


def test_organizer_can_add_a_removed_player_back(client, group, season, players):
    remove(client, group, players[0])

    assign(client, group, players[0], division=1)

    assert list_entrants(season) == players


def test_assigned_player_is_notified(client, services, group, user):
    assign(client, group, user, division=1)

    assert services.push_sender.messages[-1].user_id == user.id


def test_assignment_to_an_unknown_division_is_refused(client, group, user):
    assert assign(client, group, user, division=2).json["error"] == "unknown_division"


def test_suspended_player_cannot_be_assigned(client, group):
    response = assign(client, group, create_suspended_user(), division=1)

    assert response.json["error"] == "player_unavailable"


def test_departure_withdraws_the_entry(season, players):
    with open_transaction() as transaction:
        remove_user_from_leagues(transaction, players[0])

    assert list_entrants(season) == players[1:]
