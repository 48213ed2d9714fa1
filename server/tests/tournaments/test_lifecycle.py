import pytest

from cueline.accounts.cities import CityChoice
from cueline.core.errors import RefusalError
from cueline.core.transaction import open_transaction
from cueline.tournaments.service import reassign_tournament
from tests.clubs.factories import create_club
from tests.factories import create_suspended_user
from tests.tournaments.factories import (
    DOUBLE,
    build_guest_names,
    build_tournament_body,
    create_tournament,
    get_match_path,
    list_push_titles,
    report_result,
)


def generate_draft(client, tournament):
    return client.post(f"/tournaments/{tournament.id}/bracket", user=tournament.organizer).json


def test_tournament_is_created_in_the_organizers_city(client, organizer):
    response = client.post("/tournaments", user=organizer, json=build_tournament_body())

    expected_fields = {"city": "Leeds", "region": "West Yorkshire", "status": "registration"}
    assert response.status_code == 201
    assert response.json.items() >= expected_fields.items()


def test_tournament_at_a_club_is_in_the_clubs_city(client, organizer):
    club = create_club(city=CityChoice("York"))

    body = build_tournament_body(clubId=str(club.id))

    assert client.post("/tournaments", user=organizer, json=body).json["city"] == "York"


@pytest.mark.parametrize("max_entrants", [3, 129])
def test_entrant_limit_outside_range_is_refused(client, organizer, max_entrants):
    body = build_tournament_body(maxEntrants=max_entrants)

    assert client.post("/tournaments", user=organizer, json=body).status_code == 422


def test_entrant_limit_cannot_drop_below_entrant_count(client, organizer):
    tournament = create_tournament(organizer, build_guest_names(5))

    body = build_tournament_body(maxEntrants=4)
    response = client.put(f"/tournaments/{tournament.id}", user=organizer, json=body)

    assert response.json["error"] == "limit_below_entrant_count"


@pytest.mark.parametrize("change", [{"format": "round_robin"}, {"gameType": "snooker"}])
def test_format_and_game_type_lock_at_the_start(client, organizer, single, change):
    body = build_tournament_body(**change)

    response = client.put(f"/tournaments/{single.id}", user=organizer, json=body)

    assert response.json["error"] == "tournament_started"


def test_early_start_moves_the_start_time(client, organizer, players):
    tournament = create_tournament(organizer, players)

    client.post(f"/tournaments/{tournament.id}/start", user=organizer, json={})

    assert tournament.starts_at == tournament.started_at.replace(second=0, microsecond=0)


def test_entrants_are_notified_of_a_new_start_time(client, services, organizer, user):
    tournament = create_tournament(organizer, [user])

    client.put(f"/tournaments/{tournament.id}", user=organizer, json=build_tournament_body())

    assert list_push_titles(services, user) == ["Time or venue changed"]


def test_organizer_routes_refuse_an_entrant(client, single, players):
    path, match_path = f"/tournaments/{single.id}", get_match_path(single, 1)
    entry_path = f"{path}/entries/{single.entries[1].id}"
    body = build_tournament_body(
        **{"prizes": [], "entryIds": [], "isOpen": True, "isCheckedIn": True},
        **{"tableCount": 1, "autoAssignTables": True, "tableNumber": 1, "winnerEntryId": None},
        **{"scheduledAt": None, "bracket": "winners", "round": 1, "framesA": 5, "framesB": 0},
    )
    urls_by_method = {
        "POST": [
            *(f"{path}/{name}" for name in ("start", "finish", "cancel", "bracket", "guests")),
            *(f"{path}/{name}" for name in ("seeds/shuffle", "entries/remove-absent")),
            *(f"{path}/tables/assign", f"{entry_path}/reinstate"),
            *(f"{match_path}/approve", f"{match_path}/reopen"),
        ],
        "PUT": [
            *(path, f"{entry_path}/check-in"),
            *(f"{path}/{name}" for name in ("prizes", "seeds", "check-in", "tables", "round-time")),
            *(f"{match_path}/{name}" for name in ("result", "walkover", "time", "table")),
        ],
        "DELETE": [entry_path, f"{path}/seeds", f"{match_path}/table"],
        "GET": [f"{match_path}/dependents"],
    }

    for method, urls in urls_by_method.items():
        for url in urls:
            response = client.open(url, method=method, user=players[0], json=body)
            assert response.json["error"] == "not_organizer", (method, url)


def test_draw_needs_two_entrants(client, organizer, user):
    tournament = create_tournament(organizer, [user])

    assert generate_draft(client, tournament)["error"] == "not_enough_entrants"


def test_six_entrants_get_eight_slots_and_byes_for_two_top_seeds(client, organizer):
    tournament = create_tournament(organizer, build_guest_names(6), format=DOUBLE)

    bracket = generate_draft(client, tournament)

    first_round = bracket["matches"][:4]
    bye_sides = [match["sideA"] for match in first_round if match["sideB"]["type"] == "bye"]
    assert bracket["slotCount"] == 8
    assert [side["entrant"]["seed"] for side in bye_sides] == [1, 2]


def test_undecided_side_names_its_source_match(client, organizer):
    tournament = create_tournament(organizer, build_guest_names(4), format=DOUBLE)

    first_match, _, losers_match, *_ = generate_draft(client, tournament)["matches"]

    expected_side = {"type": "undecided", "entrant": None, "sourceType": "loser", "sourceNumber": 1}
    assert losers_match["sideA"] == expected_side
    assert first_match["loserNextMatchId"] == losers_match["id"]


def test_draft_is_hidden_from_entrants(client, organizer, players):
    tournament = create_tournament(organizer, players)
    generate_draft(client, tournament)

    bracket = client.get(f"/tournaments/{tournament.id}/bracket", user=players[0]).json

    assert bracket["matches"] == []


def test_new_entry_discards_the_draft(client, organizer, players, user):
    tournament = create_tournament(organizer, players)
    generate_draft(client, tournament)

    client.post(f"/tournaments/{tournament.id}/entries", user=user)

    assert client.get(f"/tournaments/{tournament.id}", user=organizer).json["hasBracket"] is False


def test_start_is_refused_if_the_previewed_draft_is_gone(client, organizer, players, user):
    tournament = create_tournament(organizer, players)
    body = {"bracketVersion": generate_draft(client, tournament)["version"]}
    client.post(f"/tournaments/{tournament.id}/entries", user=user)

    response = client.post(f"/tournaments/{tournament.id}/start", user=organizer, json=body)

    assert response.json["error"] == "bracket_changed"


def test_start_publishes_the_draft(client, organizer, players):
    tournament = create_tournament(organizer, players)
    draft = generate_draft(client, tournament)

    client.post(f"/tournaments/{tournament.id}/start", user=organizer)

    bracket = client.get(f"/tournaments/{tournament.id}/bracket", user=players[0]).json
    assert bracket == draft | {"isDraft": False}


def test_cancellation_notifies_entrants(client, services, organizer, players, single):
    response = client.post(f"/tournaments/{single.id}/cancel", user=organizer)

    assert response.json["status"] == "cancelled"
    assert list_push_titles(services, players[0])[-1] == "Tournament cancelled"


def test_cancellation_turns_a_pending_report_into_a_friendly(client, organizer, single):
    match = report_result(single, 1)

    client.post(f"/tournaments/{single.id}/cancel", user=organizer)

    assert match.is_pending
    assert match.tournament_match_id is None


def test_reassigned_organizer_can_enter_results(client, single, user):
    with open_transaction() as transaction:
        reassign_tournament(transaction, single, user)

    body = {"framesA": 5, "framesB": 3}
    response = client.put(f"{get_match_path(single, 1)}/result", user=user, json=body)

    assert response.status_code == 200


def test_reassignment_to_a_suspended_user_is_refused(single):
    suspended_user = create_suspended_user()

    with pytest.raises(RefusalError), open_transaction() as transaction:
        reassign_tournament(transaction, single, suspended_user)


def test_tournament_at_an_unapproved_club_is_refused(client, organizer):
    body = build_tournament_body(clubId=str(create_club(suggested_by=organizer).id))

    assert client.post("/tournaments", json=body, user=organizer).json["error"] == "club_not_found"
