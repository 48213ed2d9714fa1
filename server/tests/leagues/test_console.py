from datetime import timedelta
from uuid import uuid4

import pytest

from cueline.core.clock import get_current_time
from cueline.core.transaction import open_transaction
from cueline.league_management.service import reassign_league
from tests.factories import create_moderator, create_suspended_user
from tests.leagues.factories import (
    close_season,
    create_league,
    create_running_league,
    get_season,
    list_entrants,
)
from tests.results.factories import create_pending_match


def format_date(day_offset):
    return (get_current_time().date() + timedelta(days=day_offset)).isoformat()


def build_league_body(**overrides):
    return {
        "name": "Thursday Ladder",
        "gameType": "pool",
        "divisionCount": 3,
        "startDate": format_date(0),
        "endDate": format_date(60),
    } | overrides


def set_division_count(client, group, division_count):
    body = {"name": group.name, "divisionCount": division_count}
    return client.put(f"/leagues/{group.leagues[0].id}", json=body, user=group.organizer)


def update_season(client, season, **overrides):
    body = {"startDate": season.start_date.isoformat(), "endDate": season.end_date.isoformat()}
    return client.put(f"/seasons/{season.id}", json=body | overrides, user=season.group.organizer)


def get_console(client, group):
    return client.get(f"/leagues/{group.leagues[0].id}/console", user=group.organizer).json


def test_new_league_has_an_open_season_with_default_counts_in_each_division(client, user):
    league_id = client.post("/leagues", json=build_league_body(), user=user).json["id"]

    console = client.get(f"/leagues/{league_id}/console", user=user).json

    assert [
        (season["division"], season["status"], season["promoteCount"], season["relegateCount"])
        for season in (item["season"] for item in console["seasons"])
    ] == [(division, "open", 2, 2) for division in (1, 2, 3)]


@pytest.mark.parametrize(
    ("start_offset", "end_offset", "expected_error"),
    [(9, 5, "end_date_before_start"), (-9, -5, "end_date_passed")],
)
def test_invalid_season_dates_are_refused(client, user, start_offset, end_offset, expected_error):
    body = build_league_body(startDate=format_date(start_offset), endDate=format_date(end_offset))

    assert client.post("/leagues", json=body, user=user).json["error"] == expected_error


def test_only_the_organizer_can_use_the_console(client, season, players):
    league_path, season_path = f"/leagues/{season.league_id}", f"/seasons/{season.id}"
    entrant_path = f"{league_path}/entrants/{players[0].id}"
    body = build_league_body(division=1, id=str(uuid4()), framesA=5, framesB=0)
    body |= {"playerAId": str(players[0].id), "playerBId": str(players[1].id)}
    requests = [
        ("GET", f"{league_path}/console"),
        ("PUT", league_path),
        ("POST", f"{league_path}/cancel"),
        ("PUT", entrant_path),
        ("DELETE", entrant_path),
        ("PUT", season_path),
        ("POST", f"{season_path}/start"),
        ("POST", f"{season_path}/close"),
        ("POST", f"{season_path}/results"),
        ("POST", f"{season_path}/results/{uuid4()}/approve"),
    ]
    moderator = create_moderator()

    errors = {
        client.open(path, method=method, json=body, user=moderator).json["error"]
        for method, path in requests
    }

    assert errors == {"not_league_organizer"}


def test_console_previews_movement(client):
    top_division = get_console(client, create_running_league(3, 0))["seasons"][0]

    assert [row["movement"] for row in top_division["rows"]] == ["stayed", "relegated", "relegated"]


def test_console_lists_unresolved_results(client, group, season, players):
    match = create_pending_match(*players[:2], league_season_id=season.id)

    (result,) = get_console(client, group)["seasons"][0]["unresolvedResults"]

    assert (result["match"]["id"], result["isApprovable"]) == (str(match.id), True)


def test_early_start_moves_the_first_day_to_today(client):
    group = create_league(start_date=get_current_time().date() + timedelta(days=5))

    response = client.post(f"/seasons/{get_season(group).id}/start", user=group.organizer)

    assert response.json["startDate"] == group.get_local_date().isoformat()


@pytest.mark.parametrize(("applies_to_all", "expected_count"), [(True, 4), (False, 2)])
def test_season_settings_reach_other_divisions_on_request(client, applies_to_all, expected_count):
    group = create_league(division_count=2)

    update_season(client, get_season(group), promoteCount=4, appliesToAllDivisions=applies_to_all)

    assert get_season(group, division=2).promote_count == expected_count


def test_first_day_of_a_running_season_cannot_change(client, season):
    response = update_season(client, season, startDate=format_date(1))

    assert response.json["error"] == "start_date_locked"


def test_added_division_receives_the_relegated_players(client, group, season, players):
    set_division_count(client, group, 2)

    close_season(season)

    assert list_entrants(get_season(group, division=2, number=2)) == players[1:]


def test_running_division_cannot_be_removed(client):
    response = set_division_count(client, create_running_league(0, 0), 1)

    assert response.json["error"] == "division_running"


def test_removed_division_moves_its_players_up_and_keeps_its_history(client):
    group = create_running_league(0, 3)
    players = list_entrants(get_season(group, division=2))
    close_season(get_season(group, division=2))

    set_division_count(client, group, 1)

    assert list_entrants(get_season(group, number=2)) == players
    assert list_entrants(get_season(group, division=2, number=1)) == players


def test_division_added_again_continues_after_its_last_season(client):
    group = create_running_league(0, 0)
    close_season(get_season(group, division=2))
    set_division_count(client, group, 1)

    set_division_count(client, group, 2)

    assert get_season(group, division=2).number == 2


def test_cancelled_league_freezes_its_table_and_has_no_next_season(client, group, season, players):
    client.post(f"/leagues/{season.league_id}/cancel", user=group.organizer)

    league = client.get(f"/leagues/{season.league_id}", user=players[0]).json

    assert (league["season"]["status"], league["season"]["number"]) == ("closed", 1)


def test_league_cancelled_between_seasons_opens_on_the_last_played_one(
    client, group, season, players
):
    close_season(season)
    client.post(f"/leagues/{season.league_id}/cancel", user=group.organizer)

    league = client.get(f"/leagues/{season.league_id}", user=players[0]).json

    assert league["season"]["number"] == 1


def test_cancelled_league_cannot_be_joined(client, group, season, user):
    client.post(f"/leagues/{season.league_id}/cancel", user=group.organizer)

    response = client.post(f"/leagues/{season.league_id}/join", user=user)

    assert response.json["error"] == "league_cancelled"


def test_reassigned_league_opens_in_the_new_organizers_console(client, user):
    group = create_league(create_suspended_user())

    with open_transaction() as transaction:
        reassign_league(transaction, group.id, user)

    assert client.get(f"/leagues/{group.leagues[0].id}/console", user=user).status_code == 200
