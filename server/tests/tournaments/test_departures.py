from sqlalchemy import select

from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.matches.models import Match
from cueline.tournaments.departures import forfeit_user_tournaments
from cueline.tournaments.rows import load_rows
from tests.factories import create_users
from tests.tournaments.factories import (
    DOUBLE,
    ROUND_ROBIN,
    create_live_tournament,
    create_tournament,
    get_match_path,
    get_match_status,
    list_push_titles,
    list_seeds,
    play_remaining_matches,
    record_result,
    report_result,
)


def get_entry_path(tournament, seed):
    return f"/tournaments/{tournament.id}/entries/{tournament.entries[seed - 1].id}"


def withdraw_seed(client, tournament, seed):
    client.delete(get_entry_path(tournament, seed), user=tournament.organizer)


def list_walkovers(tournament):
    return [row for row in load_rows(tournament) if row.state == "walkover"]


def test_withdrawal_after_a_win_forfeits_both_brackets_without_ratings(client, organizer):
    players = create_users(8)
    tournament = create_live_tournament(organizer, players, format=DOUBLE)
    won_match = record_result(tournament, 4).match

    withdraw_seed(client, tournament, 3)
    play_remaining_matches(tournament)

    matches = db.session.scalars(select(Match))
    assert [row.bracket for row in list_walkovers(tournament)] == ["winners", "losers"]
    assert [match for match in matches if players[2].id in match.player_ids] == [won_match]


def test_withdrawal_from_a_round_robin_forfeits_every_remaining_match(client, organizer, players):
    tournament = create_live_tournament(organizer, players, format=ROUND_ROBIN)
    record_result(tournament, 1)

    withdraw_seed(client, tournament, 1)

    assert len(list_walkovers(tournament)) == 2


def test_withdrawal_keeps_a_pending_report_as_a_friendly(client, single):
    match = report_result(single, 1)

    withdraw_seed(client, single, 4)

    assert (match.is_pending, match.tournament_match_id) == (True, None)
    assert list_seeds(single, 3) == [1]


def test_reinstated_player_can_play_a_reopened_match(client, organizer, single):
    withdraw_seed(client, single, 4)

    client.post(f"{get_entry_path(single, 4)}/reinstate", user=organizer)
    client.post(f"{get_match_path(single, 1)}/reopen", user=organizer)

    assert get_match_status(single, 1) == "ready"


def test_reinstated_player_is_notified(client, services, organizer, players, single):
    withdraw_seed(client, single, 4)

    client.post(f"{get_entry_path(single, 4)}/reinstate", user=organizer)

    assert list_push_titles(services, players[3])[-1] == "You’re back in"


def test_departing_user_leaves_upcoming_and_live_tournaments(organizer, players, single):
    upcoming_tournament = create_tournament(organizer, players)

    with open_transaction() as transaction:
        forfeit_user_tournaments(transaction, players[0])

    assert upcoming_tournament.entrant_count == 3
    assert list_seeds(single, 3) == [4]
