"""The life cycle of a tournament. Except for creation, the caller holds the tournament's lock."""

from typing import Any
from uuid import UUID

from cueline.accounts.models import User
from cueline.clubs.service import get_approved_club
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.notifications.service import NotificationTemplate, notify_user
from cueline.tournaments import errors, notifications
from cueline.tournaments.access import require_status
from cueline.tournaments.bracket_queries import count_open_rows
from cueline.tournaments.changes import publish_bracket_update, publish_tournament_change
from cueline.tournaments.draw import discard_draft, generate_draft, refresh_seeds
from cueline.tournaments.models import ACTIVE_STATUSES, Tournament, TournamentStatus
from cueline.tournaments.placings import assign_final_places
from cueline.tournaments.rows import load_rows
from cueline.tournaments.schedule import IS_STARTED
from cueline.tournaments.tables import fill_tables_and_publish

DRAW_SETTINGS = {"format", "game_type"}
SETTINGS_LOCKED_AT_START = {*DRAW_SETTINGS, "max_entrants"}
ANNOUNCED_SETTINGS = {"starts_at", "club_id"}


def create_tournament(
    transaction: Transaction, organizer: User, club_id: UUID | None = None, **settings: Any
) -> Tournament:
    """Create a tournament in the city of its club, or else in the organizer's city."""
    tournament = Tournament(organizer=organizer, city=organizer.city, **settings)
    _set_club(tournament, club_id)
    db.session.add(tournament)
    db.session.flush()
    publish_tournament_change(transaction, tournament)
    return tournament


def update_tournament(transaction: Transaction, tournament: Tournament, **settings: Any) -> None:
    require_status(tournament, *ACTIVE_STATUSES)
    changed_names = {name for name, value in settings.items() if getattr(tournament, name) != value}
    if changed_names & SETTINGS_LOCKED_AT_START:
        require_status(tournament, TournamentStatus.REGISTRATION)
    if settings.get("max_entrants", tournament.max_entrants) < tournament.entrant_count:
        raise RefusalError(errors.LIMIT_BELOW_ENTRANT_COUNT, entrant_count=tournament.entrant_count)
    if "club_id" in changed_names:
        _set_club(tournament, settings["club_id"])
    for name in changed_names:
        setattr(tournament, name, settings[name])
    if changed_names & DRAW_SETTINGS:
        discard_draft(tournament)
        refresh_seeds(tournament)
    if changed_names & ANNOUNCED_SETTINGS:
        _announce_change(transaction, tournament, notifications.DETAILS_CHANGED)
    else:
        publish_tournament_change(transaction, tournament)


def start_tournament(
    transaction: Transaction, tournament: Tournament, bracket_version: int | None = None
) -> None:
    """Publish the draft, generating one if there is none, and close registration.

    With `bracket_version`, refuse unless the draft is still the one that the organizer saw.
    """
    require_status(tournament, TournamentStatus.REGISTRATION)
    if bracket_version not in (None, tournament.bracket_version):
        raise RefusalError(errors.BRACKET_CHANGED)
    if not tournament.has_bracket:
        generate_draft(transaction, tournament)
    tournament.status = TournamentStatus.LIVE
    tournament.started_at = get_current_time()
    # Whole minutes, as the form sends them, so that a later edit does not count as a new time.
    start_minute = tournament.started_at.replace(second=0, microsecond=0)
    tournament.starts_at = min(tournament.starts_at, start_minute)
    tournament.is_check_in_open = False
    _announce_change(transaction, tournament, notifications.STARTED)
    fill_tables_and_publish(transaction, tournament, [])


def finish_tournament(transaction: Transaction, tournament: Tournament) -> None:
    """Set places and prize winners. Finishing again changes nothing."""
    if tournament.status is TournamentStatus.FINISHED:
        return
    require_status(tournament, TournamentStatus.LIVE)
    open_row_count = count_open_rows(tournament)
    if open_row_count:
        raise RefusalError(errors.MATCHES_REMAINING, match_count=open_row_count)
    tournament.status = TournamentStatus.FINISHED
    tournament.finished_at = get_current_time()
    assign_final_places(transaction, tournament)
    _announce_change(transaction, tournament, notifications.FINISHED)


def cancel_tournament(transaction: Transaction, tournament: Tournament) -> None:
    """End the tournament without places. Matches already played stay in history and rated."""
    require_status(tournament, *ACTIVE_STATUSES)
    if tournament.is_draft:
        discard_draft(tournament)
    interrupted_rows = load_rows(tournament, IS_STARTED)
    for row in interrupted_rows:
        row.detach_match()
        row.clear_table_and_score()
    publish_bracket_update(transaction, tournament, interrupted_rows)
    tournament.status = TournamentStatus.CANCELLED
    tournament.is_check_in_open = False
    _announce_change(transaction, tournament, notifications.CANCELLED)


def reassign_tournament(transaction: Transaction, tournament: Tournament, organizer: User) -> None:
    require_status(tournament, *ACTIVE_STATUSES)
    if not organizer.is_active:
        raise RefusalError(errors.ENTRANT_UNAVAILABLE)
    tournament.organizer = organizer
    db.session.flush()
    notify_user(
        transaction,
        organizer,
        notifications.REASSIGNED,
        tournament.path,
        tournament=tournament.name,
    )
    publish_tournament_change(transaction, tournament)


def _set_club(tournament: Tournament, club_id: UUID | None) -> None:
    tournament.club = get_approved_club(club_id) if club_id else None
    if tournament.club is not None:
        tournament.city = tournament.club.city


def _announce_change(
    transaction: Transaction, tournament: Tournament, template: NotificationTemplate
) -> None:
    entries = [entry for entry in tournament.entries if entry.user_id != tournament.organizer_id]
    notifications.notify_entrants(transaction, tournament, entries, template)
    publish_tournament_change(transaction, tournament, [entry.user_id for entry in entries])
