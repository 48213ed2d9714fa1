from datetime import timedelta

import time_machine

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.tournaments.rows import load_rows
from cueline.tournaments.tasks import call_scheduled_matches
from tests.tournaments.factories import (
    ROUND_ROBIN,
    configure_tables,
    create_live_tournament,
    get_match_path,
    get_match_status,
    list_push_titles,
    list_seeds,
    record_result,
    report_result,
)


def assign_table(client, tournament, number, table_number):
    path = f"{get_match_path(tournament, number)}/table"
    return client.put(path, user=tournament.organizer, json={"tableNumber": table_number}).json


def put_running_score(client, tournament, user, frames_a=2, frames_b=1):
    body = {"framesA": frames_a, "framesB": frames_b}
    return client.put(f"{get_match_path(tournament, 1)}/running-score", user=user, json=body)


def schedule_first_round(client, tournament, scheduled_at):
    body = {"bracket": "winners", "round": 1, "scheduledAt": scheduled_at.isoformat()}
    client.put(f"/tournaments/{tournament.id}/round-time", user=tournament.organizer, json=body)


def get_schedule(client, tournament):
    return client.get(f"/tournaments/{tournament.id}/schedule", user=tournament.organizer).json


def get_number_by_table(tournament):
    return {row.table_number: row.number for row in load_rows(tournament) if row.table_number}


def test_called_players_are_told_their_table(client, services, single, players):
    configure_tables(single, 3)

    assign_table(client, single, 1, 3)

    push = services.push_sender.messages[-1]
    assert (push.title, push.body) == ("You’re on table 3", "vs Player 1 · Winter Open")
    assert list_push_titles(services, players[0])[-1] == "You’re on table 3"


def test_table_beyond_the_count_is_refused(client, single):
    configure_tables(single, 2)

    assert assign_table(client, single, 1, 3)["error"] == "unknown_table"


def test_occupied_table_is_refused(client, single):
    configure_tables(single, 2)
    assign_table(client, single, 1, 1)

    assert assign_table(client, single, 2, 1)["error"] == "table_in_use"


def test_player_is_never_put_on_two_tables(client, organizer, players):
    tournament = create_live_tournament(organizer, players, format=ROUND_ROBIN)
    configure_tables(tournament, 2)
    assign_table(client, tournament, 1, 1)

    assert assign_table(client, tournament, 3, 2)["error"] == "player_on_table"


def test_occupied_table_cannot_be_removed(client, organizer, single):
    configure_tables(single, 2, auto_assign_tables=True)

    body = {"tableCount": 1, "autoAssignTables": True}
    response = client.put(f"/tournaments/{single.id}/tables", user=organizer, json=body)

    assert response.json["error"] == "table_in_use"


def test_next_ready_match_is_proposed_for_each_free_table(client, single):
    configure_tables(single, 3)
    assign_table(client, single, 1, 1)

    proposals = [table["proposedMatch"] for table in get_schedule(client, single)["tables"]]

    assert [match and match["number"] for match in proposals] == [None, 2, None]


def test_one_action_accepts_all_proposals(client, organizer, single):
    configure_tables(single, 2)

    client.post(f"/tournaments/{single.id}/tables/assign", user=organizer)

    assert get_number_by_table(single) == {1: 1, 2: 2}


def test_schedule_separates_playing_next_and_waiting(client, single):
    configure_tables(single, 1, auto_assign_tables=True)

    schedule = get_schedule(client, single)

    stages = ("playing", "next", "waiting")
    assert [[match["number"] for match in schedule[stage]] for stage in stages] == [[1], [2], [3]]


def test_automatic_assignment_skips_busy_players(organizer, players):
    tournament = create_live_tournament(organizer, players, format=ROUND_ROBIN)

    configure_tables(tournament, 4, auto_assign_tables=True)

    assert get_number_by_table(tournament) == {1: 1, 2: 2}


def test_free_table_stays_empty_while_every_opponent_is_playing(organizer, players):
    tournament = create_live_tournament(organizer, players, format=ROUND_ROBIN)
    configure_tables(tournament, 2, auto_assign_tables=True)

    record_result(tournament, 1)

    assert get_number_by_table(tournament) == {2: 2}


def test_result_hands_the_table_to_the_next_match(single):
    configure_tables(single, 1, auto_assign_tables=True)

    record_result(single, 1)

    assert get_number_by_table(single) == {1: 2}


def test_report_frees_the_table_before_its_confirmation(single):
    configure_tables(single, 1, auto_assign_tables=True)

    report_result(single, 1)

    assert get_number_by_table(single) == {1: 2}


def test_released_table_goes_to_another_match(client, organizer, single):
    configure_tables(single, 1, auto_assign_tables=True)

    client.delete(f"{get_match_path(single, 1)}/table", user=organizer)

    assert get_number_by_table(single) == {1: 2}


def test_match_is_not_called_before_its_time(client, single):
    schedule_first_round(client, single, get_current_time() + timedelta(hours=1))

    configure_tables(single, 1, auto_assign_tables=True)

    assert get_number_by_table(single) == {}


def test_match_is_called_when_its_time_comes(client, single):
    scheduled_at = get_current_time() + timedelta(hours=1)
    schedule_first_round(client, single, scheduled_at)
    configure_tables(single, 1, auto_assign_tables=True)

    with time_machine.travel(scheduled_at):
        call_scheduled_matches()

    db.session.expire_all()
    assert get_number_by_table(single) == {1: 1}


def test_match_time_is_announced_in_the_citys_time_zone(client, services, organizer, single):
    body = {"scheduledAt": "2030-07-06T18:30:00Z"}

    client.put(f"{get_match_path(single, 1)}/time", user=organizer, json=body)

    assert services.push_sender.messages[-1].body == "Winter Open: 6 Jul, 19:30"


def test_running_score_never_advances_anyone(client, single, players):
    put_running_score(client, single, players[0], 5, 0)

    assert (get_match_status(single, 1), list_seeds(single, 3)) == ("playing", [])


def test_running_score_of_another_entrant_is_refused(client, single, players):
    assert put_running_score(client, single, players[1]).status_code == 403


def test_running_score_after_the_result_is_refused(client, organizer, single):
    record_result(single, 1)

    assert put_running_score(client, single, organizer).json["error"] == "match_not_open"


def test_running_score_can_be_cleared(client, single, players):
    put_running_score(client, single, players[0])

    client.delete(f"{get_match_path(single, 1)}/running-score", user=players[3])

    assert get_match_status(single, 1) == "ready"
