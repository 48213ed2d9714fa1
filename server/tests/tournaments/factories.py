from datetime import timedelta

from cueline.core.clock import get_current_time
from cueline.core.transaction import open_transaction
from cueline.results import tournament_results
from cueline.rules.brackets.layout import TournamentFormat
from cueline.rules.game_types import GameType
from cueline.tournaments import draw, entries, service, tables
from cueline.tournaments.access import lock_tournament
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.display_rows import load_display_row
from cueline.tournaments.models import TournamentScope
from cueline.tournaments.rows import load_rows
from cueline.tournaments.schedule import IS_PLAYABLE
from tests.results.factories import create_pending_match

SINGLE = TournamentFormat.SINGLE_ELIM
DOUBLE = TournamentFormat.DOUBLE_ELIM
ROUND_ROBIN = TournamentFormat.ROUND_ROBIN


def create_tournament(organizer, entrants=(), **settings):
    """Create a Pool single elimination. `entrants` are users, or names of guests."""
    defaults = {
        "name": "Winter Open",
        "game_type": GameType.POOL,
        "format": SINGLE,
        "scope": TournamentScope.LOCAL,
        "max_entrants": 32,
        "starts_at": get_current_time() + timedelta(days=1),
    }
    with open_transaction() as transaction:
        tournament = service.create_tournament(transaction, organizer, **defaults | settings)
        for entrant in entrants:
            add_entry = entries.add_guest if isinstance(entrant, str) else entries.register_user
            add_entry(transaction, tournament, entrant)
    return tournament


def create_live_tournament(organizer, entrants, **settings):
    """Start a tournament whose seeds follow the order of `entrants`."""
    tournament = create_tournament(organizer, entrants, **settings)
    with open_transaction() as transaction:
        ordered_entries = sorted(tournament.entries, key=lambda entry: entry.registered_at)
        draw.reorder_seeds(transaction, tournament, [entry.id for entry in ordered_entries])
        service.start_tournament(transaction, tournament)
    return tournament


def create_finished_tournament(organizer, entrants, **settings):
    """Finish a tournament in which the better seed won every match."""
    tournament = create_live_tournament(organizer, entrants, **settings)
    play_remaining_matches(tournament)
    with open_transaction() as transaction:
        service.finish_tournament(transaction, lock_tournament(tournament.id))
    return tournament


def build_guest_names(guest_count):
    return [f"Guest {index + 1}" for index in range(guest_count)]


def get_match_row(tournament, number):
    (row,) = load_rows(tournament, TournamentMatch.number == number)
    return row


def get_match_status(tournament, number):
    return load_display_row(get_match_row(tournament, number)).status


def get_match_path(tournament, number):
    return f"/tournament-matches/{get_match_row(tournament, number).id}"


def list_seeds(tournament, number):
    return [entry.seed for entry in get_match_row(tournament, number).entries]


def record_result(tournament, number, frames_a=5, frames_b=3):
    row_id = get_match_row(tournament, number).id
    with open_transaction() as transaction:
        row = tournament_results.lock_row_for_result(row_id, tournament.organizer)
        tournament_results.record_result(transaction, row, frames_a, frames_b)
    return row


def play_remaining_matches(tournament):
    while rows := load_rows(tournament, IS_PLAYABLE):
        seed_a, seed_b = list_seeds(tournament, rows[0].number)
        record_result(tournament, rows[0].number, *((5, 3) if seed_a < seed_b else (3, 5)))


def report_result(tournament, number):
    """Have side B report a 5-3 win, and return the pending match."""
    row = get_match_row(tournament, number)
    opponent, reporter = row.users
    return create_pending_match(
        reporter, opponent, tournament_match_id=row.id, is_separate_match=False
    )


def configure_tables(tournament, table_count, auto_assign_tables=False):
    with open_transaction() as transaction:
        locked_tournament = lock_tournament(tournament.id)
        tables.configure_tables(transaction, locked_tournament, table_count, auto_assign_tables)


def build_tournament_body(**overrides):
    return {
        "name": "Winter Open",
        "gameType": "pool",
        "format": "single_elim",
        "scope": "local",
        "maxEntrants": 32,
        "startsAt": "2030-01-05T12:00:00+00:00",
    } | overrides


def list_push_titles(services, user):
    return [push.title for push in services.push_sender.messages if push.user_id == user.id]


def list_bracket_updates(services, tournament):
    return services.event_publisher.get_payloads("bracket:update", f"tournament:{tournament.id}")
