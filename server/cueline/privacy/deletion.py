"""The immediate effects of a deletion request. `purge` removes the data later."""

from sqlalchemy import select, union

from cueline.accounts.models import User, UserStatus
from cueline.accounts.sessions import revoke_user_sessions
from cueline.accounts.users import PURGE_DELAY
from cueline.core.clock import get_current_time
from cueline.core.database import db, lock_row
from cueline.core.realtime import publish_change, publish_moderation_change
from cueline.core.results_lock import lock_results
from cueline.core.transaction import Transaction
from cueline.invites.service import cancel_user_invites
from cueline.leagues.departures import remove_user_from_leagues
from cueline.matches.queries import select_player_matches
from cueline.matches.scheduling import cancel_scheduled_matches
from cueline.players.models import Follow
from cueline.public_pages.service import revoke_organizer_pages
from cueline.tournaments.departures import forfeit_user_tournaments


def request_deletion(transaction: Transaction, user: User) -> None:
    """Hide the account, end all its activity and schedule the purge."""
    lock_results(is_replay=True)
    remove_user_from_leagues(transaction, user)
    forfeit_user_tournaments(transaction, user)
    if lock_row(User, user.id).is_deleted:
        return
    user.status = UserStatus.DELETION_REQUESTED
    user.status_changed_at = get_current_time()
    user.purge_at = get_current_time() + PURGE_DELAY
    cancel_user_invites(transaction, user)
    cancel_scheduled_matches(transaction, user.id)
    revoke_organizer_pages(transaction, user)
    revoke_user_sessions(user)
    publish_deletion(transaction, user)
    publish_moderation_change(transaction)


def publish_deletion(transaction: Transaction, user: User) -> None:
    """Make opponents and followers refetch whatever shows the user's name."""
    opponent_ids = select(select_player_matches(user.id).c.opponent_id)
    follower_ids = select(Follow.follower_id).where(Follow.followee_id == user.id)
    user_ids = db.session.scalars(union(opponent_ids, follower_ids)).all()
    publish_change(transaction, user_ids, "home", "matches", "players", "rankings", "notifications")
