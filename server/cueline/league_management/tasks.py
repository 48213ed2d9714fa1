from celery import shared_task
from sqlalchemy import select

from cueline.core.clock import get_current_time
from cueline.core.jobs import process_rows
from cueline.league_management.service import close_season_if_due
from cueline.leagues.models import Season, SeasonStatus
from cueline.results.tasks import auto_confirm_matches
from cueline.rules.leagues import AUTO_CLOSE_DELAY


@shared_task
def close_due_seasons() -> None:
    """Close the seasons that ended `AUTO_CLOSE_DELAY` ago in their city's time zone."""
    # A result received in the season's last minutes is due just before the close, and must count.
    auto_confirm_matches()
    # The UTC date selects a superset in every time zone; each row is then checked exactly.
    latest_end_date = (get_current_time() - AUTO_CLOSE_DELAY).date()
    process_rows(
        select(Season.id).where(
            Season.status == SeasonStatus.RUNNING, Season.end_date <= latest_end_date
        ),
        close_season_if_due,
    )
