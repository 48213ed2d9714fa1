"""Entrants who leave: by choice, by the organizer's decision, by suspension or by deletion."""

from sqlalchemy import select

from cueline.accounts.models import User
from cueline.accounts.status_lock import lock_user_status
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.tournaments import errors, notifications
from cueline.tournaments.access import lock_tournament, require_status
from cueline.tournaments.changes import publish_tournament_change
from cueline.tournaments.entries import remove_entries
from cueline.tournaments.models import (
    ACTIVE_STATUSES,
    Tournament,
    TournamentEntry,
    TournamentStatus,
)
from cueline.tournaments.progression import apply_withdrawal


def withdraw_entry(transaction: Transaction, entry: TournamentEntry, actor: User) -> None:
    """Remove `entry` before the start, or forfeit all its remaining matches after it."""
    tournament = entry.tournament
    require_status(tournament, *ACTIVE_STATUSES)
    if tournament.status is TournamentStatus.REGISTRATION:
        remove_entries(transaction, tournament, [entry], actor)
    elif not entry.is_withdrawn:
        apply_withdrawal(transaction, entry)
        if entry.user_id != actor.id:
            notifications.notify_entrants(
                transaction, tournament, [entry], notifications.ENTRY_WITHDRAWN
            )
        publish_tournament_change(transaction, tournament, [entry.user_id])


def reinstate_entry(transaction: Transaction, entry: TournamentEntry) -> None:
    """Stop further forfeits. Walkovers already given stay until the organizer reopens them."""
    require_status(entry.tournament, TournamentStatus.LIVE)
    if entry.user is not None and not entry.user.is_active:
        raise RefusalError(errors.ENTRANT_UNAVAILABLE)
    if not entry.is_withdrawn:
        return
    entry.is_withdrawn = False
    if entry.user_id != entry.tournament.organizer_id:
        notifications.notify_entrants(
            transaction, entry.tournament, [entry], notifications.ENTRY_REINSTATED
        )
    publish_tournament_change(transaction, entry.tournament, [entry.user_id])


def forfeit_user_tournaments(transaction: Transaction, user: User) -> None:
    """Withdraw `user` from every unfinished tournament.

    Call this before writing the user's row, because results lock a tournament before its players.
    """
    lock_user_status(user.id)
    tournament_ids = db.session.scalars(
        select(Tournament.id)
        .join(Tournament.entries)
        .where(TournamentEntry.user_id == user.id, Tournament.status.in_(ACTIVE_STATUSES))
        .order_by(Tournament.id)
    ).all()
    for tournament_id in tournament_ids:
        tournament = lock_tournament(tournament_id)
        entry = tournament.find_entry(user.id)
        if entry is not None and tournament.status in ACTIVE_STATUSES:
            withdraw_entry(transaction, entry, actor=user)
