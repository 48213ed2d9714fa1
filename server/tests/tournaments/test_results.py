"""The organizer's results, walkovers and corrections."""

from sqlalchemy import func, select

from cueline.core.database import db
from cueline.matches.models import Match, MatchStatus
from cueline.ratings.service import get_rating_values
from cueline.ratings.verification import find_differences
from cueline.reports.models import Report, ReportTrigger
from cueline.rules.game_types import GameType
from tests.tournaments.factories import (
    create_live_tournament,
    create_tournament,
    get_match_path,
    get_match_row,
    get_match_status,
    list_push_titles,
    list_seeds,
    play_remaining_matches,
    record_result,
)


def put_result(client, tournament, number, frames_a, frames_b, **options):
    body = {"framesA": frames_a, "framesB": frames_b, **options}
    path = f"{get_match_path(tournament, number)}/result"
    return client.put(path, user=tournament.organizer, json=body).json


def put_walkover(client, tournament, number, winner_seed):
    body = {"winnerEntryId": winner_seed and str(tournament.entries[winner_seed - 1].id)}
    path = f"{get_match_path(tournament, number)}/walkover"
    return client.put(path, user=tournament.organizer, json=body).json


def correct_winner(client, tournament, number):
    """Give the match to side B, and agree to reset whatever depends on it."""
    details = put_result(client, tournament, number, 3, 5)["details"]
    return put_result(client, tournament, number, 3, 5, **details)


def list_ratings(players):
    return list(get_rating_values([player.id for player in players], GameType.POOL).values())


def count_matches():
    return db.session.scalar(select(func.count(Match.id)))


def test_result_moves_winner_and_loser(client, double):
    put_result(client, double, 1, 3, 5)

    assert (list_seeds(double, 4), list_seeds(double, 3)) == ([4], [1])


def test_result_is_rated_at_once(client, single, players):
    row = put_result(client, single, 1, 5, 3)

    assert (row["status"], row["winnerId"]) == ("finished", str(players[0].id))
    assert list_ratings(players) == [1220, 1200, 1200, 1180]


def test_repeated_result_stores_one_match(client, single):
    record_result(single, 1)

    put_result(client, single, 1, 5, 3)

    assert count_matches() == 1


def test_equal_frames_are_refused(client, single):
    assert put_result(client, single, 1, 4, 4)["error"] == "equal_frames"


def test_result_needs_two_players(client, single):
    assert put_result(client, single, 3, 5, 0)["error"] == "match_not_ready"


def test_result_in_a_draft_is_refused(client, organizer, players):
    tournament = create_tournament(organizer, players)
    client.post(f"/tournaments/{tournament.id}/bracket", user=organizer)

    assert put_result(client, tournament, 1, 5, 0)["error"] == "tournament_not_started"


def test_guest_match_advances_the_bracket_without_a_match(client, organizer, players):
    tournament = create_live_tournament(organizer, [*players[:3], "Dave"])

    put_result(client, tournament, 1, 2, 5)

    assert list_seeds(tournament, 3) == [4]
    assert count_matches() == 0


def test_walkover_is_a_bracket_loss_without_a_match(client, double):
    put_walkover(client, double, 1, winner_seed=4)

    assert (list_seeds(double, 4), list_seeds(double, 3)) == ([4], [1])
    assert count_matches() == 0


def test_walkover_winner_must_be_in_the_match(client, single):
    assert put_walkover(client, single, 1, winner_seed=2)["error"] == "winner_not_in_match"


def test_double_absence_gives_the_next_opponent_a_bye(client, single):
    put_walkover(client, single, 1, winner_seed=None)

    assert get_match_row(single, 3).is_bye_a


def test_same_winner_correction_changes_only_the_frames(client, single):
    play_remaining_matches(single)

    row = put_result(client, single, 1, 5, 0)

    assert row["framesB"] == get_match_row(single, 1).match.frames_b == 0
    assert get_match_status(single, 3) == "finished"


def test_played_result_replaces_a_walkover_of_the_same_winner(client, single):
    put_walkover(client, single, 1, winner_seed=1)
    play_remaining_matches(single)

    row = put_result(client, single, 1, 5, 2)

    assert row["status"] == get_match_status(single, 3) == "finished"


def test_walkover_in_place_of_a_result_voids_the_match(client, single, players):
    match = record_result(single, 1).match

    put_walkover(client, single, 1, winner_seed=1)

    assert match.status is MatchStatus.VOIDED
    assert list_ratings(players) == [1200] * 4


def test_corrected_winner_swaps_both_players(client, double):
    record_result(double, 1)

    put_result(client, double, 1, 3, 5)

    assert (list_seeds(double, 4), list_seeds(double, 3)) == ([4], [1])


def test_ratings_reflect_only_the_correction(client, double, players):
    record_result(double, 1)

    put_result(client, double, 1, 3, 5)

    assert list_ratings(players) == [1180, 1200, 1200, 1220]


def test_preview_lists_only_dependent_matches_with_progress(client, organizer, double):
    for number in (1, 2, 4):
        record_result(double, number)

    query = {"winnerEntryId": double.entries[3].id}
    path = f"{get_match_path(double, 1)}/dependents"
    dependents = client.get(path, query_string=query, user=organizer).json["items"]

    assert [match["number"] for match in dependents] == [4]


def test_correction_with_dependents_needs_agreement(client, single):
    play_remaining_matches(single)

    refusal = put_result(client, single, 1, 3, 5)

    assert refusal["details"] == {"resetMatchIds": [str(get_match_row(single, 3).id)]}
    assert list_seeds(single, 3) == [1, 2]


def test_agreed_correction_resets_only_dependent_matches(client, single):
    play_remaining_matches(single)

    correct_winner(client, single, 1)

    assert [get_match_status(single, number) for number in (2, 3)] == ["finished", "ready"]


def test_reset_match_stays_rated_outside_the_bracket(client, single):
    play_remaining_matches(single)
    final_match = get_match_row(single, 3).match

    correct_winner(client, single, 1)

    assert (final_match.rated, final_match.tournament_match_id) == (True, None)


def test_correction_replays_later_ratings(client, double):
    play_remaining_matches(double)

    correct_winner(client, double, 1)

    assert list(find_differences()) == []


def test_players_of_a_reset_match_are_notified(client, services, single, players):
    play_remaining_matches(single)

    correct_winner(client, single, 1)

    assert "The bracket was corrected" in list_push_titles(services, players[1])


def test_reopened_match_can_be_played_again(client, organizer, single, players):
    record_result(single, 1)

    response = client.post(f"{get_match_path(single, 1)}/reopen", user=organizer)

    assert (response.json["status"], list_seeds(single, 3)) == ("ready", [])
    assert list_ratings(players) == [1200] * 4


def test_correction_to_the_organizers_own_win_opens_a_report(client, organizer, user):
    tournament = create_live_tournament(organizer, [user, organizer])
    record_result(tournament, 1)

    put_result(client, tournament, 1, 3, 5)

    assert db.session.scalars(select(Report.trigger)).all() == [ReportTrigger.ORGANIZER_OWN_WIN]


def test_organizer_who_discards_their_own_loss_is_reported(client, organizer, user):
    tournament = create_live_tournament(organizer, [user, organizer])
    match_id = record_result(tournament, 1).match_id

    client.post(f"{get_match_path(tournament, 1)}/reopen", user=organizer)

    assert db.session.scalars(select(Report.target_id)).all() == [match_id]
