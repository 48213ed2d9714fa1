"""Results that a league's organizer enters or approves."""

from datetime import timedelta
from uuid import uuid4

import pytest

from cueline.core.clock import get_current_time
from cueline.results.entry_checks import MAX_PENDING_PER_PAIR
from tests.leagues.factories import (
    accept_new_challenge,
    close_season,
    create_league_win,
    enter_players,
    get_points,
    get_season,
    start_season,
)
from tests.players.factories import create_block
from tests.results.factories import create_pending_match


def enter_result(client, season, winner, loser, **overrides):
    body = {
        "id": str(uuid4()),
        "playerAId": str(loser.id),
        "playerBId": str(winner.id),
        "framesA": 2,
        "framesB": 5,
    }
    path = f"/seasons/{season.id}/results"
    return client.post(path, json=body | overrides, user=season.group.organizer)


def approve_result(client, season, match_id):
    path = f"/seasons/{season.id}/results/{match_id}/approve"
    return client.post(path, user=season.group.organizer)


@pytest.fixture
def added_player(client, group, season, opponent):
    """An entrant whom the organizer added, and who has done nothing in the league."""
    path = f"/leagues/{season.league_id}/entrants/{opponent.id}"
    client.put(path, json={"division": 1}, user=group.organizer)
    return opponent


def test_organizer_entry_waits_for_the_loser(client, season, players):
    match = enter_result(client, season, *players[:2]).json

    assert (match["status"], match["confirmerId"]) == ("pending_confirmation", str(players[1].id))


def test_resent_organizer_entry_returns_the_stored_match(client, season, players):
    match_id = enter_result(client, season, *players[:2]).json["id"]

    assert enter_result(client, season, *players[:2], id=match_id).json["id"] == match_id


def test_organizer_entry_needs_two_entrants(client, season, players, opponent):
    assert enter_result(client, season, players[0], opponent).json["error"] == "not_entrants"


def test_approval_awards_the_points(client, season, players):
    match = create_pending_match(*players[:2], league_season_id=season.id)

    approve_result(client, season, match.id)

    assert get_points(season, players[0]) == 3


def test_organizer_cannot_approve_their_own_entry(client, season, players):
    match_id = enter_result(client, season, *players[:2]).json["id"]

    assert approve_result(client, season, match_id).json["error"] == "approval_not_allowed"


def test_organizer_cannot_approve_a_match_that_they_played(client, group, season, players):
    enter_players(season, [group.organizer])
    match = create_pending_match(players[0], group.organizer, league_season_id=season.id)

    assert approve_result(client, season, match.id).json["error"] == "approval_not_allowed"


def test_organizer_cannot_approve_a_friendly(client, season, players):
    match = create_pending_match(*players[:2])

    assert approve_result(client, season, match.id).status_code == 404


def test_organizer_entry_of_a_pending_result_is_a_possible_duplicate(client, season, players):
    match = create_pending_match(*players[:2], league_season_id=season.id)

    refusal = enter_result(client, season, *players[:2]).json

    assert (refusal["error"], refusal["details"]) == (
        "possible_duplicate",
        {"matchId": str(match.id)},
    )


def test_organizer_entry_of_a_separate_match_is_stored(client, season, players):
    create_pending_match(*players[:2], league_season_id=season.id)

    match = enter_result(client, season, *players[:2], isSeparateMatch=True).json

    assert (match["status"], match["leagueSeasonId"]) == ("pending_confirmation", str(season.id))


def test_organizer_entry_may_follow_a_settled_result(client, season, players):
    match = create_pending_match(*players[:2], league_season_id=season.id)
    approve_result(client, season, match.id)

    assert enter_result(client, season, *players[:2]).status_code == 200


def test_organizer_entry_does_not_get_a_friendly_past_a_block(client, season, players):
    create_block(players[1], players[0])
    before_season = get_current_time() - timedelta(days=12)

    response = enter_result(client, season, *players[:2], playedAt=before_season.isoformat())

    assert response.json["error"] == "opponent_unavailable"


def test_organizer_entries_respect_the_pending_limit(client, season, players):
    for _ in range(MAX_PENDING_PER_PAIR):
        enter_result(client, season, *players[:2])

    assert enter_result(client, season, *players[:2]).json["error"] == "too_many_pending"


def test_withdrawn_entry_hides_the_arrangement_from_the_organizer(client, group, season, players):
    match_id = accept_new_challenge(client, season, *players[:2])["matchId"]
    enter_result(client, season, *players[:2])

    client.post(f"/matches/{match_id}/withdraw", user=group.organizer)

    assert client.get(f"/matches/{match_id}", user=group.organizer).status_code == 404


def test_result_against_an_added_player_cannot_be_approved(client, season, players, added_player):
    match = create_pending_match(players[0], added_player, league_season_id=season.id)

    assert approve_result(client, season, match.id).json["error"] == "confirmation_required"


def test_console_offers_no_approval_against_an_added_player(
    client, group, season, players, added_player
):
    create_pending_match(players[0], added_player, league_season_id=season.id)

    console = client.get(f"/leagues/{season.league_id}/console", user=group.organizer).json

    assert console["seasons"][0]["unresolvedResults"][0]["isApprovable"] is False


def test_next_season_does_not_make_an_added_player_approvable(
    client, group, season, players, added_player
):
    close_season(season)
    next_season = get_season(group)
    start_season(next_season)
    match = create_pending_match(players[0], added_player, league_season_id=next_season.id)

    assert approve_result(client, next_season, match.id).json["error"] == "confirmation_required"


def test_added_player_is_approvable_after_confirming_a_result(
    client, season, players, added_player
):
    create_league_win(season, players[1], added_player)
    match = create_pending_match(players[0], added_player, league_season_id=season.id)

    assert approve_result(client, season, match.id).json["status"] == "confirmed"


def test_added_player_is_approvable_in_an_accepted_challenge(client, season, players, added_player):
    accept_new_challenge(client, season, players[0], added_player)
    match = create_pending_match(players[0], added_player, league_season_id=season.id)

    assert approve_result(client, season, match.id).json["status"] == "confirmed"
