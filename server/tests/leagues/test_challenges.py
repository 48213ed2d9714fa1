from datetime import timedelta

import pytest
from sqlalchemy import func, select

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.matches.models import Match
from tests.leagues.factories import (
    accept_new_challenge,
    close_season,
    create_league,
    create_league_win,
    create_running_league,
    enter_players,
    get_season,
    list_entrants,
    send_challenge,
)
from tests.results.factories import create_pending_match


def get_invite_status(client, invite_id, user):
    return client.get(f"/invites/{invite_id}", user=user).json["status"]


def list_match_statuses():
    return list(db.session.scalars(select(Match.status)))


@pytest.mark.parametrize(
    ("position", "expected_error"), [(4, "out_of_range"), (5, None), (26, "out_of_range")]
)
def test_server_enforces_the_range_from_position_15(client, position, expected_error):
    season = get_season(create_running_league(26))
    players = list_entrants(season)

    response = send_challenge(client, season, players[14], players[position - 1])

    assert response.json.get("error") == expected_error


def test_challenge_needs_a_running_season(client, user, opponent):
    season = get_season(create_league())
    enter_players(season, [user, opponent])

    assert send_challenge(client, season, user, opponent).json["error"] == "season_not_running"


def test_challenge_needs_two_entrants(client, season, players, opponent):
    assert send_challenge(client, season, players[0], opponent).json["error"] == "not_entrants"


def test_challenge_needs_the_game_type_of_the_league(client, season, players):
    response = send_challenge(client, season, *players[:2], gameType="snooker")

    assert response.json["error"] == "game_type_mismatch"


def test_counter_offer_after_the_last_day_is_refused(client, season, players):
    invite_id = send_challenge(client, season, *players[:2]).json["id"]
    body = {"proposedAt": season.ends_at.isoformat()}

    response = client.post(f"/invites/{invite_id}/counter", json=body, user=players[1])

    assert response.json["error"] == "challenge_outside_season"


def test_result_fills_the_accepted_challenge_and_allows_another(client, season, players):
    accept_new_challenge(client, season, *players[:2])

    create_league_win(season, *players[:2])

    assert db.session.scalar(select(func.count(Match.id))) == 1
    assert send_challenge(client, season, *players[:2]).status_code == 201


def test_accepted_challenge_counts_after_the_players_drift_out_of_range(client):
    season = get_season(create_running_league(13))
    players = list_entrants(season)
    accept_new_challenge(client, season, players[0], players[10])
    create_league_win(season, players[0], players[12])
    create_league_win(season, players[11], players[10])

    match = create_league_win(season, players[10], players[0])

    assert match.league_season_id == season.id


def test_withdrawn_friendly_report_leaves_the_challenge_in_its_season(client, season, players):
    accept_new_challenge(client, season, *players[:2])
    match = create_pending_match(
        *players[:2],
        scheduled_match_id=db.session.scalar(select(Match.id)),
        played_at=get_current_time() - timedelta(days=12),
    )

    response = client.post(f"/matches/{match.id}/withdraw", user=players[0])

    assert response.json["leagueSeasonId"] == str(season.id)


def test_leaving_cancels_only_the_leavers_open_challenges(client, season, players):
    invite_ids = [
        send_challenge(client, season, players[0], other).json["id"] for other in players[1:]
    ]

    client.post(f"/leagues/{season.league_id}/leave", user=players[1])

    statuses = [get_invite_status(client, invite_id, players[0]) for invite_id in invite_ids]
    assert statuses == ["cancelled", "open"]


def test_leaving_cancels_accepted_challenges(client, season, players):
    accept_new_challenge(client, season, *players[:2])

    client.post(f"/leagues/{season.league_id}/leave", user=players[1])

    assert list_match_statuses() == ["cancelled"]


def test_closing_cancels_open_and_future_challenges(client, season, players):
    accept_new_challenge(client, season, *players[:2])
    invite_id = send_challenge(client, season, *players[1:]).json["id"]

    close_season(season)

    assert get_invite_status(client, invite_id, players[1]) == "cancelled"
    assert list_match_statuses() == ["cancelled"]


def test_withdrawn_report_of_a_leaver_cancels_the_challenge(client, season, players):
    accept_new_challenge(client, season, *players[:2])
    match = create_pending_match(*players[:2], league_season_id=season.id)
    client.post(f"/leagues/{season.league_id}/leave", user=players[1])

    response = client.post(f"/matches/{match.id}/withdraw", user=players[0])

    assert response.json["status"] == "cancelled"
