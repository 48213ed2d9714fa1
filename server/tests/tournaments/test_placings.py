from cueline.achievements.definitions import AchievementCode
from cueline.achievements.service import find_achievement
from tests.players.factories import create_block
from tests.results.factories import restore_match, void_matches
from tests.tournaments.factories import (
    ROUND_ROBIN,
    create_finished_tournament,
    get_match_path,
    get_match_row,
    get_match_status,
    play_remaining_matches,
)


def put_prizes(client, tournament, *places):
    body = {"prizes": [{"place": place, "description": f"Prize {place}"} for place in places]}
    client.put(f"/tournaments/{tournament.id}/prizes", user=tournament.organizer, json=body)


def list_prize_winner_seeds(client, tournament):
    prizes = client.get(f"/tournaments/{tournament.id}", user=tournament.organizer).json["prizes"]
    return [[winner["seed"] for winner in prize["winners"]] for prize in prizes]


def has_title(user):
    return find_achievement(user, AchievementCode.TOURNAMENT_CHAMPION) is not None


def test_finish_needs_every_result(client, organizer, single):
    response = client.post(f"/tournaments/{single.id}/finish", user=organizer)

    assert response.json["error"] == "matches_remaining"


def test_finish_sets_the_podium(client, organizer, single):
    play_remaining_matches(single)

    podium = client.post(f"/tournaments/{single.id}/finish", user=organizer).json["podium"]

    assert [entry["finalPlace"] for entry in podium] == [1, 2, 3, 3]


def test_finish_awards_prizes_to_everyone_who_shares_a_place(client, organizer, single):
    put_prizes(client, single, 1, 3, 4, 5)
    play_remaining_matches(single)

    client.post(f"/tournaments/{single.id}/finish", user=organizer)

    assert list_prize_winner_seeds(client, single) == [[1], [3, 4], [3, 4], []]


def test_only_the_champion_earns_the_title(organizer, players):
    create_finished_tournament(organizer, players)

    assert [has_title(player) for player in players] == [True, False, False, False]


def test_round_robin_places_follow_the_standings(organizer):
    tournament = create_finished_tournament(organizer, ["Al", "Bo", "Cy"], format=ROUND_ROBIN)

    assert [entry.final_place for entry in tournament.entries] == [1, 2, 3]


def test_finished_bracket_refuses_corrections(client, organizer):
    tournament = create_finished_tournament(organizer, ["Al", "Bo"])

    body = {"framesA": 0, "framesB": 5}
    response = client.put(f"{get_match_path(tournament, 1)}/result", user=organizer, json=body)

    assert response.json["error"] == "tournament_finished"


def test_void_in_a_finished_bracket_only_marks_the_match(organizer, players):
    tournament = create_finished_tournament(organizer, players)

    void_matches(get_match_row(tournament, 1).match)

    assert [get_match_status(tournament, n) for n in (1, 3)] == ["voided", "finished"]
    assert has_title(players[0])


def test_void_of_the_final_revokes_title_and_prize(client, organizer, user, opponent):
    tournament = create_finished_tournament(organizer, [user, opponent])
    put_prizes(client, tournament, 1, 2)

    void_matches(get_match_row(tournament, 1).match)

    assert list_prize_winner_seeds(client, tournament) == [[], [2]]
    assert not has_title(user)


def test_restore_of_the_final_returns_title_and_prize(client, organizer, user, opponent):
    tournament = create_finished_tournament(organizer, [user, opponent])
    put_prizes(client, tournament, 1)
    final_match = get_match_row(tournament, 1).match
    void_matches(final_match)

    restore_match(final_match)

    assert list_prize_winner_seeds(client, tournament) == [[1]]
    assert has_title(user)


def test_past_tournaments_list_place_and_prizes(client, organizer, user, opponent):
    put_prizes(client, create_finished_tournament(organizer, [user, opponent]), 1, 2)

    (item,) = client.get(f"/players/{opponent.id}/tournaments", user=user).json["items"]

    assert item["finalPlace"] == 2
    assert [prize["description"] for prize in item["prizes"]] == ["Prize 2"]


def test_past_tournaments_are_hidden_by_a_block(client, user, opponent):
    create_block(opponent, user)

    assert client.get(f"/players/{opponent.id}/tournaments", user=user).status_code == 404
