"""Registration, guests and check-in. The caller holds the tournament's lock."""

from collections.abc import Sequence

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.text import normalize_search_text
from cueline.core.transaction import Transaction
from cueline.tournaments import errors, notifications
from cueline.tournaments.access import require_entrant_or_organizer, require_status
from cueline.tournaments.changes import publish_tournament_change
from cueline.tournaments.draw import discard_draft, refresh_seeds
from cueline.tournaments.models import Tournament, TournamentEntry, TournamentStatus


def register_user(transaction: Transaction, tournament: Tournament, user: User) -> TournamentEntry:
    """Enter `user`. Registering again returns the existing entry."""
    _require_open_registration(tournament)
    existing_entry = tournament.find_entry(user.id)
    if existing_entry is not None:
        return existing_entry
    return _add_entry(transaction, tournament, TournamentEntry(user=user, user_id=user.id))


def add_guest(transaction: Transaction, tournament: Tournament, name: str) -> TournamentEntry:
    """Enter a walk-in, who is present and therefore checked in."""
    _require_open_registration(tournament)
    entrant_names = {normalize_search_text(entry.display_name) for entry in tournament.entries}
    if normalize_search_text(name) in entrant_names:
        raise RefusalError(errors.GUEST_NAME_TAKEN)
    return _add_entry(transaction, tournament, TournamentEntry(guest_name=name, is_checked_in=True))


def remove_entries(
    transaction: Transaction,
    tournament: Tournament,
    entries: Sequence[TournamentEntry],
    actor: User,
) -> None:
    """Remove `entries` before the start, and notify their players other than `actor`."""
    require_status(tournament, TournamentStatus.REGISTRATION)
    if not entries:
        return
    discard_draft(tournament)
    other_entries = [entry for entry in entries if entry.user_id != actor.id]
    notifications.notify_entrants(
        transaction, tournament, other_entries, notifications.ENTRY_REMOVED
    )
    publish_tournament_change(transaction, tournament, [entry.user_id for entry in entries])
    for entry in entries:
        tournament.entries.remove(entry)
    refresh_seeds(tournament)


def remove_absent_entries(transaction: Transaction, tournament: Tournament) -> None:
    require_status(tournament, TournamentStatus.REGISTRATION)
    if not any(entry.is_checked_in for entry in tournament.entries):
        raise RefusalError(errors.NOBODY_CHECKED_IN)
    absent_entries = [entry for entry in tournament.entries if not entry.is_checked_in]
    remove_entries(transaction, tournament, absent_entries, tournament.organizer)


def set_check_in_open(transaction: Transaction, tournament: Tournament, is_open: bool) -> None:
    """Let players check themselves in, or stop them. The organizer can always check anyone in."""
    require_status(tournament, TournamentStatus.REGISTRATION)
    if is_open and not tournament.is_check_in_open:
        absent_entries = [entry for entry in tournament.entries if not entry.is_checked_in]
        notifications.notify_entrants(
            transaction, tournament, absent_entries, notifications.CHECK_IN_OPENED
        )
    tournament.is_check_in_open = is_open
    publish_tournament_change(transaction, tournament)


def set_checked_in(
    transaction: Transaction, entry: TournamentEntry, is_checked_in: bool, actor: User
) -> None:
    tournament = entry.tournament
    require_entrant_or_organizer(entry, actor)
    require_status(tournament, TournamentStatus.REGISTRATION)
    if not tournament.is_check_in_open and actor.id != tournament.organizer_id:
        raise RefusalError(errors.CHECK_IN_CLOSED)
    entry.is_checked_in = is_checked_in
    publish_tournament_change(transaction, tournament, [entry.user_id])


def _require_open_registration(tournament: Tournament) -> None:
    if tournament.status is not TournamentStatus.REGISTRATION:
        raise RefusalError(errors.REGISTRATION_CLOSED)


def _add_entry(
    transaction: Transaction, tournament: Tournament, entry: TournamentEntry
) -> TournamentEntry:
    if tournament.entrant_count >= tournament.max_entrants:
        raise RefusalError(errors.TOURNAMENT_FULL)
    discard_draft(tournament)
    entry.seed = tournament.entrant_count + 1
    entry.registered_at = get_current_time()
    tournament.entries.append(entry)
    refresh_seeds(tournament)
    db.session.flush()
    publish_tournament_change(transaction, tournament, [entry.user_id])
    return entry
