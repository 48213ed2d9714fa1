"""For each periodic task, how to create a row that it must process."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from cueline.accounts.models import AuthSession
from cueline.accounts.sessions import create_session
from cueline.accounts.tasks import delete_expired_credentials
from cueline.accounts.users import PURGE_DELAY
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.invites.models import InviteStatus
from cueline.invites.tasks import expire_overdue_invites
from cueline.league_management.tasks import close_due_seasons
from cueline.leagues.models import SeasonStatus
from cueline.matches.models import AUTO_CONFIRMATION_DELAY, HistorySnapshot, MatchStatus
from cueline.notifications.models import Notification
from cueline.notifications.tasks import NOTIFICATION_RETENTION, delete_old_notifications
from cueline.privacy.deletion import request_deletion
from cueline.privacy.tasks import purge_deleted_accounts
from cueline.results import tasks as result_tasks
from cueline.results.reminders import REMINDER_DELAY
from cueline.rules.leagues import AUTO_CLOSE_DELAY
from cueline.stats.tasks import renew_history_snapshots
from cueline.tournaments.tasks import call_scheduled_matches
from tests.factories import create_user, create_users
from tests.invites.factories import create_invite
from tests.leagues.factories import create_running_league, get_season
from tests.results.factories import (
    create_confirmed_match,
    create_pending_match,
    create_scheduled_match,
)
from tests.tournaments.factories import configure_tables, create_live_tournament, get_match_row

OUTAGE_DURATION = timedelta(days=1)


@dataclass(frozen=True)
class Job:
    task: Callable
    create_row: Callable
    due_after: timedelta
    is_processed: Callable | None = None
    """None for a task that deletes its rows with one statement."""
    written_key: InstrumentedAttribute | None = None
    """The column that holds the row's id, if the task writes to another table than the row's."""

    def create_overdue_row(self):
        with time_machine.travel(get_current_time() - self.due_after - OUTAGE_DURATION):
            row = self.create_row()
        db.session.commit()
        db.session.refresh(row)
        db.session.expunge(row)
        return row

    def has_processed(self, row):
        db.session.expire_all()
        current_row = db.session.get(type(row), row.id)
        return self.is_processed(current_row) if self.is_processed else current_row is None


def create_auth_session():
    user = create_user()
    create_session(user)
    return db.session.scalars(select(AuthSession).filter_by(user_id=user.id)).one()


def create_notification():
    invite = create_invite(*create_users(2))
    return db.session.scalars(select(Notification).filter_by(user_id=invite.to_id)).one()


def create_season():
    name = f"Ladder {uuid4().hex[:8]}"
    return get_season(create_running_league(2, name=name, end_date=get_current_time().date()))


def create_deleted_user():
    user = create_user()
    with open_transaction() as transaction:
        request_deletion(transaction, user)
    return user


def create_scheduled_bracket_row():
    tournament = create_live_tournament(create_user(), create_users(4))
    with open_transaction():
        for number in (1, 2):
            row = get_match_row(tournament, number)
            row.scheduled_at = get_current_time() + timedelta(hours=number)
    configure_tables(tournament, 2, auto_assign_tables=True)
    return row


def create_user_with_match():
    return create_confirmed_match(*create_users(2)).player_a


JOBS = [
    Job(delete_expired_credentials, create_auth_session, timedelta(days=90)),
    Job(delete_old_notifications, create_notification, NOTIFICATION_RETENTION),
    Job(
        expire_overdue_invites,
        lambda: create_invite(*create_users(2)),
        timedelta(days=7),
        lambda invite: invite.status is InviteStatus.EXPIRED,
    ),
    Job(
        close_due_seasons,
        create_season,
        timedelta(days=1) + AUTO_CLOSE_DELAY,
        lambda season: season.status is SeasonStatus.CLOSED,
    ),
    Job(purge_deleted_accounts, create_deleted_user, PURGE_DELAY, lambda user: user.email is None),
    Job(
        result_tasks.auto_confirm_matches,
        lambda: create_pending_match(*create_users(2)),
        AUTO_CONFIRMATION_DELAY,
        lambda match: match.status is MatchStatus.CONFIRMED,
    ),
    Job(
        result_tasks.expire_scheduled_matches,
        lambda: create_scheduled_match(*create_users(2)),
        timedelta(days=1) + result_tasks.SCHEDULED_MATCH_LIFETIME,
        lambda match: match.status is MatchStatus.CANCELLED,
    ),
    Job(
        result_tasks.remind_unopened_results,
        lambda: create_pending_match(*create_users(2)),
        REMINDER_DELAY,
        lambda match: match.reminded_at is not None,
    ),
    Job(
        call_scheduled_matches,
        create_scheduled_bracket_row,
        timedelta(hours=2),
        lambda row: row.table_number is not None,
    ),
    Job(
        renew_history_snapshots,
        create_user_with_match,
        timedelta(),
        lambda user: db.session.get(HistorySnapshot, user.id) is not None,
        written_key=HistorySnapshot.user_id,
    ),
]
