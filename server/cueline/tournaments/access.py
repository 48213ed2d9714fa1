"""Locks and preconditions. Every write to a tournament or its rows holds the tournament's lock."""

from uuid import UUID

from sqlalchemy.orm.attributes import set_committed_value

from cueline.accounts.models import User
from cueline.core.database import db, get_row, lock_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.rules.brackets.resolution import MatchState
from cueline.tournaments import errors
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.models import Tournament, TournamentEntry, TournamentStatus

REFUSAL_BY_STATUS = {
    TournamentStatus.REGISTRATION: errors.TOURNAMENT_NOT_STARTED,
    TournamentStatus.LIVE: errors.TOURNAMENT_STARTED,
    TournamentStatus.FINISHED: errors.TOURNAMENT_FINISHED,
    TournamentStatus.CANCELLED: errors.TOURNAMENT_CANCELLED,
}


def lock_tournament(tournament_id: UUID) -> Tournament:
    """Lock the tournament, and expire the entries and rows that were loaded before the lock."""
    tournament = lock_row(Tournament, tournament_id)
    for instance in list(db.session.identity_map.values()):
        if isinstance(instance, TournamentEntry | TournamentMatch):
            db.session.expire(instance)
    return tournament


def lock_own_tournament(tournament_id: UUID, organizer: User) -> Tournament:
    tournament = lock_tournament(tournament_id)
    require_organizer(tournament, organizer)
    return tournament


def lock_parent_tournament(tournament_match_id: UUID) -> TournamentMatch:
    """Lock the tournament of the row and return the row as it is under that lock."""
    tournament = lock_tournament(get_row(TournamentMatch, tournament_match_id).tournament_id)
    row = get_row(TournamentMatch, tournament_match_id)
    # The session holds objects weakly, and would load the tournament again.
    set_committed_value(row, "tournament", tournament)
    return row


def lock_tournament_match(tournament_match_id: UUID) -> TournamentMatch:
    """Like `lock_parent_tournament`, but refuse a hidden row with 404."""
    return _require_visible(lock_parent_tournament(tournament_match_id))


def lock_own_tournament_match(tournament_match_id: UUID, organizer: User) -> TournamentMatch:
    row = lock_tournament_match(tournament_match_id)
    require_organizer(row.tournament, organizer)
    return row


def get_visible_row(tournament_match_id: UUID) -> TournamentMatch:
    return _require_visible(get_row(TournamentMatch, tournament_match_id))


def get_entry(tournament: Tournament, entry_id: UUID) -> TournamentEntry:
    entry = next((entry for entry in tournament.entries if entry.id == entry_id), None)
    if entry is None:
        raise RefusalError(NOT_FOUND)
    return entry


def require_organizer(tournament: Tournament, user: User) -> None:
    if tournament.organizer_id != user.id:
        raise RefusalError(errors.NOT_ORGANIZER)


def require_entrant_or_organizer(entry: TournamentEntry, user: User) -> None:
    if entry.user_id != user.id:
        require_organizer(entry.tournament, user)


def require_status(tournament: Tournament, *statuses: TournamentStatus) -> None:
    if tournament.status not in statuses:
        raise RefusalError(REFUSAL_BY_STATUS[tournament.status])


def require_playable(row: TournamentMatch) -> None:
    require_status(row.tournament, TournamentStatus.LIVE)
    if not row.is_playable:
        raise RefusalError(errors.MATCH_NOT_OPEN)


def can_view_bracket(tournament: Tournament, viewer: User | None) -> bool:
    is_organizer = viewer is not None and viewer.id == tournament.organizer_id
    return tournament.has_bracket and (is_organizer or not tournament.is_draft)


def _require_visible(row: TournamentMatch) -> TournamentMatch:
    if row.state is MatchState.SKIPPED:
        raise RefusalError(NOT_FOUND)
    return row
