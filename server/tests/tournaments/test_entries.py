from collections import Counter
from concurrent.futures import ThreadPoolExecutor

from tests.factories import create_users
from tests.results.factories import create_confirmed_match
from tests.tournaments.factories import build_guest_names, create_tournament, list_push_titles


def list_entries(client, tournament):
    response = client.get(f"/tournaments/{tournament.id}/entries", user=tournament.organizer)
    return response.json["items"]


def list_seeded_names(client, tournament):
    return [(entry["seed"], entry["displayName"]) for entry in list_entries(client, tournament)]


def get_entry_path(tournament, user):
    return f"/tournaments/{tournament.id}/entries/{tournament.find_entry(user.id).id}"


def put_seeds(client, tournament, entries):
    body = {"entryIds": [str(entry.id) for entry in entries]}
    return client.put(f"/tournaments/{tournament.id}/seeds", user=tournament.organizer, json=body)


def test_registering_twice_keeps_one_entry(client, organizer, user):
    tournament = create_tournament(organizer, [user])

    client.post(f"/tournaments/{tournament.id}/entries", user=user)

    assert list_seeded_names(client, tournament) == [(1, "Mira Holt")]


def test_registration_closes_at_the_start(client, single, user):
    response = client.post(f"/tournaments/{single.id}/entries", user=user)

    assert response.json["error"] == "registration_closed"


def test_concurrent_registrations_never_exceed_the_limit(app, client, organizer):
    tournament = create_tournament(organizer, max_entrants=4)
    path = f"/tournaments/{tournament.id}/entries"
    headers_by_user = [client.create_headers(user) for user in create_users(10)]

    def register_user(headers):
        with app.app_context():
            return app.test_client().post(path, headers=headers).status_code

    with ThreadPoolExecutor(10) as executor:
        status_codes = list(executor.map(register_user, headers_by_user))

    assert Counter(status_codes) == {201: 4, 409: 6}
    assert [entry["seed"] for entry in list_entries(client, tournament)] == [1, 2, 3, 4]


def test_seeds_follow_rating_then_registration_with_guests_last(client, organizer, players):
    create_confirmed_match(players[3], players[0])

    tournament = create_tournament(organizer, ["Dave", *players])

    expected_names = ["Player 4", "Player 2", "Player 3", "Player 1", "Dave"]
    assert list_seeded_names(client, tournament) == list(enumerate(expected_names, start=1))


def test_manual_order_survives_a_later_registration(client, organizer, user):
    tournament = create_tournament(organizer, build_guest_names(2))
    put_seeds(client, tournament, tournament.entries[::-1])

    client.post(f"/tournaments/{tournament.id}/entries", user=user)

    expected_entries = [(1, "Guest 2"), (2, "Guest 1"), (3, "Mira Holt")]
    assert list_seeded_names(client, tournament) == expected_entries


def test_seed_list_must_name_every_entry_once(client, organizer):
    tournament = create_tournament(organizer, build_guest_names(2))

    response = put_seeds(client, tournament, [tournament.entries[0]] * 2)

    assert response.json["error"] == "entries_changed"


def test_shuffle_changes_the_order(client, organizer):
    tournament = create_tournament(organizer, build_guest_names(16))

    response = client.post(f"/tournaments/{tournament.id}/seeds/shuffle", user=organizer)

    assert [entry["displayName"] for entry in response.json["items"]] != build_guest_names(16)


def test_reset_returns_to_default_seeding(client, organizer, user):
    tournament = create_tournament(organizer, [user, "Dave"])
    put_seeds(client, tournament, tournament.entries[::-1])

    client.delete(f"/tournaments/{tournament.id}/seeds", user=organizer)

    assert list_seeded_names(client, tournament) == [(1, "Mira Holt"), (2, "Dave")]


def test_withdrawal_before_the_start_removes_the_entry(client, organizer, user, opponent):
    tournament = create_tournament(organizer, [user, opponent])
    client.post(f"/tournaments/{tournament.id}/bracket", user=organizer)

    client.delete(get_entry_path(tournament, user), user=user)

    assert list_seeded_names(client, tournament) == [(1, "Tom Reyes")]


def test_removed_player_is_notified(client, services, organizer, user):
    tournament = create_tournament(organizer, [user])

    client.delete(get_entry_path(tournament, user), user=organizer)

    assert list_push_titles(services, user) == ["You’re no longer entered"]


def test_guest_cannot_have_the_name_of_an_entrant(client, organizer, user):
    tournament = create_tournament(organizer, [user])

    body = {"name": "mira  holt"}
    response = client.post(f"/tournaments/{tournament.id}/guests", user=organizer, json=body)

    assert response.json["error"] == "guest_name_taken"


def test_own_check_in_needs_open_check_in(client, organizer, user):
    path = get_entry_path(create_tournament(organizer, [user]), user)

    response = client.put(f"{path}/check-in", user=user, json={"isCheckedIn": True})

    assert response.json["error"] == "check_in_closed"


def test_one_action_removes_everyone_not_checked_in(client, organizer, user, opponent):
    tournament = create_tournament(organizer, [opponent, user, "Dave"])
    path = f"/tournaments/{tournament.id}"
    client.put(f"{path}/check-in", user=organizer, json={"isOpen": True})
    check_in_path = f"{get_entry_path(tournament, user)}/check-in"
    client.put(check_in_path, user=user, json={"isCheckedIn": True})

    client.post(f"{path}/entries/remove-absent", user=organizer)

    assert list_seeded_names(client, tournament) == [(1, "Mira Holt"), (2, "Dave")]


def test_absent_are_not_removed_before_the_first_check_in(client, organizer, user):
    tournament = create_tournament(organizer, [user])

    response = client.post(f"/tournaments/{tournament.id}/entries/remove-absent", user=organizer)

    assert response.json["error"] == "nobody_checked_in"
