from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.accounts.status_lock import lock_active_status
from cueline.core.blueprint import Blueprint
from cueline.core.database import get_row
from cueline.core.pagination import Page, build_page_schema
from cueline.core.transaction import open_transaction
from cueline.tournaments import departures, draw, entries
from cueline.tournaments import entry_schemas as schemas
from cueline.tournaments.access import (
    get_entry,
    lock_own_tournament,
    lock_tournament,
    require_entrant_or_organizer,
)
from cueline.tournaments.models import Tournament, TournamentEntry

blueprint = Blueprint("entries", __name__, url_prefix="/tournaments/<uuid:tournament_id>")

EntryPageSchema = build_page_schema(schemas.TournamentEntrySchema)


@blueprint.get("/entries")
@blueprint.response(200, EntryPageSchema)
def list_tournament_entries(tournament_id: UUID) -> Page[TournamentEntry]:
    """List all entries in seed order."""
    return Page(get_row(Tournament, tournament_id).entries)


@blueprint.post("/entries")
@blueprint.response(201, schemas.TournamentEntrySchema)
def register_for_tournament(tournament_id: UUID) -> TournamentEntry:
    """Register the caller."""
    user = get_current_user()
    with open_transaction() as transaction:
        lock_active_status(user)
        return entries.register_user(transaction, lock_tournament(tournament_id), user)


@blueprint.post("/guests")
@blueprint.body(schemas.GuestRequestSchema)
@blueprint.response(201, schemas.TournamentEntrySchema)
def add_guest(tournament_id: UUID, name: str) -> TournamentEntry:
    """Enter a walk-in who has no account."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        return entries.add_guest(transaction, tournament, name)


@blueprint.delete("/entries/<uuid:entry_id>")
@blueprint.response(204)
def withdraw_entry(tournament_id: UUID, entry_id: UUID) -> None:
    """As the entrant or the organizer: remove the entry, or forfeit its matches once live."""
    user = get_current_user()
    with open_transaction() as transaction:
        entry = get_entry(lock_tournament(tournament_id), entry_id)
        require_entrant_or_organizer(entry, user)
        departures.withdraw_entry(transaction, entry, user)


@blueprint.post("/entries/<uuid:entry_id>/reinstate")
@blueprint.response(200, schemas.TournamentEntrySchema)
def reinstate_entry(tournament_id: UUID, entry_id: UUID) -> TournamentEntry:
    """Undo a withdrawal. Walkovers already given stay until they are reopened."""
    with open_transaction() as transaction:
        entry = get_entry(lock_own_tournament(tournament_id, get_current_user()), entry_id)
        departures.reinstate_entry(transaction, entry)
    return entry


@blueprint.put("/check-in")
@blueprint.body(schemas.CheckInWindowRequestSchema)
@blueprint.response(204)
def set_check_in_open(tournament_id: UUID, is_open: bool) -> None:
    """Open or close players' own check-in. Opening it notifies those not checked in."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        entries.set_check_in_open(transaction, tournament, is_open)


@blueprint.put("/entries/<uuid:entry_id>/check-in")
@blueprint.body(schemas.CheckInRequestSchema)
@blueprint.response(200, schemas.TournamentEntrySchema)
def set_checked_in(tournament_id: UUID, entry_id: UUID, is_checked_in: bool) -> TournamentEntry:
    """As the entrant or the organizer: mark the entrant as present or absent."""
    with open_transaction() as transaction:
        entry = get_entry(lock_tournament(tournament_id), entry_id)
        entries.set_checked_in(transaction, entry, is_checked_in, get_current_user())
    return entry


@blueprint.post("/entries/remove-absent")
@blueprint.response(200, EntryPageSchema)
def remove_absent_entries(tournament_id: UUID) -> Page[TournamentEntry]:
    """Remove everyone who has not checked in, and return the remaining entries."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        entries.remove_absent_entries(transaction, tournament)
    return Page(tournament.entries)


@blueprint.put("/seeds")
@blueprint.body(schemas.SeedsRequestSchema)
@blueprint.response(200, EntryPageSchema)
def reorder_seeds(tournament_id: UUID, entry_ids: list[UUID]) -> Page[TournamentEntry]:
    """Seed the entries in the given order. Later entries are appended."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        draw.reorder_seeds(transaction, tournament, entry_ids)
    return Page(tournament.entries)


@blueprint.post("/seeds/shuffle")
@blueprint.response(200, EntryPageSchema)
def shuffle_seeds(tournament_id: UUID) -> Page[TournamentEntry]:
    """Seed the entries at random."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        draw.shuffle_seeds(transaction, tournament)
    return Page(tournament.entries)


@blueprint.delete("/seeds")
@blueprint.response(200, EntryPageSchema)
def reset_seeds(tournament_id: UUID) -> Page[TournamentEntry]:
    """Seed the entries by rating again."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        draw.reset_seeds(transaction, tournament)
    return Page(tournament.entries)
