"""Whole events, run through the API."""

from collections import Counter

from cueline.ratings.verification import find_differences
from tests.factories import create_users
from tests.tournaments.factories import build_tournament_body


class OrganizerConsole:
    """The organizer's requests about one new tournament. Any refusal fails the test."""

    def __init__(self, client, organizer, players, **settings):
        self.client = client
        self.headers = client.create_headers(organizer)
        tournament = self.send_request("POST", "/tournaments", build_tournament_body(**settings))
        self.path = f"/tournaments/{tournament['id']}"
        self.entries = [client.post(f"{self.path}/entries", user=user).json for user in players]

    def send_request(self, method, path, body=None):
        response = self.client.open(path, method=method, headers=self.headers, json=body)
        assert response.status_code < 300, response.json
        return response.json if response.data else None

    def list_matches(self, *statuses):
        matches = self.send_request("GET", f"{self.path}/bracket")["matches"]
        return [match for match in matches if match["status"] in statuses]

    def enter_result(self, match, frames_a, frames_b, **options):
        body = {"framesA": frames_a, "framesB": frames_b, **options}
        return self.send_request("PUT", f"/tournament-matches/{match['id']}/result", body)

    def enter_favorite_wins(self, matches):
        for match in matches:
            seed_a, seed_b = list_seeds(match)
            self.enter_result(match, *((5, 2) if seed_a < seed_b else (2, 5)))


def list_seeds(match):
    return [match[side]["entrant"]["seed"] for side in ("sideA", "sideB")]


def test_saturday_with_no_shows_a_leaver_and_a_late_correction(client, organizer):
    console = OrganizerConsole(client, organizer, create_users(23), format="double_elim")
    console.send_request("POST", f"{console.path}/bracket")
    console.send_request("POST", f"{console.path}/start")

    # Seeds 22 and 23 do not turn up.
    for entry in console.entries[21:]:
        console.send_request("DELETE", f"{console.path}/entries/{entry['id']}")

    # Seed 16 beats seed 17, but the score is entered the wrong way round.
    wrong_match = next(m for m in console.list_matches("ready") if list_seeds(m) == [16, 17])
    console.enter_result(wrong_match, 2, 5)
    for _ in range(2):
        console.enter_favorite_wins(console.list_matches("ready"))

    # Seed 3 leaves.
    console.send_request("DELETE", f"{console.path}/entries/{console.entries[2]['id']}")

    # The mistake is noticed two rounds later.
    finished_ids = {match["id"] for match in console.list_matches("finished")}
    preview_path = f"/tournament-matches/{wrong_match['id']}/dependents"
    preview = console.send_request(
        "GET", f"{preview_path}?winnerEntryId={console.entries[15]['id']}"
    )
    reset_ids = [match["id"] for match in preview["items"]]
    console.enter_result(wrong_match, 5, 2, resetMatchIds=reset_ids)
    kept_ids = {match["id"] for match in console.list_matches("finished")}
    assert set() < finished_ids - kept_ids <= set(reset_ids)

    while matches := console.list_matches("ready"):
        console.enter_favorite_wins(matches)
    tournament = console.send_request("POST", f"{console.path}/finish")

    entries = console.send_request("GET", f"{console.path}/entries")["items"]
    expected_place_counts = {1: 1, 2: 1, 3: 1, 4: 1, 5: 2, 7: 2, 9: 4, 13: 4, 17: 7}
    assert Counter(entry["finalPlace"] for entry in entries) == expected_place_counts
    assert [entry["seed"] for entry in tournament["podium"]] == [1, 2, 4]
    assert len(console.list_matches("finished", "walkover")) == 44
    assert list(find_differences()) == []


def test_twelve_entrants_with_two_guests_on_three_tables(client, organizer):
    console = OrganizerConsole(client, organizer, create_users(10))
    for name in ("Dave", "Sue"):
        console.send_request("POST", f"{console.path}/guests", {"name": name})
    tables_body = {"tableCount": 3, "autoAssignTables": True}
    console.send_request("PUT", f"{console.path}/tables", tables_body)
    console.send_request("POST", f"{console.path}/start")

    while matches := console.send_request("GET", f"{console.path}/schedule")["playing"]:
        table_numbers = [match["tableNumber"] for match in matches]
        assert len(table_numbers) == len({1, 2, 3} & set(table_numbers))
        console.enter_favorite_wins(matches[:1])

    assert console.send_request("POST", f"{console.path}/finish")["status"] == "finished"
