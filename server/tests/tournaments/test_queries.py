from datetime import timedelta

import pytest

from cueline.accounts.cities import CityChoice
from cueline.core.clock import get_current_time
from cueline.tournaments.models import TournamentScope
from tests.clubs.factories import create_club
from tests.database import count_request_queries
from tests.factories import create_user, create_users
from tests.tournaments.factories import (
    ROUND_ROBIN,
    build_guest_names,
    configure_tables,
    create_finished_tournament,
    create_live_tournament,
    create_tournament,
    record_result,
    report_result,
)

BRADFORD = CityChoice("Bradford", "West Yorkshire", "GB")


def list_names(client, path, user):
    return [item["name"] for item in client.get(path, user=user).json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", {"Leeds", "Bradford regional", "York entered"}),
        ("scope=local", {"Leeds"}),
        ("scope=regional", {"Bradford regional"}),
        ("gameType=snooker", set()),
        ("status=live", set()),
    ],
)
def test_list_is_filtered(client, organizer, user, query, expected_names):
    neighbor, stranger = create_user(city=BRADFORD), create_user(city=CityChoice("York"))
    create_tournament(organizer, name="Leeds")
    create_tournament(neighbor, name="Bradford local")
    create_tournament(neighbor, name="Bradford regional", scope=TournamentScope.REGIONAL)
    create_tournament(stranger, name="York regional", scope=TournamentScope.REGIONAL)
    create_tournament(stranger, [user], name="York entered")

    assert set(list_names(client, f"/tournaments?{query}", user)) == expected_names


def test_upcoming_list_is_paged_by_start_time(client, organizer):
    for day_count in (3, 1, 2):
        starts_at = get_current_time() + timedelta(days=day_count)
        create_tournament(organizer, name=f"Day {day_count}", starts_at=starts_at)
    path = "/tournaments?status=registration&limit=2"

    cursor = client.get(path, user=organizer).json["nextCursor"]

    assert list_names(client, f"{path}&cursor={cursor}", organizer) == ["Day 3"]


def test_list_item_shows_champion_and_own_entry(client, organizer, user):
    create_finished_tournament(organizer, ["Dave", user])

    (item,) = client.get("/tournaments?status=finished", user=user).json["items"]

    assert (item["champion"]["displayName"], item["isEntered"]) == ("Dave", True)


def test_organized_list_is_paged_with_unfinished_first(client, organizer, user):
    create_tournament(organizer, name="Open")
    create_finished_tournament(organizer, ["Al", "Bo"], name="Finished")
    create_tournament(user, name="Of another organizer")
    path = "/tournaments/organized?limit=1"

    cursor = client.get(path, user=organizer).json["nextCursor"]

    assert list_names(client, f"{path}&cursor={cursor}", organizer) == ["Finished"]


def test_club_lists_its_unfinished_tournaments(client, organizer):
    club = create_club()
    create_tournament(organizer, name="Open", club_id=club.id)
    create_finished_tournament(organizer, ["Al", "Bo"], club_id=club.id)
    create_tournament(organizer, name="Elsewhere")

    assert list_names(client, f"/clubs/{club.id}/tournaments", organizer) == ["Open"]


def test_detail_has_own_entry_and_next_match(client, single, players):
    record_result(single, 1)

    detail = client.get(f"/tournaments/{single.id}", user=players[0]).json

    assert (detail["myEntry"]["seed"], detail["myNextMatch"]["number"]) == (1, 3)


def test_eliminated_player_has_no_next_match(client, single, players):
    record_result(single, 1)

    assert client.get(f"/tournaments/{single.id}", user=players[3]).json["myNextMatch"] is None


def test_playable_matches_exclude_reported_ones(client, organizer, players):
    tournament = create_live_tournament(organizer, players, format=ROUND_ROBIN)
    report_result(tournament, 1)

    items = client.get("/tournament-matches/playable", user=players[0]).json["items"]

    assert [item["opponent"]["seed"] for item in items] == [3, 2]


def test_round_robin_loads_one_round_with_its_idle_entrant(client, organizer):
    tournament = create_live_tournament(organizer, build_guest_names(5), format=ROUND_ROBIN)

    bracket = client.get(f"/tournaments/{tournament.id}/bracket?round=1", user=organizer).json

    assert (len(bracket["matches"]), bracket["roundCount"]) == (2, 5)
    assert bracket["idleEntrant"]["seed"] == 1


def test_bracket_is_filtered_by_entry(client, organizer):
    tournament = create_live_tournament(organizer, build_guest_names(5), format=ROUND_ROBIN)

    path = f"/tournaments/{tournament.id}/bracket?entryId={tournament.entries[0].id}"
    matches = client.get(path, user=organizer).json["matches"]

    assert [match["round"] for match in matches] == [2, 3, 4, 5]


def test_standings_name_the_deciding_tie_break(client, organizer):
    tournament = create_live_tournament(organizer, build_guest_names(3), format=ROUND_ROBIN)
    for number, frames in enumerate([(5, 3), (4, 5), (5, 0)], start=1):
        record_result(tournament, number, *frames)

    rows = client.get(f"/tournaments/{tournament.id}/standings", user=organizer).json["items"]

    assert [row["entrant"]["seed"] for row in rows] == [1, 3, 2]
    assert {row["tieBreak"] for row in rows} == {"frame_difference"}


def test_query_counts_do_not_grow_with_the_data(client, organizer, user):
    def count_queries(opponent_count):
        opponents = create_users(opponent_count)
        create_finished_tournament(opponents[0], [user, opponents[1]])
        tournament = create_live_tournament(organizer, [user, *opponents], format=ROUND_ROBIN)
        configure_tables(tournament, 4, auto_assign_tables=True)
        for number in range(1, opponent_count):
            record_result(tournament, number)
        suffixes = ("", "/entries", "/bracket", "/standings", "/schedule")
        paths = [
            *(f"/tournaments/{tournament.id}{suffix}" for suffix in suffixes),
            *("/tournaments", "/tournament-matches/playable", f"/players/{user.id}/tournaments"),
        ]
        return [count_request_queries(client, path, user) for path in paths]

    assert count_queries(3) == count_queries(7)
