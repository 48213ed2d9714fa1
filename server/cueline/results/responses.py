"""What the players do with a match after it was scheduled or reported.

Repeating an action that already succeeded changes nothing, so a client may retry it.
"""

from datetime import datetime
from uuid import UUID

from cueline.accounts.blocks import is_pair_blocked
from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import get_row
from cueline.core.errors import FORBIDDEN, RefusalError
from cueline.core.transaction import Transaction
from cueline.leagues.models import Season
from cueline.leagues.points import publish_season_match_change
from cueline.leagues.positions import load_positions
from cueline.matches.changes import publish_match_change
from cueline.matches.models import ConfirmationMethod, Match, MatchStatus
from cueline.matches.scheduling import cancel_match, cancel_match_for_player
from cueline.results import errors, notifications
from cueline.results.confirmation import apply_confirmation
from cueline.results.league_results import find_challenge_season_id
from cueline.results.locks import lock_match
from cueline.tournaments.match_sync import sync_bracket


def confirm_match(transaction: Transaction, user: User, match_id: UUID) -> Match:
    match = lock_match(match_id)
    check_confirmer(match, user)
    if match.status is not MatchStatus.CONFIRMED:
        check_confirmable(match)
        apply_confirmation(transaction, match, ConfirmationMethod.OPPONENT)
    return match


def dispute_match(transaction: Transaction, user: User, match_id: UUID, reason: str) -> Match:
    match = lock_match(match_id)
    check_confirmer(match, user)
    if match.status is MatchStatus.DISPUTED and match.dispute_reason == reason:
        return match
    check_pending(match)
    match.status = MatchStatus.DISPUTED
    match.disputed_at = get_current_time()
    match.dispute_reason = reason
    opponent = match.get_opponent(user.id)
    notifications.notify_players(transaction, match, notifications.RESULT_DISPUTED, [opponent])
    sync_bracket(transaction, match)
    publish_match_change(transaction, match)
    publish_season_match_change(transaction, match)
    return match


def withdraw_match(transaction: Transaction, user: User, match_id: UUID) -> Match:
    """Take back a pending report. A scheduled match that is still playable is scheduled again."""
    match = lock_match(match_id)
    if match.reporter_id != user.id:
        raise RefusalError(errors.NOT_REPORTER)
    if match.status in (MatchStatus.CANCELLED, MatchStatus.SCHEDULED):
        return match
    check_pending(match)
    confirmer = notifications.get_confirmer(match)
    notifications.notify_players(transaction, match, notifications.RESULT_WITHDRAWN, [confirmer])
    publish_season_match_change(transaction, match)
    challenge_season_id = find_challenge_season_id(match)
    if match.scheduled_at is not None and is_still_playable(match, challenge_season_id):
        clear_report(match, match.scheduled_at, challenge_season_id)
        publish_match_change(transaction, match)
    else:
        cancel_match(transaction, match)
        sync_bracket(transaction, match)
    return match


def is_still_playable(match: Match, league_season_id: UUID | None) -> bool:
    """Whether nothing has happened since the report that cancels a scheduled match."""
    if not all(player.is_active for player in match.players):
        return False
    if league_season_id is None:
        return not is_pair_blocked(*match.player_ids)
    season = get_row(Season, league_season_id)
    return season.is_running and load_positions(season).are_entrants(*match.player_ids)


def clear_report(match: Match, scheduled_at: datetime, league_season_id: UUID | None) -> None:
    """`reporter_id` and `client_request_id` stay, so that a late resend is still recognized."""
    match.status = MatchStatus.SCHEDULED
    match.played_at = scheduled_at
    match.league_season_id = league_season_id
    match.friendly_reason = None
    match.frames_a = match.frames_b = match.confirmer_id = None
    match.reported_at = match.opened_at = match.reminded_at = None


def cancel_scheduled_match(transaction: Transaction, user: User, match_id: UUID) -> Match:
    match = lock_match(match_id)
    if user.id not in match.player_ids or match.tournament_match_id is not None:
        raise RefusalError(FORBIDDEN)
    if match.status is MatchStatus.SCHEDULED:
        cancel_match_for_player(transaction, match, user.id)
    elif match.status is not MatchStatus.CANCELLED:
        raise RefusalError(errors.MATCH_NOT_SCHEDULED)
    return match


def check_confirmer(match: Match, user: User) -> None:
    if match.confirmer_id != user.id:
        is_withdrawn = match.confirmer_id is None and user.id in match.player_ids
        raise RefusalError(errors.MATCH_NOT_PENDING if is_withdrawn else errors.NOT_CONFIRMER)


def check_pending(match: Match) -> None:
    if not match.is_pending:
        raise RefusalError(errors.MATCH_NOT_PENDING)


def check_confirmable(match: Match) -> None:
    check_pending(match)
    if match.is_under_review:
        raise RefusalError(errors.MATCH_UNDER_REVIEW)
