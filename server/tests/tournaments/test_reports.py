"""Players' own reports of tournament matches, and moderators' decisions about them."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import time_machine
from sqlalchemy import select

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.matches.models import Match, MatchStatus
from cueline.results.tasks import auto_confirm_matches
from tests.players.factories import create_block
from tests.results.factories import DISPUTE_REASON, build_report_body, restore_match, void_matches
from tests.tournaments.factories import (
    DOUBLE,
    create_live_tournament,
    get_match_path,
    get_match_row,
    get_match_status,
    list_seeds,
    play_remaining_matches,
    record_result,
    report_result,
)


def post_report(client, tournament, number, reporter, opponent, **overrides):
    row_id = str(get_match_row(tournament, number).id)
    body = build_report_body(opponent, tournamentMatchId=row_id, **overrides)
    return client.post("/matches", user=reporter, json=body).json


def dispute_match(client, match):
    body = {"reason": DISPUTE_REASON}
    client.post(f"/matches/{match.id}/dispute", user=match.player_b, json=body)


def test_pending_report_shows_its_score_and_advances_nobody(client, single, players):
    post_report(client, single, 1, players[3], players[0])

    row = get_match_row(single, 1)
    assert get_match_status(single, 1) == "reported"
    assert (row.provisional_frames_a, row.provisional_frames_b) == (3, 5)
    assert list_seeds(single, 3) == []


def test_match_detail_names_its_tournament(client, single, players):
    match = post_report(client, single, 1, players[3], players[0])

    assert match["tournament"]["name"] == "Winter Open"


def test_confirmation_advances_the_winner(client, single, players):
    match = report_result(single, 1)

    client.post(f"/matches/{match.id}/confirm", user=players[0])

    assert list_seeds(single, 3) == [4]


def test_automatic_confirmation_advances_the_winner(single):
    report_result(single, 1)

    with time_machine.travel(get_current_time() + timedelta(hours=73)):
        auto_confirm_matches()

    db.session.expire_all()
    assert list_seeds(single, 3) == [4]


def test_approval_advances_the_winner(client, organizer, single):
    report_result(single, 1)

    client.post(f"{get_match_path(single, 1)}/approve", user=organizer)

    assert list_seeds(single, 3) == [4]


def test_approval_needs_a_report(client, organizer, single):
    response = client.post(f"{get_match_path(single, 1)}/approve", user=organizer)

    assert response.json["error"] == "no_report"


def test_entry_of_the_reported_score_confirms_that_report(single):
    match = report_result(single, 1)

    record_result(single, 1, 3, 5)

    assert match.status is MatchStatus.CONFIRMED


def test_dispute_does_not_block_the_organizers_entry(client, single):
    match = report_result(single, 1)
    dispute_match(client, match)

    record_result(single, 1, 5, 4)

    assert (match.status, list_seeds(single, 3)) == (MatchStatus.CANCELLED, [1])


def test_withdrawn_report_reopens_the_match(client, single, players):
    match = report_result(single, 1)

    client.post(f"/matches/{match.id}/withdraw", user=players[3])

    assert get_match_status(single, 1) == "ready"


def test_late_report_points_to_the_organizers_entry(client, single, players):
    match_id = record_result(single, 1).match_id

    refusal = post_report(client, single, 1, players[0], players[3])

    assert refusal["error"] == "possible_duplicate"
    assert refusal["details"] == {"matchId": str(match_id)}


def test_late_report_resent_as_separate_is_a_friendly(client, single, players):
    record_result(single, 1)

    match = post_report(client, single, 1, players[0], players[3], isSeparateMatch=True)

    assert (match["status"], match["tournamentMatchId"]) == ("pending_confirmation", None)


def test_late_report_after_cancellation_is_refused(client, organizer, single, players):
    client.post(f"/tournaments/{single.id}/cancel", user=organizer)

    refusal = post_report(client, single, 1, players[0], players[3])

    assert refusal["error"] == "tournament_match_closed"


def test_report_of_another_pairs_match_is_refused(client, single, players):
    refusal = post_report(client, single, 1, players[1], players[3])

    assert refusal["error"] == "tournament_match_closed"


def test_report_in_another_game_type_is_refused(client, single, players):
    refusal = post_report(client, single, 1, players[0], players[3], gameType="snooker")

    assert refusal["error"] == "wrong_game_type"


def test_rematch_in_the_bracket_is_no_duplicate(client, organizer, user, opponent):
    tournament = create_live_tournament(organizer, [user, opponent], format=DOUBLE)
    record_result(tournament, 1)

    assert post_report(client, tournament, 2, user, opponent)["status"] == "pending_confirmation"


def test_blocking_does_not_stop_a_report(client, single, players):
    create_block(players[3], players[0])

    match = post_report(client, single, 1, players[0], players[3])

    assert match["status"] == "pending_confirmation"


def test_void_reopens_the_match_and_resets_its_dependents(single):
    play_remaining_matches(single)

    void_matches(get_match_row(single, 1).match)

    assert [get_match_status(single, n) for n in (1, 2, 3)] == ["ready", "finished", "waiting"]


def test_void_of_a_match_and_its_dependent_together(single):
    play_remaining_matches(single)

    void_matches(get_match_row(single, 1).match, get_match_row(single, 3).match)

    assert [get_match_status(single, n) for n in (1, 2, 3)] == ["ready", "finished", "waiting"]


def test_restore_advances_the_winner_again(single):
    match = record_result(single, 1).match
    void_matches(match)

    restore_match(match)

    assert list_seeds(single, 3) == [1]


def test_restore_after_a_new_result_leaves_the_bracket_alone(single):
    match = record_result(single, 1).match
    void_matches(match)
    record_result(single, 1, 3, 5)

    restore_match(match)

    assert (match.tournament_match_id, list_seeds(single, 3)) == (None, [4])


def test_simultaneous_confirmation_and_entry_leave_one_result(app, client, organizer, single):
    match = report_result(single, 1)
    requests = [
        ("POST", f"/matches/{match.id}/confirm", client.create_headers(match.player_b)),
        ("PUT", f"{get_match_path(single, 1)}/result", client.create_headers(organizer)),
    ]

    def send_request(request):
        method, path, headers = request
        with app.app_context():
            body = {"framesA": 5, "framesB": 0}
            return app.test_client().open(path, method=method, headers=headers, json=body)

    with ThreadPoolExecutor(2) as executor:
        status_codes = {response.status_code for response in executor.map(send_request, requests)}

    db.session.expire_all()
    confirmed_matches = db.session.scalars(select(Match).filter_by(status="confirmed")).all()
    assert status_codes <= {200, 409}
    assert confirmed_matches == [get_match_row(single, 1).match]


def test_backdating_does_not_make_a_tournament_loss_unrated(client, single):
    row = get_match_row(single, 1)
    winner, loser = row.users
    body = build_report_body(
        winner,
        framesWon=0,
        tournamentMatchId=str(row.id),
        playedAt=(get_current_time() - timedelta(days=15)).isoformat(),
    )
    match_id = client.post("/matches", json=body, user=loser).json["id"]

    assert client.post(f"/matches/{match_id}/confirm", user=winner).json["rated"]
