from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from cueline.core.jobs import process_rows
from cueline.core.transaction import Transaction
from cueline.tournaments.access import lock_tournament
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.models import Tournament, TournamentStatus
from cueline.tournaments.schedule import HAS_TABLE_OR_SCORE, IS_PLAYABLE, get_due_time
from cueline.tournaments.tables import fill_tables_and_publish


@shared_task
def call_scheduled_matches() -> None:
    """Where tables are assigned automatically, call the matches whose time has come."""
    due_rows = select(TournamentMatch).where(
        TournamentMatch.tournament_id == Tournament.id,
        IS_PLAYABLE,
        ~HAS_TABLE_OR_SCORE,
        TournamentMatch.scheduled_at <= get_due_time(),
    )
    tournament_ids = select(Tournament.id).where(
        Tournament.status == TournamentStatus.LIVE, Tournament.auto_assign_tables, due_rows.exists()
    )
    process_rows(tournament_ids, _fill_tables)


def _fill_tables(transaction: Transaction, tournament_id: UUID) -> None:
    fill_tables_and_publish(transaction, lock_tournament(tournament_id), [])
