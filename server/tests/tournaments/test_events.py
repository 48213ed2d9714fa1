from tests.tournaments.factories import (
    DOUBLE,
    configure_tables,
    create_live_tournament,
    create_tournament,
    get_match_path,
    get_match_row,
    list_bracket_updates,
    record_result,
    report_result,
)


def get_bracket(client, tournament):
    return client.get(f"/tournaments/{tournament.id}/bracket", user=tournament.organizer).json


def test_update_holds_only_changed_rows(services, double):
    record_result(double, 1)

    (update,) = list_bracket_updates(services, double)
    assert [match["number"] for match in update["matches"]] == [1, 3, 4]


def test_updates_applied_in_version_order_rebuild_the_bracket(client, services, organizer, double):
    bracket = get_bracket(client, double)
    configure_tables(double, 1, auto_assign_tables=True)
    score_path = f"{get_match_path(double, 1)}/running-score"
    client.put(score_path, user=organizer, json={"framesA": 1, "framesB": 0})
    record_result(double, 1)
    report_result(double, 2)
    record_result(double, 1, 3, 5)
    client.delete(f"/tournaments/{double.id}/entries/{double.entries[2].id}", user=organizer)

    match_by_id = {match["id"]: match for match in bracket["matches"]}
    updates = list_bracket_updates(services, double)
    for update in updates:
        match_by_id |= {match["id"]: match for match in update["matches"]}

    expected = get_bracket(client, double)
    expected_versions = list(range(bracket["version"] + 1, expected["version"] + 1))
    assert [update["version"] for update in updates] == expected_versions
    assert list(match_by_id.values()) == expected["matches"]


def test_bracket_reset_appears_when_the_losers_champion_wins(client, organizer):
    tournament = create_live_tournament(organizer, ["Al", "Bo"], format=DOUBLE)
    record_result(tournament, 1)
    assert len(get_bracket(client, tournament)["matches"]) == 2

    record_result(tournament, 2, 3, 5)

    assert len(get_bracket(client, tournament)["matches"]) == 3


def test_bracket_reset_is_removed_by_a_correction(services, organizer):
    tournament = create_live_tournament(organizer, ["Al", "Bo"], format=DOUBLE)
    record_result(tournament, 1)
    record_result(tournament, 2, 3, 5)

    record_result(tournament, 2, 5, 3)

    update = list_bracket_updates(services, tournament)[-1]
    assert update["removedMatchIds"] == [str(get_match_row(tournament, 3).id)]


def test_draft_rows_reach_only_the_organizer(client, services, organizer, players):
    tournament = create_tournament(organizer, players)
    client.post(f"/tournaments/{tournament.id}/bracket", user=organizer)

    body = {"scheduledAt": "2030-01-05T12:00:00Z"}
    client.put(f"{get_match_path(tournament, 1)}/time", user=organizer, json=body)

    events = services.event_publisher.events
    rooms = [room for event in events if event.name == "bracket:update" for room in event.rooms]
    assert rooms == [f"user:{organizer.id}"]
    assert services.push_sender.messages == []


def test_refused_result_emits_nothing(client, services, organizer, single):
    body = {"framesA": 4, "framesB": 4}

    client.put(f"{get_match_path(single, 1)}/result", user=organizer, json=body)

    assert list_bracket_updates(services, single) == []
